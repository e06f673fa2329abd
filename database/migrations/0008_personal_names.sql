-- A trigram index of the live records, for the text matcher. Its rowid is that of `records`.
CREATE VIRTUAL TABLE `record_names` USING fts5(`text`, content = '', contentless_delete = 1, tokenize = 'trigram');
--> statement-breakpoint
CREATE TRIGGER `record_names_insert` AFTER INSERT ON `records` WHEN new.`deleted_at` IS NULL BEGIN
	INSERT INTO `record_names` (rowid, `text`)
	VALUES (new.rowid, new.`name_key` || replace(replace(coalesce(new.`catalog_no`, ''), ' ', ''), '-', ''));
END;
--> statement-breakpoint
CREATE TRIGGER `record_names_update` AFTER UPDATE OF `name_key`, `catalog_no`, `deleted_at` ON `records` BEGIN
	DELETE FROM `record_names` WHERE rowid = old.rowid;
	INSERT INTO `record_names` (rowid, `text`)
	SELECT new.rowid, new.`name_key` || replace(replace(coalesce(new.`catalog_no`, ''), ' ', ''), '-', '')
	WHERE new.`deleted_at` IS NULL;
END;
--> statement-breakpoint
CREATE TRIGGER `record_names_delete` AFTER DELETE ON `records` BEGIN
	DELETE FROM `record_names` WHERE rowid = old.rowid;
END;

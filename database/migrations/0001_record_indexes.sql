ALTER TABLE `records` ADD `import_key` text;--> statement-breakpoint
CREATE INDEX `records_by_added` ON `records` (`status`,`created_at`,`id`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `records_by_artist` ON `records` (`status`,`artist_sort_key`,`year`,`title_sort_key`,`id`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `records_by_title` ON `records` (`status`,`title_sort_key`,`artist_sort_key`,`id`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `records_by_year` ON `records` (`status`,year desc,`artist_sort_key`,`id`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `records_search` ON `records` (`status`,`deleted_at`,`search_text`);
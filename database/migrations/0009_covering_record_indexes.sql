DROP INDEX `records_search`;--> statement-breakpoint
DROP INDEX `records_by_added`;--> statement-breakpoint
DROP INDEX `records_by_artist`;--> statement-breakpoint
DROP INDEX `records_by_title`;--> statement-breakpoint
DROP INDEX `records_by_year`;--> statement-breakpoint
CREATE INDEX `records_by_added` ON `records` (`status`,`created_at`,`id`,`search_text`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `records_by_artist` ON `records` (`status`,`artist_sort_key`,`year`,`title_sort_key`,`id`,`search_text`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `records_by_title` ON `records` (`status`,`title_sort_key`,`artist_sort_key`,`id`,`search_text`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `records_by_year` ON `records` (`status`,year desc,`artist_sort_key`,`id`,`search_text`) WHERE deleted_at is null;
ALTER TABLE `records` ADD `is_unpushed_import` integer DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX `records_unpushed_imports` ON `records` (`import_key`) WHERE is_unpushed_import;
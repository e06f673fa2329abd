CREATE TABLE `personal_covers` (
	`id` text PRIMARY KEY NOT NULL,
	`code` blob NOT NULL,
	`model_version` integer NOT NULL,
	`origin` text NOT NULL,
	`release_id` integer,
	`record_id` text,
	`release` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `personal_covers_release_id` ON `personal_covers` (`release_id`);
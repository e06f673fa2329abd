CREATE TABLE `sync_queue` (
	`sequence_number` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`table_name` text NOT NULL,
	`row_id` text NOT NULL,
	`is_rejected` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sync_queue_row` ON `sync_queue` (`table_name`,`row_id`);
CREATE TABLE `corrections` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`ocr_text_normalized` text NOT NULL,
	`release_id` integer,
	`record_id` text
);
--> statement-breakpoint
CREATE INDEX `corrections_text` ON `corrections` (`ocr_text_normalized`);--> statement-breakpoint
CREATE TABLE `dig_items` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`dig_id` text NOT NULL,
	`release_id` integer,
	`master_id` integer,
	`record_id` text,
	`artist` text NOT NULL,
	`title` text NOT NULL,
	`year` integer,
	`method` text NOT NULL,
	`outcome` text NOT NULL,
	`listen_later` integer DEFAULT false NOT NULL,
	`note` text,
	`at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `dig_items_dig_id` ON `dig_items` (`dig_id`,`at`);--> statement-breakpoint
CREATE TABLE `digs` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`place` text,
	`started_at` integer NOT NULL,
	`ended_at` integer
);
--> statement-breakpoint
CREATE INDEX `digs_started_at` ON `digs` (`started_at`);--> statement-breakpoint
CREATE TABLE `key_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `records` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`release_id` integer,
	`master_id` integer,
	`artist` text NOT NULL,
	`title` text NOT NULL,
	`label` text,
	`catalog_no` text,
	`barcode` text,
	`year` integer,
	`format` text,
	`country` text,
	`status` text NOT NULL,
	`source` text NOT NULL,
	`confidence` real DEFAULT 1 NOT NULL,
	`manually_corrected` integer DEFAULT false NOT NULL,
	`is_pressing_confirmed` integer DEFAULT false NOT NULL,
	`notes` text,
	`rating` integer,
	`media_condition` text,
	`sleeve_condition` text,
	`collection_folder` text,
	`spine_photo_path` text,
	`spine_text` text,
	`name_key` text NOT NULL,
	`search_text` text NOT NULL,
	`artist_sort_key` text NOT NULL,
	`title_sort_key` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `records_release_id` ON `records` (`release_id`);--> statement-breakpoint
CREATE INDEX `records_master_id` ON `records` (`master_id`);--> statement-breakpoint
CREATE INDEX `records_barcode` ON `records` (`barcode`);--> statement-breakpoint
CREATE INDEX `records_name_key` ON `records` (`name_key`);
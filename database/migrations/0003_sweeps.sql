CREATE TABLE `spine_captures` (
	`id` text PRIMARY KEY NOT NULL,
	`sweep_id` text NOT NULL,
	`sequence_number` integer NOT NULL,
	`photo_path` text NOT NULL,
	`ocr_text` text NOT NULL,
	`candidates` text NOT NULL,
	`is_identified` integer DEFAULT false NOT NULL,
	`resolution` text NOT NULL,
	`selection` text,
	`is_user_selection` integer DEFAULT false NOT NULL,
	`is_another_copy` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `spine_captures_sweep_id` ON `spine_captures` (`sweep_id`,`sequence_number`);--> statement-breakpoint
CREATE TABLE `sweeps` (
	`id` text PRIMARY KEY NOT NULL,
	`started_at` integer NOT NULL,
	`ended_at` integer,
	`spine_count` integer DEFAULT 0 NOT NULL
);

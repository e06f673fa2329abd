CREATE TABLE `release_media` (
	`release_id` integer PRIMARY KEY NOT NULL,
	`art_url` text,
	`art_fetched_at` integer,
	`identifiers_fetched_at` integer,
	`cover_failed_at` integer
);

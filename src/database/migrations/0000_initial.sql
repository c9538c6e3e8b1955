CREATE TABLE `catches` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`session_id` text NOT NULL,
	`is_draft` integer DEFAULT false NOT NULL,
	`species` text,
	`confidence` real,
	`quantity` integer DEFAULT 1 NOT NULL,
	`length_cm` real,
	`weight_kg` real,
	`bait` text,
	`technique` text,
	`released` integer DEFAULT false NOT NULL,
	`time` text NOT NULL,
	`utc_offset_minutes` integer NOT NULL,
	`lat` real,
	`lon` real,
	`area_id` text,
	`conditions` text,
	`notes` text DEFAULT '' NOT NULL,
	`photo_id` text,
	`is_photo_uploaded` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `catches_by_time` ON `catches` (`time`);--> statement-breakpoint
CREATE INDEX `drafts_by_time` ON `catches` (`time`) WHERE is_draft = 1;--> statement-breakpoint
CREATE INDEX `catches_by_session` ON `catches` (`session_id`,`time`);--> statement-breakpoint
CREATE INDEX `catches_by_species` ON `catches` (`species`,`time`);--> statement-breakpoint
CREATE INDEX `catches_by_length` ON `catches` (`length_cm`);--> statement-breakpoint
CREATE INDEX `catches_by_photo` ON `catches` (`photo_id`);--> statement-breakpoint
CREATE INDEX `catches_by_upload` ON `catches` (`is_photo_uploaded`,`photo_id`);--> statement-breakpoint
CREATE TABLE `buffered_track_points` (
	`session_id` text NOT NULL,
	`t` integer NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	PRIMARY KEY(`session_id`, `t`)
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`status` text NOT NULL,
	`planned_start` text,
	`planned_end` text,
	`start` text,
	`end` text,
	`utc_offset_minutes` integer NOT NULL,
	`pauses` text DEFAULT '[]' NOT NULL,
	`spot_id` text,
	`spot_name` text DEFAULT '' NOT NULL,
	`area_id` text,
	`lat` real,
	`lon` real,
	`mode` text DEFAULT 'foot' NOT NULL,
	`tackle_changes` text DEFAULT '[]' NOT NULL,
	`conditions` text DEFAULT '[]' NOT NULL,
	`is_implicit` integer DEFAULT false NOT NULL,
	`notes` text DEFAULT '' NOT NULL,
	`share_level` text DEFAULT 'private' NOT NULL,
	`hide_location` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sessions_by_start` ON `sessions` (`start`);--> statement-breakpoint
CREATE INDEX `sessions_by_status` ON `sessions` (`status`,`start`);--> statement-breakpoint
CREATE INDEX `sessions_by_spot` ON `sessions` (`spot_id`,`start`);--> statement-breakpoint
CREATE TABLE `track_chunks` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`session_id` text NOT NULL,
	`points` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `track_chunks_by_session` ON `track_chunks` (`session_id`);--> statement-breakpoint
CREATE TABLE `marks` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`name` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`is_private` integer DEFAULT true NOT NULL,
	`depth_m` real,
	`seabed` text,
	`area_id` text,
	`region_code` text DEFAULT '' NOT NULL,
	`seaward_bearing_deg` integer,
	`exposure_arc_deg` integer
);
--> statement-breakpoint
CREATE TABLE `saved_spots` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`spot_id` text NOT NULL,
	`name` text NOT NULL,
	`name_parts` text,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`type` text NOT NULL,
	`area_id` text
);
--> statement-breakpoint
CREATE TABLE `conflicts` (
	`id` text PRIMARY KEY NOT NULL,
	`table` text NOT NULL,
	`record_id` text NOT NULL,
	`losing_values` text NOT NULL,
	`is_record_deleted` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `conflicts_by_record` ON `conflicts` (`record_id`);--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`table` text NOT NULL,
	`record_id` text NOT NULL,
	`operation` text NOT NULL,
	`values` text NOT NULL,
	`base_version` integer NOT NULL,
	`clock` integer NOT NULL,
	`rejection` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_id_unique` ON `outbox` (`id`);--> statement-breakpoint
CREATE INDEX `outbox_by_record` ON `outbox` (`record_id`,`rejection`);--> statement-breakpoint
CREATE INDEX `outbox_by_rejection` ON `outbox` (`rejection`);--> statement-breakpoint
CREATE TABLE `photo_files` (
	`id` text PRIMARY KEY NOT NULL,
	`stored_at` integer NOT NULL,
	`rejection` text
);
--> statement-breakpoint
CREATE TABLE `replica` (
	`device_id` text PRIMARY KEY NOT NULL,
	`cursor` integer DEFAULT 0 NOT NULL,
	`clock` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `height_markers` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`name` text NOT NULL,
	`height_m` real NOT NULL,
	`area_id` text,
	`spot_id` text,
	`station_id` text NOT NULL,
	`datum` text NOT NULL,
	`margin_minutes` integer DEFAULT 30 NOT NULL,
	`is_alarm_on` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tide_tables` (
	`id` integer PRIMARY KEY NOT NULL,
	`area_id` text NOT NULL,
	`station_id` text NOT NULL,
	`is_default_station` integer DEFAULT false NOT NULL,
	`body` text NOT NULL
);

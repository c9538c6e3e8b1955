CREATE TABLE `tide_tables` (
	`id` integer PRIMARY KEY NOT NULL,
	`area_id` text NOT NULL,
	`station_id` text NOT NULL,
	`is_default_station` integer DEFAULT false NOT NULL,
	`body` text NOT NULL
);

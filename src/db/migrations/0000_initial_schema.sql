CREATE TABLE `alert_log` (
	`zone_id` text PRIMARY KEY NOT NULL,
	`fired_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `feed_metadata` (
	`id` integer PRIMARY KEY NOT NULL,
	`cursor` text NOT NULL,
	`server_time_ms` integer NOT NULL,
	`received_at_ms` integer NOT NULL,
	`coverage` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `feed_segments` (
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `feed_spots` (
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `feed_zones` (
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `guidance_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`destination` text,
	`target_spot_id` text NOT NULL,
	`excluded_spot_ids` text NOT NULL,
	`state` text NOT NULL,
	`started_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `preferences` (
	`id` integer PRIMARY KEY NOT NULL,
	`vehicle_size` text NOT NULL,
	`spot_types` text NOT NULL,
	`strategy` text NOT NULL,
	`notifications_on` integer NOT NULL,
	`analytics_on` integer NOT NULL,
	`voice_on` integer NOT NULL,
	`units` text NOT NULL,
	`appearance` text NOT NULL,
	`language` text NOT NULL,
	`onboarded_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `saved_destinations` (
	`id` text PRIMARY KEY NOT NULL,
	`label` text NOT NULL,
	`address` text NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `saved_destinations_label_unique` ON `saved_destinations` (`label`);
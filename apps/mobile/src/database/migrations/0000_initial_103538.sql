CREATE TABLE `log_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`profile_id` text NOT NULL,
	`taken_at` integer NOT NULL,
	`glucose_mgdl` real,
	`meter_limit` text,
	`carbs_g` real,
	`insulin_units` real,
	`insulin_kind` text,
	`context` text NOT NULL,
	`note` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `log_entries_profile_time` ON `log_entries` (`profile_id`,`taken_at`,`created_at`);--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`tdd` real,
	`carb_ratio` real,
	`isf` real,
	`raise_factor` real,
	`target_low` real NOT NULL,
	`target_default` real NOT NULL,
	`target_high` real NOT NULL,
	`dose_increment_units` real NOT NULL,
	`insulin_duration_minutes` integer NOT NULL,
	`doctor_low_carbs_g` real,
	`ratio_periods` text NOT NULL,
	`emergency_contacts` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `device_settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`unit_pref` text NOT NULL,
	`exchange_grams` real NOT NULL,
	`disclaimer_accepted_at` integer,
	`active_profile_id` text NOT NULL,
	FOREIGN KEY (`active_profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE no action
);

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
	`typed_factor_names` text NOT NULL,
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
--> statement-breakpoint
CREATE TABLE `article_bodies` (
	`article_id` text PRIMARY KEY NOT NULL,
	`body` text NOT NULL,
	FOREIGN KEY (`article_id`) REFERENCES `articles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `article_search_texts` (
	`article_id` text PRIMARY KEY NOT NULL,
	`search_text` text NOT NULL,
	FOREIGN KEY (`article_id`) REFERENCES `articles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `articles` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`category` text NOT NULL,
	`language` text,
	`published_at` integer NOT NULL,
	`word_count` integer NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `articles_published_at` ON `articles` (`published_at`,`id`);--> statement-breakpoint
CREATE TABLE `bookmarks` (
	`article_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `feed_meta` (
	`id` integer PRIMARY KEY NOT NULL,
	`next_since` text,
	`last_sync_at` integer,
	`meter_shop_url` text,
	`meter_text` text NOT NULL,
	`meter_text_en` text
);
--> statement-breakpoint
CREATE TABLE `videos` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`url` text NOT NULL,
	`thumb_url` text NOT NULL,
	`duration_sec` real NOT NULL,
	`language` text,
	`published_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `bundled_foods` (
	`position` integer PRIMARY KEY NOT NULL,
	`food` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `catalog_versions` (
	`version` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `favorite_foods` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `feed_foods` (
	`id` text PRIMARY KEY NOT NULL,
	`food` text
);
--> statement-breakpoint
CREATE TABLE `recent_foods` (
	`id` text PRIMARY KEY NOT NULL,
	`position` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `saved_meals` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`items` text NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `user_foods` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`category` text NOT NULL,
	`serving_label` text NOT NULL,
	`definition` text NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `contact_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`status` text NOT NULL,
	`failed_attempt_count` integer DEFAULT 0 NOT NULL,
	`server_id` text,
	`created_at` integer NOT NULL,
	`sent_at` integer,
	`name` text NOT NULL,
	`child_age` real,
	`body` text NOT NULL,
	`reply` text
);
--> statement-breakpoint
CREATE TABLE `registrations` (
	`id` text PRIMARY KEY NOT NULL,
	`status` text NOT NULL,
	`failed_attempt_count` integer DEFAULT 0 NOT NULL,
	`server_id` text,
	`created_at` integer NOT NULL,
	`sent_at` integer,
	`name` text NOT NULL,
	`country` text NOT NULL,
	`relation` text NOT NULL,
	`child_birth_year` integer,
	`phone` text NOT NULL,
	`consent` integer NOT NULL
);

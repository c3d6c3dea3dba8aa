CREATE TABLE `custom_card_sets` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`name` text NOT NULL,
	`poem_numbers` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `entitlement` (
	`id` integer PRIMARY KEY NOT NULL,
	`full_unlock` integer NOT NULL,
	`purchased_at` integer NOT NULL,
	`last_verified_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `flashcard_results` (
	`id` integer PRIMARY KEY NOT NULL,
	`started_at` integer NOT NULL,
	`poem_numbers` text NOT NULL,
	`missed_poem_numbers` text NOT NULL,
	`total_time_ms` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `flashcard_results_best_time` ON `flashcard_results` (`poem_numbers`,`missed_poem_numbers`,`total_time_ms`);--> statement-breakpoint
CREATE TABLE `karuta_results` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`mode` text NOT NULL,
	`opponent` text,
	`is_competition` integer NOT NULL,
	`has_hints` integer NOT NULL,
	`field_size` integer NOT NULL,
	`card_count` integer NOT NULL,
	`poem_count` integer NOT NULL,
	`started_at` integer NOT NULL,
	`score` integer NOT NULL,
	`opponent_score` integer NOT NULL,
	`is_record_eligible` integer NOT NULL,
	`takes` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `lesson_sessions` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`kind` text NOT NULL,
	`course_id` text,
	`started_at` integer NOT NULL,
	`finished_at` integer,
	`questions` text NOT NULL,
	`earned_title_ids` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `monk_flip_games` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`players` text NOT NULL,
	`pile_count` integer NOT NULL,
	`deck` text NOT NULL,
	`current_player_index` integer NOT NULL,
	`monk_rule` integer NOT NULL,
	`emperor_rule` integer NOT NULL,
	`state` text NOT NULL,
	`last_flip` text
);
--> statement-breakpoint
CREATE TABLE `reciter_sessions` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`start_date` text,
	`poem_numbers` text NOT NULL,
	`card_index` integer NOT NULL,
	`read_count` integer NOT NULL,
	`options` text NOT NULL,
	`state` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`section` text NOT NULL,
	`key` text NOT NULL,
	`value_json` text NOT NULL,
	PRIMARY KEY(`section`, `key`)
);
--> statement-breakpoint
CREATE TABLE `daily_logs` (
	`date` text PRIMARY KEY NOT NULL,
	`answer_count` integer NOT NULL,
	`correct_count` integer NOT NULL,
	`goal_met` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `poem_progress` (
	`poem_number` integer PRIMARY KEY NOT NULL,
	`level` integer NOT NULL,
	`correct_count` integer NOT NULL,
	`wrong_count` integer NOT NULL,
	`last_seen` text NOT NULL,
	`due_date` text NOT NULL,
	`first_learned` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `title_awards` (
	`title_id` text PRIMARY KEY NOT NULL,
	`earned_at` integer NOT NULL
);

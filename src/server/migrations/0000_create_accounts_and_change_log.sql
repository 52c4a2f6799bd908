CREATE TABLE `bodies` (
	`id` varchar(36) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`type` varchar(32) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`country` varchar(2) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`status` varchar(16) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`encrypted_profile` mediumblob NOT NULL,
	`pending_request_hash` varchar(43) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin,
	`created_at` bigint NOT NULL,
	`reviewed_at` bigint,
	CONSTRAINT `bodies_id` PRIMARY KEY(`id`),
	CONSTRAINT `bodies_pending_request_hash` UNIQUE(`pending_request_hash`)
);
--> statement-breakpoint
CREATE TABLE `data_keys` (
	`name` varchar(32) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`wrapped_key` mediumblob NOT NULL,
	CONSTRAINT `data_keys_name` PRIMARY KEY(`name`)
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` varchar(36) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`user_id` varchar(36) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`created_at` bigint NOT NULL,
	`revoked_at` bigint,
	CONSTRAINT `sessions_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `sign_in_codes` (
	`id` varchar(36) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`user_id` varchar(36) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`code_hash` varchar(43) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin,
	`ip_hash` varchar(43) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`failed_attempt_count` int NOT NULL,
	`issued_at` bigint NOT NULL,
	CONSTRAINT `sign_in_codes_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `users` (
	`id` varchar(36) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`body_id` varchar(36) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin,
	`email_hash` varchar(43) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`encrypted_profile` mediumblob NOT NULL,
	`role` varchar(16) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`active` boolean NOT NULL,
	`language` varchar(16) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`invited_by` varchar(36) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin,
	`created_at` bigint NOT NULL,
	`last_contact_at` bigint,
	CONSTRAINT `users_id` PRIMARY KEY(`id`),
	CONSTRAINT `users_email_hash` UNIQUE(`email_hash`)
);
--> statement-breakpoint
CREATE TABLE `action_entries` (
	`body_id` varchar(36) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`event_id` varchar(36) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`id` varchar(36) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`encrypted_content` mediumblob NOT NULL,
	CONSTRAINT `action_entries_body_id_event_id_id_pk` PRIMARY KEY(`body_id`,`event_id`,`id`)
);
--> statement-breakpoint
CREATE TABLE `changes` (
	`body_id` varchar(36) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`server_updated_at` bigint NOT NULL,
	`sequence` bigint NOT NULL,
	`checkpoint` varchar(16) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`id` varchar(36) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`event_id` varchar(36) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`encrypted_content` mediumblob NOT NULL,
	CONSTRAINT `changes_body_id_server_updated_at_pk` PRIMARY KEY(`body_id`,`server_updated_at`),
	CONSTRAINT `changes_id` UNIQUE(`id`,`body_id`)
);
--> statement-breakpoint
CREATE TABLE `events` (
	`body_id` varchar(36) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`id` varchar(36) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`deleted` boolean NOT NULL,
	`encrypted_content` mediumblob NOT NULL,
	CONSTRAINT `events_body_id_id_pk` PRIMARY KEY(`body_id`,`id`)
);
--> statement-breakpoint
CREATE TABLE `log_heads` (
	`body_id` varchar(36) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`sequence` bigint NOT NULL DEFAULT 0,
	`server_updated_at` bigint NOT NULL DEFAULT 0,
	`checkpoint` varchar(16) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin,
	`membership_version` int NOT NULL DEFAULT 1,
	CONSTRAINT `log_heads_body_id` PRIMARY KEY(`body_id`)
);
--> statement-breakpoint
CREATE INDEX `bodies_status` ON `bodies` (`status`,`created_at`);--> statement-breakpoint
CREATE INDEX `sessions_user` ON `sessions` (`user_id`);--> statement-breakpoint
CREATE INDEX `sign_in_codes_user` ON `sign_in_codes` (`user_id`,`issued_at`);--> statement-breakpoint
CREATE INDEX `users_body` ON `users` (`body_id`);--> statement-breakpoint
CREATE INDEX `changes_event` ON `changes` (`event_id`,`body_id`);
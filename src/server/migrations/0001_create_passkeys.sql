CREATE TABLE `passkeys` (
	`id` varchar(36) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`user_id` varchar(36) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`credential_id_hash` varchar(43) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`encrypted_credential` mediumblob NOT NULL,
	`created_at` bigint NOT NULL,
	`last_used_at` bigint,
	CONSTRAINT `passkeys_id` PRIMARY KEY(`id`),
	CONSTRAINT `passkeys_credential_id_hash` UNIQUE(`credential_id_hash`)
);
--> statement-breakpoint
CREATE TABLE `used_challenges` (
	`challenge_hash` varchar(43) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`user_id` varchar(36) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`used_at` bigint NOT NULL,
	CONSTRAINT `used_challenges_challenge_hash` PRIMARY KEY(`challenge_hash`)
);
--> statement-breakpoint
CREATE INDEX `passkeys_user` ON `passkeys` (`user_id`);--> statement-breakpoint
CREATE INDEX `used_challenges_user` ON `used_challenges` (`user_id`);
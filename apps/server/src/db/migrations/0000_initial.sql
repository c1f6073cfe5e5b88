CREATE TABLE `actors` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`public_id` text NOT NULL,
	`handle` text,
	`status` text DEFAULT 'active' NOT NULL,
	`is_remote` integer DEFAULT false NOT NULL,
	`is_private` integer DEFAULT true NOT NULL,
	`federation_enabled` integer DEFAULT false NOT NULL,
	`role` text DEFAULT 'member' NOT NULL,
	`local_following_count` integer DEFAULT 0 NOT NULL,
	`remote_following_count` integer DEFAULT 0 NOT NULL,
	`display_name` text DEFAULT '' NOT NULL,
	`avatar_key` text,
	`bio` text DEFAULT '' NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `actors_publicId_unique` ON `actors` (`public_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `actors_handle_unique` ON `actors` (`handle`);--> statement-breakpoint
CREATE TABLE `retired_handles` (
	`handle_hash` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `password_credentials` (
	`actor_id` integer PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`password_hash` text NOT NULL,
	`reset_code_hash` text,
	`reset_code_expires_at` integer,
	FOREIGN KEY (`actor_id`) REFERENCES `actors`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `password_credentials_email_unique` ON `password_credentials` (`email`);--> statement-breakpoint
CREATE UNIQUE INDEX `password_credentials_resetCodeHash_unique` ON `password_credentials` (`reset_code_hash`);--> statement-breakpoint
CREATE TABLE `platform_identities` (
	`actor_id` integer PRIMARY KEY NOT NULL,
	`issuer` text NOT NULL,
	`subject` text NOT NULL,
	FOREIGN KEY (`actor_id`) REFERENCES `actors`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `platform_identities_subject` ON `platform_identities` (`issuer`,`subject`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`public_id` text NOT NULL,
	`actor_id` integer NOT NULL,
	`token_hash` text,
	`last_used_at` integer NOT NULL,
	FOREIGN KEY (`actor_id`) REFERENCES `actors`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sessions_publicId_unique` ON `sessions` (`public_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `sessions_tokenHash_unique` ON `sessions` (`token_hash`);--> statement-breakpoint
CREATE INDEX `sessions_actor` ON `sessions` (`actor_id`);--> statement-breakpoint
CREATE TABLE `comments` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`public_id` text NOT NULL,
	`post_id` integer NOT NULL,
	`author_id` integer NOT NULL,
	`created_at` integer NOT NULL,
	`text` text NOT NULL,
	FOREIGN KEY (`post_id`) REFERENCES `posts`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`author_id`) REFERENCES `actors`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `comments_publicId_unique` ON `comments` (`public_id`);--> statement-breakpoint
CREATE INDEX `comments_post` ON `comments` (`post_id`);--> statement-breakpoint
CREATE INDEX `comments_author` ON `comments` (`author_id`);--> statement-breakpoint
CREATE TABLE `activities` (
	`actor_id` integer NOT NULL,
	`type` text NOT NULL,
	`object_id` integer NOT NULL,
	`recipient_id` integer NOT NULL,
	`uri` text NOT NULL,
	PRIMARY KEY(`actor_id`, `type`, `object_id`),
	FOREIGN KEY (`actor_id`) REFERENCES `actors`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`recipient_id`) REFERENCES `actors`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `activities_recipient` ON `activities` (`recipient_id`);--> statement-breakpoint
CREATE INDEX `activities_uri` ON `activities` (`uri`);--> statement-breakpoint
CREATE TABLE `contacted_servers` (
	`member_id` integer NOT NULL,
	`origin` text NOT NULL,
	`inbox_url` text NOT NULL,
	PRIMARY KEY(`member_id`, `origin`),
	FOREIGN KEY (`member_id`) REFERENCES `actors`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `deleted_actors` (
	`identifier_hash` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `federated_comments` (
	`comment_id` integer PRIMARY KEY NOT NULL,
	FOREIGN KEY (`comment_id`) REFERENCES `comments`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `federated_posts` (
	`post_id` integer PRIMARY KEY NOT NULL,
	`media_token` text NOT NULL,
	FOREIGN KEY (`post_id`) REFERENCES `posts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `federated_posts_mediaToken_unique` ON `federated_posts` (`media_token`);--> statement-breakpoint
CREATE TABLE `federation_cache` (
	`key` text PRIMARY KEY NOT NULL,
	`expires_at` integer NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `federation_cache_expiry` ON `federation_cache` (`expires_at`);--> statement-breakpoint
CREATE TABLE `remote_actors` (
	`actor_id` integer PRIMARY KEY NOT NULL,
	`uri` text NOT NULL,
	`inbox_url` text NOT NULL,
	`shared_inbox_url` text,
	`followers_url` text,
	`avatar_url` text,
	`fetched_at` integer NOT NULL,
	FOREIGN KEY (`actor_id`) REFERENCES `actors`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `remote_actors_uri_unique` ON `remote_actors` (`uri`);--> statement-breakpoint
CREATE TABLE `remote_notes` (
	`uri` text NOT NULL,
	`author_id` integer NOT NULL,
	`post_id` integer,
	`comment_id` integer,
	PRIMARY KEY(`uri`, `author_id`),
	FOREIGN KEY (`author_id`) REFERENCES `actors`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`post_id`) REFERENCES `posts`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`comment_id`) REFERENCES `comments`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `remote_notes_postId_unique` ON `remote_notes` (`post_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `remote_notes_commentId_unique` ON `remote_notes` (`comment_id`);--> statement-breakpoint
CREATE INDEX `remote_notes_author` ON `remote_notes` (`author_id`);--> statement-breakpoint
CREATE TABLE `signing_keys` (
	`identifier` text PRIMARY KEY NOT NULL,
	`private_key` text NOT NULL,
	`public_key` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `feed_cursors` (
	`user_id` integer PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`post_id` integer NOT NULL,
	`post_public_id` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `actors`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `feed_entries` (
	`user_id` integer NOT NULL,
	`is_seen` integer NOT NULL,
	`created_at` integer NOT NULL,
	`post_id` integer NOT NULL,
	PRIMARY KEY(`user_id`, `is_seen`, `created_at`, `post_id`),
	FOREIGN KEY (`user_id`) REFERENCES `actors`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`post_id`) REFERENCES `posts`(`id`) ON UPDATE no action ON DELETE cascade
) WITHOUT ROWID;
--> statement-breakpoint
CREATE UNIQUE INDEX `feed_entries_post` ON `feed_entries` (`post_id`,`user_id`);--> statement-breakpoint
CREATE TABLE `blocks` (
	`blocker_id` integer NOT NULL,
	`blocked_id` integer NOT NULL,
	PRIMARY KEY(`blocker_id`, `blocked_id`),
	FOREIGN KEY (`blocker_id`) REFERENCES `actors`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`blocked_id`) REFERENCES `actors`(`id`) ON UPDATE no action ON DELETE cascade
) WITHOUT ROWID;
--> statement-breakpoint
CREATE INDEX `blocks_blocked` ON `blocks` (`blocked_id`);--> statement-breakpoint
CREATE TABLE `follows` (
	`follower_id` integer NOT NULL,
	`followee_id` integer NOT NULL,
	`state` text NOT NULL,
	`created_at` integer NOT NULL,
	PRIMARY KEY(`follower_id`, `followee_id`),
	FOREIGN KEY (`follower_id`) REFERENCES `actors`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`followee_id`) REFERENCES `actors`(`id`) ON UPDATE no action ON DELETE cascade
) WITHOUT ROWID;
--> statement-breakpoint
CREATE INDEX `follows_followee` ON `follows` (`followee_id`,`state`,`follower_id`);--> statement-breakpoint
CREATE INDEX `follows_pending` ON `follows` (`follower_id`,`state`) WHERE state = 'pending';--> statement-breakpoint
CREATE TABLE `jobs` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`type` text NOT NULL,
	`ordering_key` text,
	`is_leased` integer DEFAULT false NOT NULL,
	`attempt_count` integer DEFAULT 0 NOT NULL,
	`run_at` integer NOT NULL,
	`created_at` integer NOT NULL,
	`payload` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `jobs_due` ON `jobs` (`type`,`is_leased`,`run_at`);--> statement-breakpoint
CREATE INDEX `jobs_ordering_key` ON `jobs` (`ordering_key`);--> statement-breakpoint
CREATE TABLE `media` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`key` text NOT NULL,
	`owner_id` integer NOT NULL,
	`kind` text NOT NULL,
	`content_type` text NOT NULL,
	`image_properties` text,
	`origin_hash` text,
	`attachment_type` text,
	`attachment_id` integer,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`owner_id`) REFERENCES `actors`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `media_key_unique` ON `media` (`key`);--> statement-breakpoint
CREATE INDEX `media_owner` ON `media` (`owner_id`);--> statement-breakpoint
CREATE INDEX `media_attachment` ON `media` (`attachment_type`,`attachment_id`);--> statement-breakpoint
CREATE TABLE `conversation_members` (
	`conversation_id` integer NOT NULL,
	`member_id` integer NOT NULL,
	`peer_id` integer NOT NULL,
	`last_message_id` integer,
	`has_unread` integer DEFAULT false NOT NULL,
	PRIMARY KEY(`conversation_id`, `member_id`),
	FOREIGN KEY (`conversation_id`) REFERENCES `conversations`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`member_id`) REFERENCES `actors`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`peer_id`) REFERENCES `actors`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `conversation_members_recency` ON `conversation_members` (`member_id`,`last_message_id`);--> statement-breakpoint
CREATE INDEX `conversation_members_unread` ON `conversation_members` (`member_id`,`has_unread`);--> statement-breakpoint
CREATE UNIQUE INDEX `conversation_members_pair` ON `conversation_members` (`peer_id`,`member_id`);--> statement-breakpoint
CREATE TABLE `conversations` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`public_id` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `conversations_publicId_unique` ON `conversations` (`public_id`);--> statement-breakpoint
CREATE TABLE `messages` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`public_id` text NOT NULL,
	`conversation_id` integer NOT NULL,
	`sender_id` integer NOT NULL,
	`client_id` text NOT NULL,
	`kind` text NOT NULL,
	`sent_at` integer NOT NULL,
	`read_at` integer,
	`media_key` text,
	`image` text,
	`body` text,
	FOREIGN KEY (`conversation_id`) REFERENCES `conversations`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`sender_id`) REFERENCES `actors`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `messages_conversation` ON `messages` (`conversation_id`);--> statement-breakpoint
CREATE INDEX `messages_unread` ON `messages` (`conversation_id`,`sender_id`,`read_at`);--> statement-breakpoint
CREATE UNIQUE INDEX `messages_client_id` ON `messages` (`sender_id`,`client_id`);--> statement-breakpoint
CREATE TABLE `notifications` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`public_id` text NOT NULL,
	`user_id` integer NOT NULL,
	`actor_id` integer NOT NULL,
	`kind` text NOT NULL,
	`post_id` integer,
	`comment_id` integer,
	`is_read` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `actors`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`actor_id`) REFERENCES `actors`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`post_id`) REFERENCES `posts`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`comment_id`) REFERENCES `comments`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `notifications_publicId_unique` ON `notifications` (`public_id`);--> statement-breakpoint
CREATE INDEX `notifications_user` ON `notifications` (`user_id`);--> statement-breakpoint
CREATE INDEX `notifications_unread` ON `notifications` (`user_id`,`is_read`);--> statement-breakpoint
CREATE INDEX `notifications_actor` ON `notifications` (`actor_id`,`user_id`);--> statement-breakpoint
CREATE INDEX `notifications_post` ON `notifications` (`post_id`);--> statement-breakpoint
CREATE INDEX `notifications_comment` ON `notifications` (`comment_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `notifications_like` ON `notifications` (`actor_id`,`post_id`) WHERE kind = 'like';--> statement-breakpoint
CREATE TABLE `photo_details` (
	`post_id` integer PRIMARY KEY NOT NULL,
	`camera_make` text,
	`camera_model` text,
	`exposure` text,
	`taken_at` text,
	`lat` real,
	`lng` real,
	`place_name` text,
	`weather_summary` text,
	`temperature_c` real,
	FOREIGN KEY (`post_id`) REFERENCES `posts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `used_origin_hashes` (
	`origin_hash` text PRIMARY KEY NOT NULL,
	`author_id` integer NOT NULL,
	FOREIGN KEY (`author_id`) REFERENCES `actors`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `used_origin_hashes_author` ON `used_origin_hashes` (`author_id`);--> statement-breakpoint
CREATE TABLE `deleted_posts` (
	`author_id` integer NOT NULL,
	`client_id` text NOT NULL,
	PRIMARY KEY(`author_id`, `client_id`),
	FOREIGN KEY (`author_id`) REFERENCES `actors`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `likes` (
	`actor_id` integer NOT NULL,
	`post_id` integer NOT NULL,
	`created_at` integer NOT NULL,
	PRIMARY KEY(`actor_id`, `post_id`),
	FOREIGN KEY (`actor_id`) REFERENCES `actors`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`post_id`) REFERENCES `posts`(`id`) ON UPDATE no action ON DELETE cascade
) WITHOUT ROWID;
--> statement-breakpoint
CREATE INDEX `likes_post` ON `likes` (`post_id`);--> statement-breakpoint
CREATE TABLE `posts` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`author_id` integer NOT NULL,
	`status` text DEFAULT 'published' NOT NULL,
	`visibility` text NOT NULL,
	`created_at` integer NOT NULL,
	`public_id` text NOT NULL,
	`client_id` text,
	`image_key` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`thumbhash` text NOT NULL,
	`filter_id` integer,
	`filter_intensity` integer DEFAULT 100 NOT NULL,
	`origin_verified` integer DEFAULT false NOT NULL,
	`ambient_audio_key` text,
	`voice_note_key` text,
	`local_like_count` integer DEFAULT 0 NOT NULL,
	`remote_like_count` integer DEFAULT 0 NOT NULL,
	`local_comment_count` integer DEFAULT 0 NOT NULL,
	`remote_comment_count` integer DEFAULT 0 NOT NULL,
	`caption` text DEFAULT '' NOT NULL,
	`alt_text` text,
	`remote_info` text,
	FOREIGN KEY (`author_id`) REFERENCES `actors`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `posts_publicId_unique` ON `posts` (`public_id`);--> statement-breakpoint
CREATE INDEX `posts_author` ON `posts` (`author_id`,`created_at`);--> statement-breakpoint
CREATE UNIQUE INDEX `posts_client_id` ON `posts` (`author_id`,`client_id`);--> statement-breakpoint
CREATE TABLE `reports` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`public_id` text NOT NULL,
	`post_id` integer NOT NULL,
	`reporter_id` integer NOT NULL,
	`state` text DEFAULT 'open' NOT NULL,
	`created_at` integer NOT NULL,
	`reason` text NOT NULL,
	FOREIGN KEY (`post_id`) REFERENCES `posts`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`reporter_id`) REFERENCES `actors`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `reports_publicId_unique` ON `reports` (`public_id`);--> statement-breakpoint
CREATE INDEX `reports_state` ON `reports` (`state`);--> statement-breakpoint
CREATE INDEX `reports_post` ON `reports` (`post_id`,`state`);--> statement-breakpoint
CREATE INDEX `reports_reporter` ON `reports` (`reporter_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `reports_open` ON `reports` (`reporter_id`,`post_id`) WHERE state = 'open';
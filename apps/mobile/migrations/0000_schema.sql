CREATE TABLE `activities` (
	`process_id` text GENERATED ALWAYS AS (record ->> 'processId') STORED,
	`assignee_id` text GENERATED ALWAYS AS (record ->> 'assigneeId') STORED,
	`site_id` text GENERATED ALWAYS AS (record ->> 'siteId') STORED,
	`asset_id` text GENERATED ALWAYS AS (record ->> 'assetId') STORED,
	`asset_category` text GENERATED ALWAYS AS (record ->> 'assetCategory') STORED,
	`series_id` text GENERATED ALWAYS AS (record ->> 'seriesId') STORED,
	`due_date` text GENERATED ALWAYS AS (record ->> 'dueDate') STORED,
	`status` text GENERATED ALWAYS AS (record ->> 'status') STORED,
	`is_finished` integer GENERATED ALWAYS AS (record ->> 'status' in ('done', 'cancelled')) STORED,
	`is_late` integer GENERATED ALWAYS AS (record ->> 'isLate') STORED,
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`created_at` text GENERATED ALWAYS AS (record ->> 'createdAt') STORED,
	`archived_at` text GENERATED ALWAYS AS (record ->> 'archivedAt') STORED,
	`search_text` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `activities_due_date` ON `activities` (`is_finished`,`due_date`);--> statement-breakpoint
CREATE INDEX `activities_assignee` ON `activities` (`assignee_id`,`is_finished`,`due_date`);--> statement-breakpoint
CREATE INDEX `activities_process` ON `activities` (`process_id`,`is_finished`,`due_date`);--> statement-breakpoint
CREATE INDEX `activities_site` ON `activities` (`site_id`,`is_finished`,`due_date`);--> statement-breakpoint
CREATE INDEX `activities_asset` ON `activities` (`asset_id`,`is_finished`,`due_date`);--> statement-breakpoint
CREATE INDEX `activities_series` ON `activities` (`series_id`,`is_finished`);--> statement-breakpoint
CREATE TABLE `approval_requests` (
	`process_id` text GENERATED ALWAYS AS (record ->> 'processId') STORED,
	`requester_id` text GENERATED ALWAYS AS (record ->> 'requesterId') STORED,
	`approver_id` text GENERATED ALWAYS AS (record ->> 'approverId') STORED,
	`status` text GENERATED ALWAYS AS (record ->> 'status') STORED,
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`created_at` text GENERATED ALWAYS AS (record ->> 'createdAt') STORED,
	`archived_at` text GENERATED ALWAYS AS (record ->> 'archivedAt') STORED,
	`search_text` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `approval_requests_process` ON `approval_requests` (`process_id`);--> statement-breakpoint
CREATE INDEX `approval_requests_status` ON `approval_requests` (`status`,`created_at`);--> statement-breakpoint
CREATE TABLE `assets` (
	`site_id` text GENERATED ALWAYS AS (record ->> 'siteId') STORED,
	`normalized_code` text GENERATED ALWAYS AS (record ->> 'normalizedCode') STORED,
	`category` text GENERATED ALWAYS AS (record ->> 'category') STORED,
	`condition` text GENERATED ALWAYS AS (record ->> 'condition') STORED,
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`created_at` text GENERATED ALWAYS AS (record ->> 'createdAt') STORED,
	`archived_at` text GENERATED ALWAYS AS (record ->> 'archivedAt') STORED,
	`search_text` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `assets_code` ON `assets` (`normalized_code`);--> statement-breakpoint
CREATE INDEX `assets_site` ON `assets` (`site_id`,`normalized_code`);--> statement-breakpoint
CREATE INDEX `assets_category` ON `assets` (`category`,`archived_at`);--> statement-breakpoint
CREATE INDEX `assets_site_category` ON `assets` (`site_id`,`category`,`archived_at`);--> statement-breakpoint
CREATE TABLE `attachments` (
	`owner_id` text GENERATED ALWAYS AS (record ->> 'ownerId') STORED,
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`created_at` text GENERATED ALWAYS AS (record ->> 'createdAt') STORED,
	`archived_at` text GENERATED ALWAYS AS (record ->> 'archivedAt') STORED,
	`search_text` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `attachments_owner` ON `attachments` (`owner_id`);--> statement-breakpoint
CREATE TABLE `delegations` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`created_at` text GENERATED ALWAYS AS (record ->> 'createdAt') STORED,
	`archived_at` text GENERATED ALWAYS AS (record ->> 'archivedAt') STORED,
	`search_text` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `members` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`created_at` text GENERATED ALWAYS AS (record ->> 'createdAt') STORED,
	`archived_at` text GENERATED ALWAYS AS (record ->> 'archivedAt') STORED,
	`search_text` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `model_acknowledgements` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`created_at` text GENERATED ALWAYS AS (record ->> 'createdAt') STORED,
	`archived_at` text GENERATED ALWAYS AS (record ->> 'archivedAt') STORED,
	`search_text` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `model_versions` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`created_at` text GENERATED ALWAYS AS (record ->> 'createdAt') STORED,
	`archived_at` text GENERATED ALWAYS AS (record ->> 'archivedAt') STORED,
	`search_text` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `non_conformities` (
	`status` text GENERATED ALWAYS AS (record ->> 'status') STORED,
	`opened_at` text GENERATED ALWAYS AS (record ->> 'openedAt') STORED,
	`assignee_id` text GENERATED ALWAYS AS (record ->> 'assigneeId') STORED,
	`process_id` text GENERATED ALWAYS AS (record ->> 'processId') STORED,
	`activity_id` text GENERATED ALWAYS AS (record ->> 'activityId') STORED,
	`site_id` text GENERATED ALWAYS AS (record ->> 'siteId') STORED,
	`asset_id` text GENERATED ALWAYS AS (record ->> 'assetId') STORED,
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`created_at` text GENERATED ALWAYS AS (record ->> 'createdAt') STORED,
	`archived_at` text GENERATED ALWAYS AS (record ->> 'archivedAt') STORED,
	`search_text` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `non_conformities_status` ON `non_conformities` (`status`,`opened_at`);--> statement-breakpoint
CREATE INDEX `non_conformities_activity` ON `non_conformities` (`activity_id`);--> statement-breakpoint
CREATE INDEX `non_conformities_asset` ON `non_conformities` (`asset_id`);--> statement-breakpoint
CREATE TABLE `obligation_exclusions` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`created_at` text GENERATED ALWAYS AS (record ->> 'createdAt') STORED,
	`archived_at` text GENERATED ALWAYS AS (record ->> 'archivedAt') STORED,
	`search_text` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `offense_exclusions` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`created_at` text GENERATED ALWAYS AS (record ->> 'createdAt') STORED,
	`archived_at` text GENERATED ALWAYS AS (record ->> 'archivedAt') STORED,
	`search_text` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `org_modules` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`created_at` text GENERATED ALWAYS AS (record ->> 'createdAt') STORED,
	`archived_at` text GENERATED ALWAYS AS (record ->> 'archivedAt') STORED,
	`search_text` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `organizations` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`created_at` text GENERATED ALWAYS AS (record ->> 'createdAt') STORED,
	`archived_at` text GENERATED ALWAYS AS (record ->> 'archivedAt') STORED,
	`search_text` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `process_templates` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`created_at` text GENERATED ALWAYS AS (record ->> 'createdAt') STORED,
	`archived_at` text GENERATED ALWAYS AS (record ->> 'archivedAt') STORED,
	`search_text` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `processes` (
	`module_key` text GENERATED ALWAYS AS (record ->> 'moduleKey') STORED,
	`type` text GENERATED ALWAYS AS (record ->> 'type') STORED,
	`status` text GENERATED ALWAYS AS (record ->> 'status') STORED,
	`unit_id` text GENERATED ALWAYS AS (record ->> 'unitId') STORED,
	`owner_id` text GENERATED ALWAYS AS (record ->> 'ownerId') STORED,
	`obligation_key` text GENERATED ALWAYS AS (record ->> 'obligationKey') STORED,
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`created_at` text GENERATED ALWAYS AS (record ->> 'createdAt') STORED,
	`archived_at` text GENERATED ALWAYS AS (record ->> 'archivedAt') STORED,
	`search_text` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `processes_created_at` ON `processes` (`created_at`);--> statement-breakpoint
CREATE TABLE `sites` (
	`unit_id` text GENERATED ALWAYS AS (record ->> 'unitId') STORED,
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`created_at` text GENERATED ALWAYS AS (record ->> 'createdAt') STORED,
	`archived_at` text GENERATED ALWAYS AS (record ->> 'archivedAt') STORED,
	`search_text` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `surveys` (
	`asset_id` text GENERATED ALWAYS AS (record ->> 'assetId') STORED,
	`activity_id` text GENERATED ALWAYS AS (record ->> 'activityId') STORED,
	`taken_at` text GENERATED ALWAYS AS (record ->> 'takenAt') STORED,
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`created_at` text GENERATED ALWAYS AS (record ->> 'createdAt') STORED,
	`archived_at` text GENERATED ALWAYS AS (record ->> 'archivedAt') STORED,
	`search_text` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `surveys_asset` ON `surveys` (`asset_id`,`taken_at`);--> statement-breakpoint
CREATE INDEX `surveys_activity` ON `surveys` (`activity_id`);--> statement-breakpoint
CREATE TABLE `units` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`created_at` text GENERATED ALWAYS AS (record ->> 'createdAt') STORED,
	`archived_at` text GENERATED ALWAYS AS (record ->> 'archivedAt') STORED,
	`search_text` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `drafts` (
	`key` text PRIMARY KEY NOT NULL,
	`route` text NOT NULL,
	`content` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`position` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`action_id` text NOT NULL,
	`action` text NOT NULL,
	`collection` text NOT NULL,
	`record_id` text NOT NULL,
	`label` text NOT NULL,
	`method` text NOT NULL,
	`path` text NOT NULL,
	`body` text NOT NULL,
	`file` text,
	`version` integer,
	`saved_version` integer,
	`local_changes` text NOT NULL,
	`status` text NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`rejection` text,
	`created_at` text NOT NULL,
	`sent_at` text
);
--> statement-breakpoint
CREATE INDEX `outbox_status` ON `outbox` (`status`);--> statement-breakpoint
CREATE INDEX `outbox_record` ON `outbox` (`record_id`);--> statement-breakpoint
CREATE TABLE `server_copies` (
	`collection` text NOT NULL,
	`record_id` text NOT NULL,
	`record` text,
	PRIMARY KEY(`collection`, `record_id`)
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);

CREATE TABLE `activities` (
	`process_id` text GENERATED ALWAYS AS (record ->> 'processId') STORED,
	`assignee_id` text GENERATED ALWAYS AS (record ->> 'assigneeId') STORED,
	`site_id` text GENERATED ALWAYS AS (record ->> 'siteId') STORED,
	`asset_id` text GENERATED ALWAYS AS (record ->> 'assetId') STORED,
	`asset_category` text GENERATED ALWAYS AS (record ->> 'assetCategory') STORED,
	`series_id` text GENERATED ALWAYS AS (record ->> 'seriesId') STORED,
	`recurrence` text GENERATED ALWAYS AS (record ->> 'recurrence') STORED NOT NULL,
	`due_date` text GENERATED ALWAYS AS (record ->> 'dueDate') STORED,
	`due_month` text GENERATED ALWAYS AS (substr(due_date, 1, 8) || '01') STORED,
	`status` text GENERATED ALWAYS AS (record ->> 'status') STORED,
	`is_finished` integer GENERATED ALWAYS AS (status in ('done', 'cancelled')) STORED,
	`is_current` integer GENERATED ALWAYS AS (status <> 'cancelled' and (status <> 'done' or record ->> 'receivedAt' is null)) STORED,
	`is_on_time` integer GENERATED ALWAYS AS (iif(status = 'cancelled', null, status = 'done' and not record ->> 'isLate')) STORED,
	`row_id` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`created_at` text GENERATED ALWAYS AS (record ->> 'createdAt') STORED,
	`archived_at` text GENERATED ALWAYS AS (record ->> 'archivedAt') STORED,
	`search_text` text NOT NULL,
	`search_terms` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `activities_id_unique` ON `activities` (`id`);--> statement-breakpoint
CREATE INDEX `activities_due_date` ON `activities` (`is_finished`,`due_date`,`row_id`,`status`,`process_id`,`is_on_time`,`search_text`);--> statement-breakpoint
CREATE INDEX `activities_round` ON `activities` (`is_finished`,`due_date`) WHERE asset_category is not null;--> statement-breakpoint
CREATE INDEX `activities_assignee` ON `activities` (`assignee_id`,`is_finished`,`due_date`);--> statement-breakpoint
CREATE INDEX `activities_process` ON `activities` (`process_id`,`is_finished`,`due_date`,`row_id`,`status`,`is_current`);--> statement-breakpoint
CREATE INDEX `activities_site` ON `activities` (`site_id`,`is_finished`,`due_date`);--> statement-breakpoint
CREATE INDEX `activities_asset` ON `activities` (`asset_id`,`is_finished`,`due_date`);--> statement-breakpoint
CREATE INDEX `activities_series` ON `activities` (`series_id`,`is_finished`);--> statement-breakpoint
CREATE TABLE `approval_requests` (
	`process_id` text GENERATED ALWAYS AS (record ->> 'processId') STORED,
	`submission_id` text GENERATED ALWAYS AS (record ->> 'submissionId') STORED,
	`requester_id` text GENERATED ALWAYS AS (record ->> 'requesterId') STORED,
	`approver_id` text GENERATED ALWAYS AS (record ->> 'approverId') STORED,
	`status` text GENERATED ALWAYS AS (record ->> 'status') STORED,
	`row_id` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`created_at` text GENERATED ALWAYS AS (record ->> 'createdAt') STORED,
	`archived_at` text GENERATED ALWAYS AS (record ->> 'archivedAt') STORED,
	`search_text` text NOT NULL,
	`search_terms` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `approval_requests_id_unique` ON `approval_requests` (`id`);--> statement-breakpoint
CREATE INDEX `approval_requests_created_at` ON `approval_requests` (`created_at`);--> statement-breakpoint
CREATE INDEX `approval_requests_process` ON `approval_requests` (`process_id`);--> statement-breakpoint
CREATE INDEX `approval_requests_status` ON `approval_requests` (`status`,`created_at`);--> statement-breakpoint
CREATE TABLE `assets` (
	`site_id` text GENERATED ALWAYS AS (record ->> 'siteId') STORED,
	`normalized_code` text GENERATED ALWAYS AS (record ->> 'normalizedCode') STORED,
	`category` text GENERATED ALWAYS AS (record ->> 'category') STORED,
	`condition` text GENERATED ALWAYS AS (record ->> 'condition') STORED,
	`registered_at` text GENERATED ALWAYS AS (record ->> 'registeredAt') STORED,
	`is_archived` integer GENERATED ALWAYS AS (archived_at is not null) STORED,
	`row_id` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`created_at` text GENERATED ALWAYS AS (record ->> 'createdAt') STORED,
	`archived_at` text GENERATED ALWAYS AS (record ->> 'archivedAt') STORED,
	`search_text` text NOT NULL,
	`search_terms` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `assets_id_unique` ON `assets` (`id`);--> statement-breakpoint
CREATE INDEX `assets_code` ON `assets` (`normalized_code`,`row_id`,`category`,`search_text`);--> statement-breakpoint
CREATE INDEX `assets_site` ON `assets` (`site_id`,`normalized_code`);--> statement-breakpoint
CREATE INDEX `assets_category` ON `assets` (`category`,`normalized_code`);--> statement-breakpoint
CREATE INDEX `assets_condition` ON `assets` (`condition`,`normalized_code`);--> statement-breakpoint
CREATE INDEX `assets_site_category` ON `assets` (`site_id`,`category`,`registered_at`);--> statement-breakpoint
CREATE TABLE `attachments` (
	`owner_id` text GENERATED ALWAYS AS (record ->> 'ownerId') STORED,
	`row_id` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`created_at` text GENERATED ALWAYS AS (record ->> 'createdAt') STORED,
	`archived_at` text GENERATED ALWAYS AS (record ->> 'archivedAt') STORED,
	`search_text` text NOT NULL,
	`search_terms` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `attachments_id_unique` ON `attachments` (`id`);--> statement-breakpoint
CREATE INDEX `attachments_owner` ON `attachments` (`owner_id`);--> statement-breakpoint
CREATE TABLE `delegations` (
	`row_id` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`created_at` text GENERATED ALWAYS AS (record ->> 'createdAt') STORED,
	`archived_at` text GENERATED ALWAYS AS (record ->> 'archivedAt') STORED,
	`search_text` text NOT NULL,
	`search_terms` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `delegations_id_unique` ON `delegations` (`id`);--> statement-breakpoint
CREATE TABLE `members` (
	`role` text GENERATED ALWAYS AS (record ->> 'role') STORED,
	`active` integer GENERATED ALWAYS AS (record ->> 'active') STORED,
	`unit_id` text GENERATED ALWAYS AS (record ->> 'unitId') STORED,
	`row_id` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`created_at` text GENERATED ALWAYS AS (record ->> 'createdAt') STORED,
	`archived_at` text GENERATED ALWAYS AS (record ->> 'archivedAt') STORED,
	`search_text` text NOT NULL,
	`search_terms` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `members_id_unique` ON `members` (`id`);--> statement-breakpoint
CREATE TABLE `model_acknowledgements` (
	`row_id` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`created_at` text GENERATED ALWAYS AS (record ->> 'createdAt') STORED,
	`archived_at` text GENERATED ALWAYS AS (record ->> 'archivedAt') STORED,
	`search_text` text NOT NULL,
	`search_terms` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `model_acknowledgements_id_unique` ON `model_acknowledgements` (`id`);--> statement-breakpoint
CREATE TABLE `model_versions` (
	`row_id` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`created_at` text GENERATED ALWAYS AS (record ->> 'createdAt') STORED,
	`archived_at` text GENERATED ALWAYS AS (record ->> 'archivedAt') STORED,
	`search_text` text NOT NULL,
	`search_terms` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `model_versions_id_unique` ON `model_versions` (`id`);--> statement-breakpoint
CREATE TABLE `non_conformities` (
	`status` text GENERATED ALWAYS AS (record ->> 'status') STORED,
	`opened_at` text GENERATED ALWAYS AS (record ->> 'openedAt') STORED,
	`assignee_id` text GENERATED ALWAYS AS (record ->> 'assigneeId') STORED,
	`process_id` text GENERATED ALWAYS AS (record ->> 'processId') STORED,
	`activity_id` text GENERATED ALWAYS AS (record ->> 'activityId') STORED,
	`site_id` text GENERATED ALWAYS AS (record ->> 'siteId') STORED,
	`asset_id` text GENERATED ALWAYS AS (record ->> 'assetId') STORED,
	`survey_id` text GENERATED ALWAYS AS (record ->> 'surveyId') STORED,
	`severity` text GENERATED ALWAYS AS (record ->> 'severity') STORED,
	`is_model_violation` integer GENERATED ALWAYS AS (record ->> 'isModelViolation') STORED,
	`row_id` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`created_at` text GENERATED ALWAYS AS (record ->> 'createdAt') STORED,
	`archived_at` text GENERATED ALWAYS AS (record ->> 'archivedAt') STORED,
	`search_text` text NOT NULL,
	`search_terms` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `non_conformities_id_unique` ON `non_conformities` (`id`);--> statement-breakpoint
CREATE INDEX `non_conformities_status` ON `non_conformities` (`status`,`opened_at`,`row_id`,`archived_at`,`severity`,`is_model_violation`);--> statement-breakpoint
CREATE INDEX `non_conformities_assignee` ON `non_conformities` (`assignee_id`,`status`,`opened_at`);--> statement-breakpoint
CREATE INDEX `non_conformities_process` ON `non_conformities` (`process_id`,`status`,`opened_at`);--> statement-breakpoint
CREATE INDEX `non_conformities_site` ON `non_conformities` (`site_id`,`status`,`opened_at`);--> statement-breakpoint
CREATE INDEX `non_conformities_survey` ON `non_conformities` (`survey_id`);--> statement-breakpoint
CREATE INDEX `non_conformities_activity` ON `non_conformities` (`activity_id`);--> statement-breakpoint
CREATE INDEX `non_conformities_asset` ON `non_conformities` (`asset_id`);--> statement-breakpoint
CREATE TABLE `obligation_exclusions` (
	`row_id` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`created_at` text GENERATED ALWAYS AS (record ->> 'createdAt') STORED,
	`archived_at` text GENERATED ALWAYS AS (record ->> 'archivedAt') STORED,
	`search_text` text NOT NULL,
	`search_terms` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `obligation_exclusions_id_unique` ON `obligation_exclusions` (`id`);--> statement-breakpoint
CREATE TABLE `offense_exclusions` (
	`row_id` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`created_at` text GENERATED ALWAYS AS (record ->> 'createdAt') STORED,
	`archived_at` text GENERATED ALWAYS AS (record ->> 'archivedAt') STORED,
	`search_text` text NOT NULL,
	`search_terms` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `offense_exclusions_id_unique` ON `offense_exclusions` (`id`);--> statement-breakpoint
CREATE TABLE `org_modules` (
	`row_id` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`created_at` text GENERATED ALWAYS AS (record ->> 'createdAt') STORED,
	`archived_at` text GENERATED ALWAYS AS (record ->> 'archivedAt') STORED,
	`search_text` text NOT NULL,
	`search_terms` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `org_modules_id_unique` ON `org_modules` (`id`);--> statement-breakpoint
CREATE TABLE `organizations` (
	`row_id` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`created_at` text GENERATED ALWAYS AS (record ->> 'createdAt') STORED,
	`archived_at` text GENERATED ALWAYS AS (record ->> 'archivedAt') STORED,
	`search_text` text NOT NULL,
	`search_terms` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `organizations_id_unique` ON `organizations` (`id`);--> statement-breakpoint
CREATE TABLE `process_templates` (
	`row_id` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`created_at` text GENERATED ALWAYS AS (record ->> 'createdAt') STORED,
	`archived_at` text GENERATED ALWAYS AS (record ->> 'archivedAt') STORED,
	`search_text` text NOT NULL,
	`search_terms` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `process_templates_id_unique` ON `process_templates` (`id`);--> statement-breakpoint
CREATE TABLE `processes` (
	`module_key` text GENERATED ALWAYS AS (record ->> 'moduleKey') STORED,
	`type` text GENERATED ALWAYS AS (record ->> 'type') STORED,
	`status` text GENERATED ALWAYS AS (record ->> 'status') STORED,
	`unit_id` text GENERATED ALWAYS AS (record ->> 'unitId') STORED,
	`owner_id` text GENERATED ALWAYS AS (record ->> 'ownerId') STORED,
	`obligation_key` text GENERATED ALWAYS AS (record ->> 'obligationKey') STORED,
	`is_active` integer GENERATED ALWAYS AS (status = 'active') STORED,
	`risk_level` text GENERATED ALWAYS AS (record ->> 'riskLevel') STORED,
	`offense_keys` text GENERATED ALWAYS AS (record ->> 'offenseKeys') STORED,
	`has_iso_clauses` integer GENERATED ALWAYS AS (record ->> 'isoClauses' <> '[]') STORED,
	`row_id` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`created_at` text GENERATED ALWAYS AS (record ->> 'createdAt') STORED,
	`archived_at` text GENERATED ALWAYS AS (record ->> 'archivedAt') STORED,
	`search_text` text NOT NULL,
	`search_terms` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `processes_id_unique` ON `processes` (`id`);--> statement-breakpoint
CREATE INDEX `processes_created_at` ON `processes` (`created_at`);--> statement-breakpoint
CREATE INDEX `processes_inactive_first` ON `processes` (`is_active`,created_at desc);--> statement-breakpoint
CREATE INDEX `processes_module` ON `processes` (`module_key`,`archived_at`,`id`);--> statement-breakpoint
CREATE INDEX `processes_obligation` ON `processes` (`obligation_key`);--> statement-breakpoint
CREATE INDEX `processes_owner` ON `processes` (`owner_id`);--> statement-breakpoint
CREATE TABLE `sites` (
	`unit_id` text GENERATED ALWAYS AS (record ->> 'unitId') STORED,
	`row_id` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`created_at` text GENERATED ALWAYS AS (record ->> 'createdAt') STORED,
	`archived_at` text GENERATED ALWAYS AS (record ->> 'archivedAt') STORED,
	`search_text` text NOT NULL,
	`search_terms` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sites_id_unique` ON `sites` (`id`);--> statement-breakpoint
CREATE INDEX `sites_name` ON `sites` (`search_text`);--> statement-breakpoint
CREATE TABLE `surveys` (
	`asset_id` text GENERATED ALWAYS AS (record ->> 'assetId') STORED,
	`activity_id` text GENERATED ALWAYS AS (record ->> 'activityId') STORED,
	`taken_at` text GENERATED ALWAYS AS (record ->> 'takenAt') STORED,
	`row_id` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`created_at` text GENERATED ALWAYS AS (record ->> 'createdAt') STORED,
	`archived_at` text GENERATED ALWAYS AS (record ->> 'archivedAt') STORED,
	`search_text` text NOT NULL,
	`search_terms` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `surveys_id_unique` ON `surveys` (`id`);--> statement-breakpoint
CREATE INDEX `surveys_asset` ON `surveys` (`asset_id`,`taken_at`);--> statement-breakpoint
CREATE INDEX `surveys_activity` ON `surveys` (`activity_id`);--> statement-breakpoint
CREATE TABLE `units` (
	`parent_id` text GENERATED ALWAYS AS (record ->> 'parentId') STORED,
	`row_id` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`created_at` text GENERATED ALWAYS AS (record ->> 'createdAt') STORED,
	`archived_at` text GENERATED ALWAYS AS (record ->> 'archivedAt') STORED,
	`search_text` text NOT NULL,
	`search_terms` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `units_id_unique` ON `units` (`id`);--> statement-breakpoint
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
CREATE INDEX `outbox_sent_at` ON `outbox` (`status`,`sent_at`,`action_id`);--> statement-breakpoint
CREATE INDEX `outbox_record` ON `outbox` (`record_id`);--> statement-breakpoint
CREATE INDEX `outbox_file` ON `outbox` (`file`) WHERE file is not null;--> statement-breakpoint
CREATE TABLE `server_copies` (
	`collection` text NOT NULL,
	`record_id` text NOT NULL,
	`record` text,
	PRIMARY KEY(`collection`, `record_id`)
);
--> statement-breakpoint
CREATE TABLE `search_postings` (
	`term` text NOT NULL,
	`table_name` text NOT NULL,
	`row_id` integer NOT NULL,
	PRIMARY KEY(`term`, `table_name`, `row_id`)
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `search_suffixes` (
	`suffix` text NOT NULL,
	`term` text NOT NULL,
	PRIMARY KEY(`suffix`, `term`)
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `asset_counts` (
	`site_id` text,
	`category` text NOT NULL,
	`is_archived` integer,
	`row_count` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `asset_counts_site` ON `asset_counts` (`site_id`,`category`);--> statement-breakpoint
CREATE TABLE `current_activity_counts` (
	`is_current` integer,
	`process_id` text,
	`site_id` text,
	`assignee_id` text,
	`asset_category` text,
	`recurrence` text NOT NULL,
	`row_count` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `current_activity_counts_process` ON `current_activity_counts` (`is_current`,`process_id`,`site_id`,`assignee_id`);--> statement-breakpoint
CREATE TABLE `monthly_activity_counts` (
	`due_month` text,
	`process_id` text,
	`is_on_time` integer,
	`row_count` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `monthly_activity_counts_month` ON `monthly_activity_counts` (`due_month`,`process_id`);
CREATE TABLE `activities` (
	`id` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`archived_at` text,
	`sequence` integer NOT NULL,
	`process_id` text NOT NULL,
	`title` text NOT NULL,
	`assignee_id` text NOT NULL,
	`due_date` text NOT NULL,
	`status` text NOT NULL,
	`recurrence` text NOT NULL,
	`interval_months` integer,
	`recurrence_anchor` text NOT NULL,
	`filing_lead_months` integer,
	`requires_evidence` integer NOT NULL,
	`site_id` text,
	`asset_id` text,
	`subject_name` text,
	`asset_category` text,
	`series_id` text NOT NULL,
	`series_date` text NOT NULL,
	`anchor_day` integer NOT NULL,
	`original_due_date` text,
	`due_date_change_reason` text,
	`completed_at` text,
	`completed_by` text,
	`received_at` text,
	`is_late` integer NOT NULL,
	`expiry_date` text,
	`previous_certificate` text,
	`cancellation_reason` text,
	`checklist_items` text NOT NULL,
	FOREIGN KEY (`process_id`) REFERENCES `processes`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`assignee_id`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`site_id`) REFERENCES `sites`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`asset_id`) REFERENCES `assets`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`completed_by`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `activities_sequence` ON `activities` (`org_id`,`sequence`);--> statement-breakpoint
CREATE INDEX `activities_due_date` ON `activities` (`org_id`,`due_date`,`id`);--> statement-breakpoint
CREATE INDEX `activities_status` ON `activities` (`org_id`,`status`,`due_date`,`id`);--> statement-breakpoint
CREATE INDEX `activities_assignee` ON `activities` (`org_id`,`assignee_id`,`due_date`,`id`);--> statement-breakpoint
CREATE INDEX `activities_site` ON `activities` (`site_id`,`completed_at`);--> statement-breakpoint
CREATE INDEX `activities_process` ON `activities` (`process_id`,`assignee_id`);--> statement-breakpoint
CREATE TABLE `approval_requests` (
	`id` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`archived_at` text,
	`sequence` integer NOT NULL,
	`process_id` text NOT NULL,
	`submission_id` text NOT NULL,
	`step_id` text NOT NULL,
	`step_title` text NOT NULL,
	`requester_id` text NOT NULL,
	`approver_id` text,
	`amount_cents` integer,
	`counterparty` text,
	`status` text NOT NULL,
	`comment` text,
	`decided_at` text,
	`decided_by` text,
	FOREIGN KEY (`process_id`) REFERENCES `processes`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`requester_id`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`approver_id`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`decided_by`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `approval_requests_sequence` ON `approval_requests` (`org_id`,`sequence`);--> statement-breakpoint
CREATE INDEX `approval_requests_process` ON `approval_requests` (`process_id`);--> statement-breakpoint
CREATE TABLE `assets` (
	`id` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`archived_at` text,
	`sequence` integer NOT NULL,
	`site_id` text NOT NULL,
	`code` text NOT NULL,
	`normalized_code` text NOT NULL,
	`category` text NOT NULL,
	`condition` text NOT NULL,
	`name` text,
	`position` text,
	`serial_number` text,
	`registered_at` text NOT NULL,
	`last_survey_at` text,
	`last_survey_id` text,
	FOREIGN KEY (`site_id`) REFERENCES `sites`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `assets_sequence` ON `assets` (`org_id`,`sequence`);--> statement-breakpoint
CREATE INDEX `assets_code` ON `assets` (`site_id`,`normalized_code`);--> statement-breakpoint
CREATE INDEX `assets_last_survey` ON `assets` (`last_survey_id`);--> statement-breakpoint
CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`archived_at` text,
	`sequence` integer NOT NULL,
	`owner_type` text NOT NULL,
	`owner_id` text NOT NULL,
	`file_name` text NOT NULL,
	`mime` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`storage_key` text NOT NULL,
	`sha256` text NOT NULL,
	`uploaded_by` text NOT NULL,
	FOREIGN KEY (`uploaded_by`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `attachments_sequence` ON `attachments` (`org_id`,`sequence`);--> statement-breakpoint
CREATE INDEX `attachments_owner` ON `attachments` (`owner_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `attachments_storage_key` ON `attachments` (`storage_key`);--> statement-breakpoint
CREATE TABLE `audit_events` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`sequence` integer NOT NULL,
	`actor_id` text,
	`entity_type` text NOT NULL,
	`entity_id` text NOT NULL,
	`entity_label` text NOT NULL,
	`action` text NOT NULL,
	`diff` text NOT NULL,
	`at` text NOT NULL,
	`hash` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `audit_events_sequence` ON `audit_events` (`org_id`,`sequence`);--> statement-breakpoint
CREATE INDEX `audit_events_entity` ON `audit_events` (`entity_id`,`sequence`);--> statement-breakpoint
CREATE INDEX `audit_events_supervisory` ON `audit_events` (`org_id`,`sequence`) WHERE (case entity_type
  when 'activity' then action in ('mark_overdue', 'cancel')
    or (action = 'update' and (instr(diff, '"dueDate":') > 0 or instr(diff, '"recurrence":') > 0 or instr(diff, '"intervalMonths":') > 0))
    or (action = 'complete' and instr(diff, '"isOnTimeByDeviceClockOnly":') > 0)
  when 'approval_request' then action in ('reject', 'refuse_self_approval', 'refuse_over_limit_approval')
  else entity_type in ('non_conformity', 'process', 'member', 'module', 'offense_exclusion') end);--> statement-breakpoint
CREATE INDEX `audit_events_time` ON `audit_events` (`org_id`,`at`,`sequence`);--> statement-breakpoint
CREATE INDEX `audit_events_action` ON `audit_events` (`org_id`,`action`,`at`,`sequence`);--> statement-breakpoint
CREATE INDEX `audit_events_type` ON `audit_events` (`org_id`,`entity_type`,`at`,`sequence`,`action`);--> statement-breakpoint
CREATE INDEX `audit_events_actor` ON `audit_events` (`org_id`,`actor_id`,`at`,`sequence`,`entity_type`,`action`);--> statement-breakpoint
CREATE TABLE `counters` (
	`org_id` text NOT NULL,
	`name` text NOT NULL,
	`value` integer NOT NULL,
	PRIMARY KEY(`org_id`, `name`)
);
--> statement-breakpoint
CREATE TABLE `delegations` (
	`id` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`archived_at` text,
	`sequence` integer NOT NULL,
	`delegator_id` text NOT NULL,
	`delegate_id` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text NOT NULL,
	FOREIGN KEY (`delegator_id`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`delegate_id`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `delegations_sequence` ON `delegations` (`org_id`,`sequence`);--> statement-breakpoint
CREATE TABLE `idempotency_keys` (
	`member_id` text NOT NULL,
	`key` text NOT NULL,
	`response` text NOT NULL,
	PRIMARY KEY(`member_id`, `key`)
);
--> statement-breakpoint
CREATE TABLE `job_runs` (
	`org_id` text NOT NULL,
	`job_name` text NOT NULL,
	`last_run_date` text NOT NULL,
	`last_sequence` integer NOT NULL,
	PRIMARY KEY(`org_id`, `job_name`)
);
--> statement-breakpoint
CREATE TABLE `members` (
	`id` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`archived_at` text,
	`sequence` integer NOT NULL,
	`user_id` text NOT NULL,
	`email` text NOT NULL,
	`display_name` text NOT NULL,
	`role` text NOT NULL,
	`unit_id` text NOT NULL,
	`active` integer NOT NULL,
	`approval_limit_cents` integer NOT NULL,
	`has_password` integer NOT NULL,
	`language` text NOT NULL,
	`is_digest_enabled` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`unit_id`) REFERENCES `units`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `members_sequence` ON `members` (`org_id`,`sequence`);--> statement-breakpoint
CREATE UNIQUE INDEX `members_user` ON `members` (`user_id`,`org_id`);--> statement-breakpoint
CREATE TABLE `model_acknowledgements` (
	`id` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`archived_at` text,
	`sequence` integer NOT NULL,
	`model_version_id` text NOT NULL,
	`member_id` text NOT NULL,
	FOREIGN KEY (`model_version_id`) REFERENCES `model_versions`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`member_id`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `model_acknowledgements_sequence` ON `model_acknowledgements` (`org_id`,`sequence`);--> statement-breakpoint
CREATE UNIQUE INDEX `model_acknowledgements_member` ON `model_acknowledgements` (`model_version_id`,`member_id`);--> statement-breakpoint
CREATE TABLE `model_versions` (
	`id` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`archived_at` text,
	`sequence` integer NOT NULL,
	`title` text NOT NULL,
	`resolution_date` text NOT NULL,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `model_versions_sequence` ON `model_versions` (`org_id`,`sequence`);--> statement-breakpoint
CREATE TABLE `non_conformities` (
	`id` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`archived_at` text,
	`sequence` integer NOT NULL,
	`reference` text NOT NULL,
	`activity_id` text,
	`survey_id` text,
	`process_id` text,
	`site_id` text,
	`asset_id` text,
	`description` text NOT NULL,
	`severity` text NOT NULL,
	`status` text NOT NULL,
	`opened_at` text NOT NULL,
	`opened_by` text NOT NULL,
	`assignee_id` text,
	`due_date` text,
	`corrective_action` text,
	`corrective_action_by` text,
	`corrective_action_at` text,
	`closed_at` text,
	`closed_by` text,
	`is_self_closed` integer NOT NULL,
	`is_model_violation` integer NOT NULL,
	`disciplinary_outcome` text,
	`disciplinary_note` text,
	FOREIGN KEY (`activity_id`) REFERENCES `activities`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`survey_id`) REFERENCES `surveys`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`process_id`) REFERENCES `processes`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`site_id`) REFERENCES `sites`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`asset_id`) REFERENCES `assets`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`opened_by`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`assignee_id`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`corrective_action_by`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`closed_by`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `non_conformities_sequence` ON `non_conformities` (`org_id`,`sequence`);--> statement-breakpoint
CREATE INDEX `non_conformities_asset` ON `non_conformities` (`asset_id`,`status`);--> statement-breakpoint
CREATE INDEX `non_conformities_activity` ON `non_conformities` (`activity_id`);--> statement-breakpoint
CREATE TABLE `obligation_exclusions` (
	`id` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`archived_at` text,
	`sequence` integer NOT NULL,
	`obligation_key` text NOT NULL,
	`reason` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `obligation_exclusions_sequence` ON `obligation_exclusions` (`org_id`,`sequence`);--> statement-breakpoint
CREATE TABLE `offense_exclusions` (
	`id` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`archived_at` text,
	`sequence` integer NOT NULL,
	`offense_key` text NOT NULL,
	`reason` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `offense_exclusions_sequence` ON `offense_exclusions` (`org_id`,`sequence`);--> statement-breakpoint
CREATE TABLE `org_modules` (
	`id` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`archived_at` text,
	`sequence` integer NOT NULL,
	`module_key` text NOT NULL,
	`enabled` integer NOT NULL,
	`changed_at` text NOT NULL,
	`has_hidden_activities` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `org_modules_sequence` ON `org_modules` (`org_id`,`sequence`);--> statement-breakpoint
CREATE UNIQUE INDEX `org_modules_key` ON `org_modules` (`org_id`,`module_key`);--> statement-breakpoint
CREATE TABLE `organizations` (
	`id` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`archived_at` text,
	`sequence` integer NOT NULL,
	`name` text NOT NULL,
	`sector` text NOT NULL,
	`time_zone` text NOT NULL,
	`language` text NOT NULL,
	`whistleblowing_url` text
);
--> statement-breakpoint
CREATE INDEX `organizations_sequence` ON `organizations` (`org_id`,`sequence`);--> statement-breakpoint
CREATE TABLE `process_templates` (
	`id` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`archived_at` text,
	`sequence` integer NOT NULL,
	`title` text NOT NULL,
	`description` text NOT NULL,
	`module_key` text NOT NULL,
	`type` text NOT NULL,
	`risk_level` text NOT NULL,
	`steps` text NOT NULL,
	`activities` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `process_templates_sequence` ON `process_templates` (`org_id`,`sequence`);--> statement-breakpoint
CREATE TABLE `processes` (
	`id` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`archived_at` text,
	`sequence` integer NOT NULL,
	`reference` text NOT NULL,
	`module_key` text NOT NULL,
	`type` text NOT NULL,
	`title` text NOT NULL,
	`description` text NOT NULL,
	`owner_id` text NOT NULL,
	`unit_id` text NOT NULL,
	`risk_level` text NOT NULL,
	`legal_reference` text,
	`status` text NOT NULL,
	`steps` text NOT NULL,
	`site_ids` text NOT NULL,
	`asset_ids` text NOT NULL,
	`iso_clauses` text NOT NULL,
	`offense_keys` text NOT NULL,
	`protocol` text NOT NULL,
	`amount_cents` integer,
	`counterparty` text,
	`created_by` text,
	`template_id` text,
	`obligation_key` text,
	FOREIGN KEY (`owner_id`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`unit_id`) REFERENCES `units`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`created_by`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`template_id`) REFERENCES `process_templates`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `processes_sequence` ON `processes` (`org_id`,`sequence`);--> statement-breakpoint
CREATE TABLE `queued_mails` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`recipient` text NOT NULL,
	`subject` text NOT NULL,
	`body` text NOT NULL,
	`link_user_id` text,
	`link_purpose` text,
	`attempts` integer DEFAULT 0 NOT NULL,
	`rejection_count` integer DEFAULT 0 NOT NULL,
	`next_attempt_at` text NOT NULL,
	FOREIGN KEY (`link_user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `sites` (
	`id` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`archived_at` text,
	`sequence` integer NOT NULL,
	`unit_id` text NOT NULL,
	`name` text NOT NULL,
	`address_text` text NOT NULL,
	`lat` real,
	`lon` real,
	FOREIGN KEY (`unit_id`) REFERENCES `units`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `sites_sequence` ON `sites` (`org_id`,`sequence`);--> statement-breakpoint
CREATE TABLE `surveys` (
	`id` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`archived_at` text,
	`sequence` integer NOT NULL,
	`asset_id` text NOT NULL,
	`surveyor_id` text NOT NULL,
	`condition` text NOT NULL,
	`notes` text NOT NULL,
	`lat` real,
	`lon` real,
	`taken_at` text NOT NULL,
	`activity_id` text,
	`result` text,
	`checklist_outcomes` text NOT NULL,
	FOREIGN KEY (`asset_id`) REFERENCES `assets`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`surveyor_id`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`activity_id`) REFERENCES `activities`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `surveys_sequence` ON `surveys` (`org_id`,`sequence`,`id`,`activity_id`);--> statement-breakpoint
CREATE INDEX `surveys_taken_at` ON `surveys` (`org_id`,`taken_at`);--> statement-breakpoint
CREATE INDEX `surveys_asset` ON `surveys` (`asset_id`,`taken_at`,`id`);--> statement-breakpoint
CREATE INDEX `surveys_activity` ON `surveys` (`activity_id`,`taken_at`,`id`);--> statement-breakpoint
CREATE TABLE `units` (
	`id` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`archived_at` text,
	`sequence` integer NOT NULL,
	`name` text NOT NULL,
	`parent_id` text,
	FOREIGN KEY (`parent_id`) REFERENCES `units`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `units_sequence` ON `units` (`org_id`,`sequence`);--> statement-breakpoint
CREATE INDEX `units_parent` ON `units` (`parent_id`);--> statement-breakpoint
CREATE TABLE `password_tokens` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`expires_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `session_tokens` (
	`access_token_hash` text PRIMARY KEY NOT NULL,
	`access_expires_at` text NOT NULL,
	`refresh_token_hash` text NOT NULL,
	`refresh_expires_at` text NOT NULL,
	`session_id` text NOT NULL,
	`generation` integer NOT NULL,
	`user_id` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `session_tokens_refresh` ON `session_tokens` (`refresh_token_hash`);--> statement-breakpoint
CREATE INDEX `session_tokens_session` ON `session_tokens` (`session_id`);--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`password_hash` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `users_email_unique` ON `users` (`email`);
const MEBIBYTE = 1024 * 1024;

export const MAX_ATTACHMENT_BYTES = 15 * MEBIBYTE;
export const MAX_ATTACHMENTS_PER_RECORD = 10;
export const MAX_JSON_BODY_BYTES = MEBIBYTE;
export const MIN_TITLE_LENGTH = 3;
export const MAX_TITLE_LENGTH = 120;
export const MAX_NAME_LENGTH = 200;
export const MAX_TEXT_LENGTH = 10_000;
export const MAX_CHECKLIST_ITEMS = 200;
export const MAX_PROCESS_STEPS = 50;
export const MAX_INTERVAL_MONTHS = 240;
export const MAX_UNIT_DEPTH = 20;
export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 200;
export const MAX_IMPORT_BYTES = 20 * MEBIBYTE;
export const MAX_IMPORT_ROWS = 100_000;

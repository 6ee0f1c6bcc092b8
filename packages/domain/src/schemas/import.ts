// Requests and responses of CSV import, CSV export and site reports.
import { z } from "zod";

import { calendarDateSchema, idSchema, languageSchema, nameSchema } from "./common";
import { errorResponseSchema } from "./errors";

export const importEntityTypeSchema = z.enum(["sites", "assets", "members", "activities"]);
export type ImportEntityType = z.infer<typeof importEntityTypeSchema>;

/** In the order of an export's columns. The cell of a field that ends in `Id` holds the record's name or its id. */
export const IMPORT_FIELDS = {
  sites: ["name", "addressText", "lat", "lon", "unitId"],
  assets: ["code", "category", "siteId", "siteAddress", "condition", "name", "position", "serialNumber"],
  members: ["displayName", "email", "role", "unitId", "active"],
  activities: [
    "processId",
    "title",
    "dueDate",
    "recurrence",
    "assigneeId",
    "siteId",
    "siteAddress",
    "assetId",
    "subjectName",
    "requiresEvidence",
    "processType",
    "processReference",
  ],
} as const satisfies Record<ImportEntityType, string[]>;

const importFieldSchema = z.enum(Object.values(IMPORT_FIELDS).flat());
export type ImportField = z.infer<typeof importFieldSchema>;

/** The fields that a new record needs. */
export const REQUIRED_IMPORT_FIELDS: Record<ImportEntityType, ImportField[]> = {
  sites: ["name"],
  assets: ["code", "category", "siteId"],
  members: ["email", "role"],
  activities: ["processId", "title", "dueDate", "assigneeId"],
};

/** The permission of each list's form, which an import needs in addition to `imports.run`. */
export const IMPORT_PERMISSIONS = {
  sites: "sites.write",
  assets: "sites.write",
  members: "organization.write",
  activities: "activities.write",
} as const;

/** The column headers are in this row or an earlier one. */
export const MAX_HEADER_ROW = 50;

const headersSchema = z.array(z.string()).max(20);
const importMappingSchema = z.partialRecord(importFieldSchema, headersSchema);
export type ImportMapping = z.infer<typeof importMappingSchema>;

const importSettingsSchema = z.object({
  /** Field → column headers, whose cells are joined by a space. It replaces the suggested mapping. */
  mapping: z
    .partialRecord(importFieldSchema, z.union([headersSchema, z.string().transform((header) => [header])]))
    .optional(),
  /** Field → the text that every row has, in place of a column. */
  fixedValues: z.partialRecord(importFieldSchema, z.string().max(500)).optional(),
  /** Field → cell text → the text to read in its place. */
  valueMappings: z.partialRecord(importFieldSchema, z.record(z.string(), z.string().max(500))).optional(),
  headerRow: z.int().min(1).max(MAX_HEADER_ROW).optional(),
});
export type ImportSettings = z.infer<typeof importSettingsSchema>;

/** A multipart field arrives as text, or already parsed when its part has the JSON media type. */
function parseJsonPart(part: unknown, context: z.RefinementCtx): unknown {
  try {
    return typeof part === "string" ? JSON.parse(part) : part;
  } catch {
    context.addIssue({ code: "custom", message: "value is not valid JSON" });
    return z.NEVER;
  }
}

export const importRequestSchema = z.object({
  entityType: importEntityTypeSchema,
  mapping: z.preprocess(parseJsonPart, importSettingsSchema.shape.mapping).optional(),
  fixedValues: z.preprocess(parseJsonPart, importSettingsSchema.shape.fixedValues).optional(),
  valueMappings: z.preprocess(parseJsonPart, importSettingsSchema.shape.valueMappings).optional(),
  headerRow: z.preprocess(parseJsonPart, importSettingsSchema.shape.headerRow).optional(),
  dryRun: z.stringbool().default(false),
  skipInvalidRows: z.stringbool().default(false),
  /** True answers with a job to poll, in place of the result. */
  background: z.stringbool().optional(),
  /** The language of `sampleRows`; by default the member's. */
  language: languageSchema.optional(),
  fileName: z.string().max(255).default(""),
});
export type ImportRequest = z.infer<typeof importRequestSchema>;

const importRowErrorSchema = errorResponseSchema.omit({ serverRecord: true }).extend({
  /** The row number in a spreadsheet, from 1. */
  row: z.int(),
  /** The header; null when the error concerns the whole row or a field without a column. */
  column: z.string().nullable(),
  field: importFieldSchema.nullable(),
  value: z.string(),
});
export type ImportRowError = z.infer<typeof importRowErrorSchema>;

const importOutcomeSchema = z.enum(["created", "updated", "unchanged"]);
export type ImportOutcome = z.infer<typeof importOutcomeSchema>;

export const importResultSchema = z.object({
  columns: z.array(z.string()),
  /** The first non-blank cell of each of `columns`. */
  columnExamples: z.array(z.string()),
  headerRow: z.int(),
  mapping: importMappingSchema,
  /** False for a dry run, and for a run that row errors prevented. */
  isApplied: z.boolean(),
  rowCount: z.int(),
  createdCount: z.int(),
  updatedCount: z.int(),
  unchangedCount: z.int(),
  invalidRowCount: z.int(),
  /** The errors of the first 2,000 invalid rows. */
  rowErrors: z.array(importRowErrorSchema),
  /** The first rows of each outcome, with the values that the record has afterwards. */
  sampleRows: z.array(
    z.object({ row: z.int(), outcome: importOutcomeSchema, values: z.partialRecord(importFieldSchema, z.string()) }),
  ),
  /** Records that are created because a row names them, with the first names. */
  newRecords: z.record(
    z.enum(["units", "sites", "processes"]),
    z.object({ count: z.int(), names: z.array(z.string()) }),
  ),
  /** The first asset categories that are not in the catalog. */
  customCategories: z.array(z.string()),
});
export type ImportResult = z.infer<typeof importResultSchema>;

const importProgressSchema = z.object({
  phase: z.enum(["reading", "checking", "writing"]),
  processedRowCount: z.int(),
  rowCount: z.int(),
});
export type ImportProgress = z.infer<typeof importProgressSchema>;

/** `result` is null while the job runs. A job that failed is answered with its error. */
export const importJobSchema = z.object({
  id: idSchema,
  progress: importProgressSchema,
  result: importResultSchema.nullable(),
});
export type ImportJob = z.infer<typeof importJobSchema>;

export const listExportQuerySchema = z.object({ language: languageSchema.optional() });

export const assetLabelsQuerySchema = listExportQuerySchema.extend({ category: nameSchema.optional() });
export type AssetLabelsQuery = z.infer<typeof assetLabelsQuerySchema>;

/** Both dates are included, on the calendar of the organization's time zone. */
export const inspectionRegisterQuerySchema = listExportQuerySchema
  .extend({ from: calendarDateSchema, to: calendarDateSchema })
  .refine(({ from, to }) => from <= to, { path: ["to"], error: "to must not precede from" });
export type InspectionRegisterQuery = z.infer<typeof inspectionRegisterQuerySchema>;

import { z } from "zod";

import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH, MAX_TITLE_LENGTH, MIN_TITLE_LENGTH } from "./limits";

/** Bounds dates so that date arithmetic keeps four-digit years, which compare correctly as text. */
function hasSupportedYear(isoDate: string): boolean {
  return isoDate >= "1900" && isoDate < "2200";
}

export function hasUniqueValues(values: string[]): boolean {
  return new Set(values).size === values.length;
}

const yearRangeError = { error: "year must be from 1900 to 2199" };

/** UUIDs compare without regard to case; stored ids are lower case. */
export const idSchema = z.uuid().toLowerCase();
const versionSchema = z.int().positive();

/** A date without a time or a time zone, as `YYYY-MM-DD`. */
export const calendarDateSchema = z.iso.date().refine(hasSupportedYear, yearRangeError);
export type CalendarDate = z.infer<typeof calendarDateSchema>;

/** A stored instant: UTC with milliseconds, so instants compare correctly as text. */
export const timestampSchema = z.iso.datetime();
export type Timestamp = z.infer<typeof timestampSchema>;

/** An instant in a request: any UTC offset, normalized to the stored format. */
export const timestampInputSchema = z.iso
  .datetime({ offset: true })
  .refine(hasSupportedYear, yearRangeError)
  .transform((value) => new Date(value).toISOString());

export const titleSchema = z.string().trim().min(MIN_TITLE_LENGTH).max(MAX_TITLE_LENGTH);
export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
export const textSchema = z.string().trim().max(MAX_TEXT_LENGTH);
export const requiredTextSchema = textSchema.min(1);
export const keySchema = z.string().regex(/^[a-z0-9_]{1,80}$/);
export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const centsSchema = z.int().nonnegative();

export const languageSchema = z.enum(["it", "en"]);
export type Language = z.infer<typeof languageSchema>;

export const roleSchema = z.enum(["admin", "officer", "approver", "operator", "auditor"]);
export type Role = z.infer<typeof roleSchema>;

export const baseRecordSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  version: versionSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  archivedAt: timestampSchema.nullable(),
});
export type BaseRecord = z.infer<typeof baseRecordSchema>;

export const idParamsSchema = z.object({ id: idSchema });
export const versionQuerySchema = z.object({ version: z.coerce.number().pipe(versionSchema) });

/** Base of every update and action body. Strict, so a field that cannot be changed is refused, not ignored. */
export const versionedRequestSchema = z.strictObject({ version: versionSchema });

export const pageQuerySchema = z.object({
  cursor: z.string().max(500).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

import { z } from "zod";

import {
  baseRecordSchema,
  keySchema,
  languageSchema,
  nameSchema,
  timestampSchema,
  versionedRequestSchema,
} from "./common";

function isKnownTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string()
  .regex(/^[A-Za-z]{2}[\w/+-]{1,60}$/)
  .refine(isKnownTimeZone, { error: "timeZone must be an IANA name" });

const editableFieldsSchema = z.object({
  name: nameSchema,
  sector: nameSchema,
  timeZone: timeZoneSchema,
  /** Language of adopted checklists, of text that the server generates, and of new members' mail. */
  language: languageSchema,
  /** Address of the confidential reporting channel, Decree 231/2001 art. 6(2-bis). */
  whistleblowingUrl: z
    .url({ protocol: /^(https|mailto|tel)$/ })
    .max(2000)
    .nullable(),
});

export const organizationSchema = baseRecordSchema.extend(editableFieldsSchema.shape);
export type Organization = z.infer<typeof organizationSchema>;

export const updateOrganizationSchema = versionedRequestSchema.extend(editableFieldsSchema.partial().shape);
export type UpdateOrganizationRequest = z.infer<typeof updateOrganizationSchema>;

export const CORE_MODULE_KEY = "core";

/** A module without a record has never been enabled. */
export const orgModuleSchema = baseRecordSchema.extend({
  moduleKey: keySchema,
  enabled: z.boolean(),
  changedAt: timestampSchema,
  /** True while the module is disabled and holds activities, which the compliance chart then leaves out. */
  hasHiddenActivities: z.boolean(),
});
export type OrgModule = z.infer<typeof orgModuleSchema>;

export const switchModuleSchema = z.object({ enabled: z.boolean() });

// The catalog is constant, so the tests run these schemas. Source files import only the types, which keeps
// schema construction and parsing out of the app's start-up.
import { z } from "zod";

import { activitySchema, intervalMonthsSchema, recurrenceAnchorSchema } from "../schemas/activity";
import {
  calendarDateSchema,
  keySchema,
  languageSchema,
  nameSchema,
  requiredTextSchema,
  titleSchema,
} from "../schemas/common";
import { MAX_CHECKLIST_ITEMS } from "../schemas/limits";
import { isoClauseSchema } from "../schemas/process";

const localizedTextSchema = z.record(languageSchema, requiredTextSchema);
export type LocalizedText = z.infer<typeof localizedTextSchema>;

/** Fits a process's `legalReference` and a checklist item's `text`, which adoption copies from the catalog. */
const shortTextSchema = requiredTextSchema.max(500);

/** `MM-DD`. Checked against a non-leap year, because the date must exist in every year. */
const fixedDateSchema = z.string().refine((fixedDate) => calendarDateSchema.safeParse(`2001-${fixedDate}`).success, {
  error: "fixedDate must be an MM-DD date that exists in every year",
});

const moduleToolSchema = z.enum(["inspection_rounds", "certificates", "controls_231", "standards"]);
export type ModuleTool = z.infer<typeof moduleToolSchema>;

const assetCategorySchema = z.strictObject({ key: keySchema, name: z.record(languageSchema, nameSchema) });
export type AssetCategory = z.infer<typeof assetCategorySchema>;

const obligationSchema = z
  .strictObject({
    key: keySchema,
    moduleKey: keySchema,
    title: z.record(languageSchema, titleSchema),
    legalReference: shortTextSchema,
    intervalMonths: intervalMonthsSchema.nullable(),
    /** A yearly deadline, as `MM-DD`. */
    fixedDate: fixedDateSchema.nullable(),
    /** The day of the month on which every deadline falls, clamped to the month's length: 31 is month end. */
    anchorDay: activitySchema.shape.anchorDay.nullable(),
    /** Only `law` may be presented as a legal deadline. */
    intervalBasis: z.enum(["law", "technical_standard", "common_practice"]),
    recurrenceAnchor: recurrenceAnchorSchema,
    /** The due date is the document's expiry date less this many months. */
    filingLeadMonths: intervalMonthsSchema.nullable(),
    /** A first deadline that the law fixes. */
    nextStatutoryDueDate: calendarDateSchema.nullable(),
    /** When not empty, the user must choose one: the obligation's own `intervalMonths` can be too long. */
    intervalVariants: z.array(
      z.strictObject({ intervalMonths: intervalMonthsSchema, appliesWhen: localizedTextSchema }),
    ),
    /** What one activity covers. */
    subjectType: z.enum(["organization", "unit", "site", "asset", "person", "contractor"]),
    assetCategory: keySchema.nullable(),
    evidence: localizedTextSchema,
    checklist: z.array(z.record(languageSchema, shortTextSchema)).min(1).max(MAX_CHECKLIST_ITEMS),
    isoClauses: z.array(isoClauseSchema),
    /** The effective list: the obligation's own, or else its module's. */
    offenseKeys: z.array(keySchema),
    /** Whether the duty was checked against a source. */
    sourceChecked: z.boolean(),
    /** Whether the interval was checked against a source. */
    intervalChecked: z.boolean(),
    /** Applicability and caveats, shown to users. */
    note: localizedTextSchema.nullable(),
  })
  .refine((obligation) => (obligation.intervalMonths === null) !== (obligation.fixedDate === null), {
    error: "exactly one of intervalMonths and fixedDate must be set",
  })
  .refine((obligation) => (obligation.subjectType === "asset") === (obligation.assetCategory !== null), {
    error: "assetCategory must be set exactly when subjectType=asset",
  })
  .refine((obligation) => obligation.filingLeadMonths === null || obligation.recurrenceAnchor === "document_expiry", {
    error: "filingLeadMonths requires recurrenceAnchor=document_expiry",
  })
  .refine((obligation) => obligation.anchorDay === null || obligation.recurrenceAnchor === "due_date", {
    error: "anchorDay requires recurrenceAnchor=due_date",
  });
export type Obligation = z.infer<typeof obligationSchema>;

export const moduleManifestSchema = z.strictObject({
  key: keySchema,
  name: localizedTextSchema,
  description: localizedTextSchema,
  /** A MaterialIcons glyph name. */
  icon: nameSchema,
  /** A key of `SECTORS`; null for a module that serves every sector. */
  sector: keySchema.nullable(),
  isCore: z.boolean(),
  tools: z.array(moduleToolSchema),
  /** The default for the module's obligations. */
  offenseKeys: z.array(keySchema),
  assetCategories: z.array(assetCategorySchema),
  obligations: z.array(obligationSchema),
});
export type ModuleManifest = z.infer<typeof moduleManifestSchema>;

export const offenseFamilySchema = z.strictObject({
  key: keySchema,
  /** The article of Decree 231/2001, such as `25-septies`. */
  article: nameSchema,
  legalReference: shortTextSchema,
  name: localizedTextSchema,
  note: localizedTextSchema.nullable(),
});
export type OffenseFamily = z.infer<typeof offenseFamilySchema>;

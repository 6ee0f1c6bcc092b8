import {
  adoptObligationSchema,
  getDefaultFirstDueDate,
  idSchema,
  isCertificateObligation,
  listAdoptionDateTypes,
  MAX_ADOPTION_SUBJECTS,
  nameSchema,
  type AdoptionDateType,
  type CalendarDate,
  type Obligation,
} from "@ottempera/domain";
import { z } from "zod";

import { withMessage } from "../../locales/validation";
import type { AdoptionFields } from "../../services/obligations/commands";
import type { ObligationDetail } from "../../services/obligations/detail";
import { filterConcernedSites } from "../../services/obligations/state";
import type { Profile } from "../../stores/accountStore";

export interface AdoptionFormValues {
  ownerId: string;
  assigneeId: string;
  /** The index as text, because the options of a select are text. */
  variantIndex?: string;
  dateType: AdoptionDateType;
  /** Null until a date is chosen. */
  date: CalendarDate | null;
  /** Site ids, unit names, or a text with one name on each line. Null after the selection is cleared. */
  subjects: string[] | string | null;
}

function parseNames(text: string): string[] {
  return text
    .split("\n")
    .map((line) => line.trim())
    .filter(Boolean);
}

function createSubjectsSchema({
  subjectType,
}: Obligation): z.ZodType<AdoptionFields["subjects"], AdoptionFormValues["subjects"]> {
  const namesSchema = z
    .array(z.string())
    .min(1)
    .max(MAX_ADOPTION_SUBJECTS)
    .refine(
      (names) => names.every((name) => nameSchema.safeParse(name).success),
      withMessage("modules.adoption.nameTooLong"),
    )
    .transform((names) => names.map((subjectName) => ({ subjectName })));
  switch (subjectType) {
    case "organization":
      return z.array(z.string()).transform(() => [{}]);
    case "site":
    case "asset":
      return z
        .array(idSchema)
        .min(1)
        .max(MAX_ADOPTION_SUBJECTS)
        .transform((siteIds) => siteIds.map((siteId) => ({ siteId })));
    case "unit":
      return namesSchema;
    case "person":
    case "contractor":
      return z.string().transform(parseNames).pipe(namesSchema);
  }
}

export function createAdoptionFormSchema(
  obligation: Obligation,
  today: CalendarDate,
): z.ZodType<AdoptionFields, AdoptionFormValues> {
  return adoptObligationSchema
    .pick({ ownerId: true, assigneeId: true, dateType: true })
    .extend({
      variantIndex: obligation.intervalVariants.length > 0 ? z.string().transform(Number) : z.undefined().optional(),
      date: z.string().nullable().pipe(adoptObligationSchema.shape.date),
      subjects: createSubjectsSchema(obligation),
    })
    .refine(
      ({ dateType, date }) => dateType !== "last_completion" || date <= today,
      withMessage("errors.last_completion_in_future", "date"),
    );
}

function getDefaultSubjects({
  obligation,
  availableSites,
  availableUnitNames,
}: ObligationDetail): AdoptionFormValues["subjects"] {
  switch (obligation.subjectType) {
    case "organization":
      return [];
    case "site":
    case "asset":
      return filterConcernedSites(obligation, availableSites).map(({ siteId }) => siteId);
    case "unit":
      return availableUnitNames.length === 1 ? availableUnitNames : [];
    case "person":
    case "contractor":
      return "";
  }
}

/** Only a first due date has a default: a past completion or an expiry is a fact that the user must enter. */
export function getDefaultDate(
  obligation: Obligation,
  dateType: AdoptionDateType,
  today: CalendarDate,
): CalendarDate | null {
  return dateType === "first_due" ? getDefaultFirstDueDate(obligation, today) : null;
}

export function getDefaultValues(detail: ObligationDetail, { member, today }: Profile): AdoptionFormValues {
  const { obligation, process } = detail;
  const [firstDueType, historyType = firstDueType] = listAdoptionDateTypes(obligation);
  const dateType = isCertificateObligation(obligation) ? historyType : firstDueType;
  return {
    ownerId: process?.ownerId ?? member.id,
    assigneeId: member.id,
    dateType,
    date: getDefaultDate(obligation, dateType, today),
    subjects: getDefaultSubjects(detail),
  };
}

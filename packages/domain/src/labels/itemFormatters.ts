// Formatters for the objects inside a record's arrays.
import { formatMemberId, type FormatContext } from "./valueFormatters";
import { VALUE_LABELS } from "./values";
import { STANDARDS } from "../modules/standards";
import type { ChecklistItem, IsoClause, ProcessStep, ProcessTemplate } from "../schemas";

/** An item whose `state` can change while its `name` stays. */
export interface ItemText {
  name: string;
  state: string;
}

const TEXTS = {
  en: {
    unchecked: "Not checked",
    mandatory: "mandatory",
    requiresEvidence: "evidence required",
    dueInDays: "days to the due date",
    intervalMonths: "interval in months",
  },
  it: {
    unchecked: "Da verificare",
    mandatory: "voce obbligatoria",
    requiresEvidence: "evidenza obbligatoria",
    dueInDays: "giorni alla scadenza",
    intervalMonths: "intervallo in mesi",
  },
};

function buildItemText(name: string, stateParts: (string | false | null | undefined)[]): ItemText {
  return { name, state: stateParts.filter(Boolean).join(", ") };
}

export function formatChecklistItem(
  { text, outcome, mandatory }: Pick<ChecklistItem, "text" | "outcome"> & { mandatory?: boolean },
  { language }: FormatContext,
): ItemText {
  return buildItemText(text, [
    outcome ? VALUE_LABELS[language].status[outcome] : TEXTS[language].unchecked,
    mandatory && TEXTS[language].mandatory,
  ]);
}

export function formatStep({ title, approverRole, approverId }: ProcessStep, context: FormatContext): ItemText {
  return buildItemText(title, [
    approverRole && VALUE_LABELS[context.language].role[approverRole],
    approverId && formatMemberId(approverId, context),
  ]);
}

export function formatTemplateActivity(
  activity: ProcessTemplate["activities"][number],
  { language }: FormatContext,
): ItemText {
  const texts = TEXTS[language];
  return buildItemText(activity.title, [
    `${texts.dueInDays}: ${activity.dueInDays}`,
    activity.intervalMonths
      ? `${texts.intervalMonths}: ${activity.intervalMonths}`
      : VALUE_LABELS[language].recurrence[activity.recurrence],
    activity.requiresEvidence && texts.requiresEvidence,
    ...activity.checklistItems.map(({ text, mandatory }) => (mandatory ? `“${text}” ${texts.mandatory}` : `“${text}”`)),
  ]);
}

export function formatIsoClause({ standard, clause }: IsoClause): string {
  return `${STANDARDS.find(({ key }) => key === standard)?.name ?? standard} § ${clause}`;
}

// The cells of the inspection register: date, asset, check, result, performer and non-conformities.
import {
  getAssetCategoryName,
  VALUE_LABELS,
  type Activity,
  type ChecklistItem,
  type Language,
  type NonConformity,
  type Survey,
  type Timestamp,
} from "@ottempera/domain";
import { formatInTimeZone } from "date-fns-tz";

import type { RegisterEntry } from "./registerEntries";
import { REGISTER_TEXT } from "./registerText";
import type { ReadContext } from "../../core/context";
import { getLinkedRecord, listRecords } from "../../core/recordQueries";

export const REGISTER_DATE_FORMAT = "dd/MM/yyyy";

type RegisterContext = ReadContext & { language: Language };

function joinLines(lines: (string | null | false)[]): string {
  return lines.filter(Boolean).join("\n");
}

function formatDay({ organization }: RegisterContext, timestamp: Timestamp): string {
  return formatInTimeZone(timestamp, organization.timeZone, REGISTER_DATE_FORMAT);
}

/** The date comes from the device's clock, so a later date of receipt is shown too. */
function formatDates(context: RegisterContext, performedAt: Timestamp, receivedAt: Timestamp): string {
  const performedDay = formatDay(context, performedAt);
  const receivedDay = formatDay(context, receivedAt);
  return joinLines([
    performedDay,
    receivedDay !== performedDay && `${REGISTER_TEXT[context.language].received} ${receivedDay}`,
  ]);
}

function formatAsset(context: RegisterContext, assetId: string): string {
  const { code, category, position } = getLinkedRecord(context, "assets", assetId);
  return joinLines([`${code} · ${getAssetCategoryName(category, context.language)}`, position]);
}

function listFailedChecks({ language }: RegisterContext, items: Pick<ChecklistItem, "text" | "outcome">[]): string[] {
  return items
    .filter(({ outcome }) => outcome === "failed")
    .map(({ text }) => `${VALUE_LABELS[language].status.failed}: ${text}`);
}

function formatNonConformities(context: RegisterContext, nonConformities: NonConformity[]): string {
  const { language } = context;
  const lines = nonConformities.flatMap(({ reference, severity, status, closedAt, description, correctiveAction }) => [
    `${reference} · ${VALUE_LABELS[language].severity[severity]} · ${VALUE_LABELS[language].status[status]}` +
      (closedAt ? ` ${formatDay(context, closedAt)}` : ""),
    description,
    correctiveAction && `${REGISTER_TEXT[language].correctiveAction}: ${correctiveAction}`,
  ]);
  return joinLines(lines) || "—";
}

function buildSurveyRow(context: RegisterContext, survey: Survey): string[] {
  const labels = VALUE_LABELS[context.language];
  // A fault opens no second non-conformity while one is open for the asset, so that one is listed.
  const nonConformities = listRecords(context, "nonConformities", { assetId: survey.assetId }).filter(
    ({ surveyId, openedAt, closedAt }) =>
      surveyId === survey.id || (openedAt < survey.takenAt && (closedAt === null || closedAt > survey.takenAt)),
  );
  return [
    formatDates(context, survey.takenAt, survey.createdAt),
    formatAsset(context, survey.assetId),
    survey.activityId ? getLinkedRecord(context, "activities", survey.activityId).title : labels.entityType.survey,
    joinLines([
      labels.status[survey.result ?? survey.condition],
      ...listFailedChecks(context, survey.checklistOutcomes),
      survey.notes,
    ]),
    getLinkedRecord(context, "members", survey.surveyorId).displayName,
    formatNonConformities(context, nonConformities),
  ];
}

function buildActivityRow(context: RegisterContext, activity: Activity): string[] {
  const { id, completedAt, receivedAt, completedBy } = activity;
  if (!completedAt || !receivedAt || !completedBy) {
    throw new Error(`activityId=${id} is in the register without being completed`);
  }
  const { status } = VALUE_LABELS[context.language];
  return [
    formatDates(context, completedAt, receivedAt),
    activity.assetId ? formatAsset(context, activity.assetId) : "—",
    joinLines([activity.title, activity.subjectName]),
    joinLines([status.done, activity.isLate && status.late, ...listFailedChecks(context, activity.checklistItems)]),
    getLinkedRecord(context, "members", completedBy).displayName,
    formatNonConformities(context, listRecords(context, "nonConformities", { activityId: id, surveyId: null })),
  ];
}

export function buildRegisterRow(context: RegisterContext, { collection, id }: RegisterEntry): string[] {
  return collection === "surveys"
    ? buildSurveyRow(context, getLinkedRecord(context, collection, id))
    : buildActivityRow(context, getLinkedRecord(context, collection, id));
}

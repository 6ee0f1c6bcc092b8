// The non-conformities that the server opens from field work. Their text is in the organization's language.
import {
  buildNewNonConformity,
  findSurveySeverity,
  MAX_TEXT_LENGTH,
  type Activity,
  type Asset,
  type Language,
  type Survey,
} from "@ottempera/domain";

import { insertNonConformity } from "./opening";
import type { WriteContext } from "../../core/context";
import { generateRecordId } from "../../core/recordId";
import { getLinkedRecord, listRecords } from "../../core/recordQueries";
import { updateRecord } from "../../core/recordWrites";

const FINDING_NAMES = {
  not_found: { en: "Asset not found", it: "Bene non trovato" },
  out_of_service: { en: "Asset out of service", it: "Bene fuori servizio" },
  failed: { en: "Failed check", it: "Controllo non superato" },
  poor: { en: "Asset in poor condition", it: "Bene in condizioni scadenti" },
};

function getMainFinding({ result, condition }: Survey): keyof typeof FINDING_NAMES {
  if (result === "not_found") {
    return result;
  }
  if (condition === "out_of_service") {
    return condition;
  }
  return result === "failed" ? result : "poor";
}

function describeSurvey(survey: Survey, asset: Asset, language: Language): string {
  const failedChecks = survey.checklistOutcomes.filter(({ outcome }) => outcome === "failed");
  const lines = [
    `${FINDING_NAMES[getMainFinding(survey)][language]}: ${asset.code}`,
    ...failedChecks.map(({ text }) => `${FINDING_NAMES.failed[language]}: ${text}`),
    survey.notes,
  ];
  return lines.join("\n").slice(0, MAX_TEXT_LENGTH).trim();
}

/** Opens one for a survey that found a fault, unless one is open for the asset. */
export function openSurveyNonConformity(context: WriteContext, survey: Survey): void {
  const severity = findSurveySeverity(survey);
  if (!severity) {
    return;
  }
  const [openNonConformity] = listRecords(context, "nonConformities", { assetId: survey.assetId, status: "open" });
  if (openNonConformity) {
    // Otherwise a minor open finding would keep a severe one from the supervisory body.
    if (severity === "high") {
      updateRecord(context, "nonConformities", openNonConformity, { severity }, { raisesVersion: false });
    }
    return;
  }
  const asset = getLinkedRecord(context, "assets", survey.assetId);
  const activity = survey.activityId === null ? null : getLinkedRecord(context, "activities", survey.activityId);
  const description = describeSurvey(survey, asset, context.organization.language);
  const request = { id: generateRecordId(), surveyId: survey.id, description, severity, openedAt: survey.takenAt };
  insertNonConformity(context, buildNewNonConformity(context, request, { activity, asset }));
}

/** Opens one for each failed checklist item of the completed `activity`. */
export function openChecklistNonConformities(context: WriteContext, activity: Activity): void {
  for (const item of activity.checklistItems.filter(({ outcome }) => outcome === "failed")) {
    const asset = activity.assetId === null ? null : getLinkedRecord(context, "assets", activity.assetId);
    const description = `${FINDING_NAMES.failed[context.organization.language]}: ${item.text}`;
    const request = { id: generateRecordId(), description, openedAt: activity.completedAt ?? undefined };
    insertNonConformity(context, buildNewNonConformity(context, request, { activity, asset }));
  }
}

import type { Obligation } from "../../modules";
import {
  type Activity,
  type AdoptObligationRequest,
  type Certificate,
  type CreateProcessRequest,
  type Organization,
  type Process,
} from "../../schemas";
import { buildNewActivity, buildUncheckedItem, getRecurrenceFields } from "../activities";
import { getCalendarDate } from "../calendar";
import type { NewRecord } from "../records";
import { isCertificateObligation } from "./certificates";
import {
  assertValidAdoptionDate,
  calculateFirstDueDate,
  calculateFirstSchedule,
  getAdoptedIntervalMonths,
  type AdoptionTiming,
} from "./schedule";
import { assertValidSubject, listUncoveredSubjects, type SubjectReference } from "./subjects";

/** An obligation is adopted while it covers at least one subject. */
export interface AdoptionState {
  obligation: Obligation;
  /** The unarchived process that has the obligation's key. */
  process: Process | null;
  /** The subjects that have an unfinished occurrence in `process`. */
  coveredSubjects: SubjectReference[];
}

interface AdoptionPlan {
  /** The process to create when the obligation has none. Its `siteIds` include those of an existing process. */
  processRequest: CreateProcessRequest;
  newActivities: NewRecord<Activity>[];
}

/** Returns the certificate that the subjects hold at adoption. */
function findDeclaredCertificate(obligation: Obligation, timing: AdoptionTiming): Certificate | null {
  if (!isCertificateObligation(obligation) || timing.dateType === "first_due") {
    return null;
  }
  const expiryDate = timing.dateType === "document_expiry" ? timing.date : calculateFirstDueDate(obligation, timing);
  return { completion: null, expiryDate };
}

/** Validates `request` and returns the records that it adds. */
export function planAdoption(
  { organization, now }: { organization: Organization; now: Date },
  { obligation, process, coveredSubjects }: AdoptionState,
  request: AdoptObligationRequest,
  generateId: () => string,
): AdoptionPlan {
  const { language, timeZone } = organization;
  assertValidAdoptionDate(obligation, request, getCalendarDate(now, timeZone));
  request.subjects.forEach((subject) => assertValidSubject(obligation, subject));

  const schedule = calculateFirstSchedule(obligation, request);
  const previousCertificate = findDeclaredCertificate(obligation, request);
  const sharedFields = {
    ...getRecurrenceFields(getAdoptedIntervalMonths(obligation, request.variantIndex)),
    processId: process?.id ?? request.id,
    title: obligation.title[language],
    assigneeId: request.assigneeId,
    dueDate: schedule.dueDate,
    recurrenceAnchor: obligation.recurrenceAnchor,
    filingLeadMonths: obligation.filingLeadMonths,
    assetCategory: obligation.assetCategory,
    // The evidence of an inspection round is its results.
    requiresEvidence: obligation.assetCategory === null,
    checklistItems: obligation.checklist.map((text, index) =>
      buildUncheckedItem(request.checklistItemIds?.[index] ?? generateId(), { text: text[language], mandatory: true }),
    ),
  };
  const newSubjects = listUncoveredSubjects(obligation, request.subjects, coveredSubjects);
  return {
    processRequest: {
      id: sharedFields.processId,
      moduleKey: obligation.moduleKey,
      type: "legal_obligation",
      title: sharedFields.title,
      description: obligation.note?.[language],
      ownerId: request.ownerId,
      legalReference: obligation.legalReference,
      isoClauses: obligation.isoClauses,
      offenseKeys: obligation.offenseKeys,
      siteIds: [...new Set([...(process?.siteIds ?? []), ...newSubjects.flatMap(({ siteId }) => siteId ?? [])])],
    },
    newActivities: newSubjects.map((subject) => ({
      ...buildNewActivity({ ...sharedFields, ...subject }),
      ...schedule,
      previousCertificate,
    })),
  };
}

import {
  addCalendarDays,
  buildUncheckedItem,
  findVersionInForce,
  getCalendarDate,
  hasPermission,
  isActivityFinished,
  UNSCHEDULED_REVIEW_KEY,
  type Member,
  type Process,
} from "@ottempera/domain";

import type { AuditedContext } from "../../core/context";
import { generateRecordId } from "../../core/recordId";
import { listRecords } from "../../core/recordQueries";
import { createActivity } from "../activities/editing";
import { createProcess } from "../processes/creation";

/** The decree sets no term. An officer can move the date, which the supervisory feed reports. */
const REVIEW_TERM_DAYS = 30;

const TEXT_BY_LANGUAGE = {
  en: {
    title: "Review of the 231 model after a violation or reorganisation",
    description: "A review opens when a violation of the model is recorded or the unit tree changes.",
    checklist: ["Violations and organisational changes examined", "Decision on amending the model recorded"],
  },
  it: {
    title: "Riesame del Modello 231 dopo violazioni o modifiche organizzative",
    description: "Il riesame si apre quando è registrata una violazione del Modello o cambia l'organigramma.",
    checklist: [
      "Violazioni e modifiche organizzative esaminate",
      "Decisione sull'aggiornamento del Modello verbalizzata",
    ],
  },
};

/** Prefers the process's owner, then an officer who can sign in, then an admin. */
function selectReviewer(context: AuditedContext, process: Process | undefined): Member {
  const candidates = listRecords(context, "members").filter(
    ({ active, role }) => active && hasPermission(role, "controls.write"),
  );
  const reviewer =
    candidates.find(({ id }) => id === process?.ownerId) ??
    candidates.find(({ role, hasPassword }) => role === "officer" && hasPassword) ??
    candidates.find(({ hasPassword }) => hasPassword);
  if (!reviewer) {
    throw new Error(`orgId=${context.organization.id} has no active admin with a password`);
  }
  return reviewer;
}

function createReviewProcess(context: AuditedContext, owner: Member): Process {
  const { title, description } = TEXT_BY_LANGUAGE[context.organization.language];
  const legalReference = "D.Lgs. 231/2001 art. 7 c. 4 lett. a";
  return createProcess(
    context,
    {
      id: generateRecordId(),
      type: "legal_obligation",
      riskLevel: "high",
      title,
      description,
      legalReference,
      ownerId: owner.id,
    },
    UNSCHEDULED_REVIEW_KEY,
  );
}

/**
 * Art. 7(4)(a): once a version of the model is in force, a violation or a change to the unit tree opens one review
 * activity, unless one is open. The system is its actor, whoever caused it.
 */
export function openModelReview(callerContext: AuditedContext): void {
  const context = { ...callerContext, member: null };
  const today = getCalendarDate(context.now, context.organization.timeZone);
  if (!findVersionInForce(listRecords(context, "modelVersions"), today)) {
    return;
  }
  const [process] = listRecords(context, "processes", { obligationKey: UNSCHEDULED_REVIEW_KEY });
  if (process && !listRecords(context, "activities", { processId: process.id }).every(isActivityFinished)) {
    return;
  }
  const reviewer = selectReviewer(context, process);
  const { title, checklist } = TEXT_BY_LANGUAGE[context.organization.language];
  createActivity(context, {
    id: generateRecordId(),
    processId: (process ?? createReviewProcess(context, reviewer)).id,
    title,
    assigneeId: reviewer.id,
    dueDate: addCalendarDays(today, REVIEW_TERM_DAYS),
    requiresEvidence: true,
    checklistItems: checklist.map((text) => buildUncheckedItem(generateRecordId(), { text, mandatory: true })),
  });
}

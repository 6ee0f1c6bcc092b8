// The company's daily work: most activities are completed shortly before they are due, and some late or not yet.
import { hash } from "node:crypto";

import {
  addCalendarDays,
  addCalendarMonths,
  getIntervalMonths,
  requiresExpiryDate,
  UNFINISHED_ACTIVITY_STATUSES,
  type Activity,
  type CalendarDate,
  type Site,
} from "@ottempera/domain";

import { attachSampleFile } from "./attachments";
import type { Demo } from "./demo";
import { recordRoundResults } from "./rounds";
import { getLinkedRecord, listRecords } from "../../apps/server/src/core/recordQueries";
import { completeActivity } from "../../apps/server/src/services/activities/completion";
import { updateActivity } from "../../apps/server/src/services/activities/editing";

/** Days from the due date to completion. Each activity takes one by a hash, so the history of a date is repeatable. */
const COMPLETION_OFFSETS = [-3, -2, -2, -1, -1, -1, -1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 2, 6];

function getCompletionDate({ title, dueDate, subjectName, siteId }: Activity, sites: Site[]): CalendarDate {
  const siteName = sites.find(({ id }) => id === siteId)?.name;
  const digest = hash("sha256", [title, dueDate, subjectName, siteName].join(), "buffer");
  return addCalendarDays(dueDate, COMPLETION_OFFSETS[digest.readUInt16BE() % COMPLETION_OFFSETS.length] ?? 0);
}

async function performActivity(demo: Demo, activity: Activity): Promise<void> {
  const assignee = await demo.runAs(demo.members.admin, (context) =>
    getLinkedRecord(context, "members", activity.assigneeId),
  );
  if (!assignee.active) {
    return;
  }
  const isRound = activity.assetCategory !== null;
  if (isRound) {
    await demo.runAs(assignee, (context) => recordRoundResults(context, activity));
  }
  if (activity.requiresEvidence) {
    await attachSampleFile(
      demo,
      assignee,
      { ownerType: "activity", ownerId: activity.id },
      `verbale-${activity.dueDate}.pdf`,
    );
  }
  await demo.runAs(assignee, (context) => {
    const checklistItems = activity.checklistItems.map((item) => ({ ...item, checked: !isRound }));
    const { version } = updateActivity(context, activity.id, { version: activity.version, checklistItems });
    const validityMonths = (getIntervalMonths(activity) ?? 0) + (activity.filingLeadMonths ?? 0);
    const expiryDate = requiresExpiryDate(activity) ? addCalendarMonths(activity.dueDate, validityMonths) : undefined;
    completeActivity(context, activity.id, { version, expiryDate });
  });
}

export async function performDailyWork(demo: Demo, date: CalendarDate): Promise<void> {
  const activities = await demo.runAs(demo.members.admin, (context) => {
    const sites = listRecords(context, "sites");
    return UNFINISHED_ACTIVITY_STATUSES.flatMap((status) => listRecords(context, "activities", { status })).filter(
      (activity) => getCompletionDate(activity, sites) === date,
    );
  });
  for (const activity of activities) {
    await performActivity(demo, activity);
  }
}

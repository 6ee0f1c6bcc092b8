import { getCalendarDate, isCancelledWithProcess, PROCESS_ARCHIVED_REASON, type Process } from "@ottempera/domain";

import { getWritableProcess } from "./editing";
import type { WriteContext } from "../../core/context";
import { listRecords } from "../../core/recordQueries";
import { archiveRecord } from "../../core/recordWrites";
import { cancelOccurrence } from "../activities/cancellation";
import { recordWithdrawal } from "../approvals/withdrawal";

/** Also withdraws the pending request and cancels the future activities. */
export function archiveProcess(context: WriteContext, processId: string, version: number): Process {
  const process = getWritableProcess(context, processId, version);
  const { timeZone, language } = context.organization;
  const today = getCalendarDate(context.now, timeZone);
  for (const request of listRecords(context, "approvalRequests", { processId, status: "pending" })) {
    recordWithdrawal(context, request, PROCESS_ARCHIVED_REASON[language]);
  }
  for (const activity of listRecords(context, "activities", { processId })) {
    if (isCancelledWithProcess(activity, today)) {
      cancelOccurrence(context, activity, { reason: PROCESS_ARCHIVED_REASON[language], endSeries: true });
    }
  }
  return archiveRecord(context, "processes", process, { status: "archived" });
}

import { planAdoption, type AdoptObligationRequest, type Process } from "@ottempera/domain";

import { getObligationState } from "./state";
import type { WriteContext } from "../../core/context";
import { generateRecordId } from "../../core/recordId";
import { getRecord } from "../../core/recordQueries";
import { archiveRecord, insertRecord, updateRecord } from "../../core/recordWrites";
import { assertAssignable, resolveSiteId } from "../activities/references";
import { createProcess } from "../processes/creation";

/** Creates the obligation's process unless it has one, and an activity for each subject that it does not yet cover. */
export function adoptObligation(
  context: WriteContext,
  obligationKey: string,
  request: AdoptObligationRequest,
): Process {
  const state = getObligationState(context, obligationKey);
  [request.ownerId, request.assigneeId].forEach((memberId) => getRecord(context, "members", memberId));
  const { processRequest, newActivities } = planAdoption(context, state, request, generateRecordId);
  newActivities.forEach((activity) => assertAssignable(context, activity.assigneeId, resolveSiteId(context, activity)));

  if (state.exclusion) {
    archiveRecord(context, "obligationExclusions", state.exclusion);
  }
  const process = state.process
    ? updateRecord(context, "processes", state.process, { siteIds: processRequest.siteIds }, { raisesVersion: false })
    : createProcess(context, processRequest, obligationKey);
  newActivities.forEach((activity) => insertRecord(context, "activities", activity));
  return process;
}

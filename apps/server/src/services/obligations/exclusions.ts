import {
  assertCurrentVersion,
  assertObligationUndecided,
  getObligation,
  type CreateObligationExclusionRequest,
  type ObligationExclusion,
} from "@ottempera/domain";

import { getObligationState } from "./state";
import type { WriteContext } from "../../core/context";
import { getUnarchivedRecord } from "../../core/recordQueries";
import { archiveRecord, insertRecord } from "../../core/recordWrites";
import { assertModuleEnabled } from "../modules";

export function createObligationExclusion(
  context: WriteContext,
  request: CreateObligationExclusionRequest,
): ObligationExclusion {
  assertObligationUndecided(getObligationState(context, request.obligationKey));
  return insertRecord(context, "obligationExclusions", request);
}

export function archiveObligationExclusion(
  context: WriteContext,
  exclusionId: string,
  version: number,
): ObligationExclusion {
  const exclusion = getUnarchivedRecord(context, "obligationExclusions", exclusionId);
  assertModuleEnabled(context, getObligation(exclusion.obligationKey).moduleKey);
  assertCurrentVersion(exclusion, version);
  return archiveRecord(context, "obligationExclusions", exclusion);
}

import type { PatchProcessRequest, Process } from "@ottempera/domain";

import { archiveProcess } from "./archiving";
import { updateProcess } from "./editing";
import type { WriteContext } from "../../core/context";

export function patchProcess(
  context: WriteContext,
  processId: string,
  { status, ...request }: PatchProcessRequest,
): Process {
  if (status !== "archived") {
    return updateProcess(context, processId, { ...request, status });
  }
  return archiveProcess(context, processId, updateProcess(context, processId, request).version);
}

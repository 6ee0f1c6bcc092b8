import type { ApprovalRequest } from "@ottempera/domain";

import type { WriteContext } from "../../apps/server/src/core/context";
import { listRecords } from "../../apps/server/src/core/recordQueries";

export function getPendingRequest(context: WriteContext, title: string): ApprovalRequest {
  const [request] = listRecords(context, "processes", { title }).flatMap(({ id }) =>
    listRecords(context, "approvalRequests", { processId: id, status: "pending" }),
  );
  if (!request) {
    throw new Error(`The process with title=${title} has no pending request`);
  }
  return request;
}

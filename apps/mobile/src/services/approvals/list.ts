import { and, eq } from "drizzle-orm";

import { approvalRequests } from "../../database/schema";
import type { QueryContext } from "../context";

export function countInboxRequests({ database, member }: QueryContext): Promise<number> {
  return database.$count(
    approvalRequests,
    and(eq(approvalRequests.status, "pending"), eq(approvalRequests.approverId, member.id)),
  );
}

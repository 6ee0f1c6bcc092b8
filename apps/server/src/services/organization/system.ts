// Access to organizations for jobs and commands, which act as the system and not as a member.
import type { Organization } from "@ottempera/domain";

import type { AuditedContext, Dependencies } from "../../core/context";
import type { Database } from "../../core/database";
import { getRecordColumns } from "../../core/recordTables";
import { runTransaction, type Synchronous } from "../../core/transaction";
import { organizations } from "../../models";

export function listOrganizations(database: Database): Organization[] {
  return database.select(getRecordColumns(organizations)).from(organizations).all();
}

export function runSystemWrite<Result>(
  dependencies: Pick<Dependencies, "database" | "clock">,
  organization: Organization,
  executeWrite: (context: AuditedContext) => Result & Synchronous<Result>,
): Promise<Result> {
  return runTransaction<Result>(dependencies, (transaction) =>
    executeWrite({ ...transaction, organization, member: null }),
  );
}

import type { ModuleManifest } from "@ottempera/domain";
import { and, eq, isNull } from "drizzle-orm";

import { processes } from "../../database/schema";
import { listActivities, type ActivitySummary } from "../activities/list";
import { getCompliance, type Compliance } from "../compliance";
import type { QueryContext } from "../context";
import { NEXT_ACTIVITY_RANGE } from "../obligations/detail";
import { listObligationSummaries, type ObligationSummary } from "../obligations/state";

export interface ModuleHome {
  compliance: Compliance;
  nextActivities: ActivitySummary[];
  processCount: number;
  obligations: ObligationSummary[];
}

export async function getModuleHome(context: QueryContext, manifest: ModuleManifest): Promise<ModuleHome> {
  const moduleKey = manifest.key;
  return {
    compliance: await getCompliance(context, moduleKey),
    nextActivities: await listActivities(context, { moduleKey }, NEXT_ACTIVITY_RANGE),
    processCount: await context.database.$count(
      processes,
      and(eq(processes.moduleKey, moduleKey), isNull(processes.archivedAt)),
    ),
    obligations: await listObligationSummaries(context, manifest.obligations),
  };
}

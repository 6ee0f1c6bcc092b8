import { isNull } from "drizzle-orm";

import type { QueryContext } from "./context";
import { members, sites, units } from "../database/schema";

interface SetupCounts {
  unitCount: number;
  memberCount: number;
  siteCount: number;
}

export async function getSetupCounts({ database }: QueryContext): Promise<SetupCounts> {
  return {
    unitCount: await database.$count(units, isNull(units.archivedAt)),
    memberCount: await database.$count(members),
    siteCount: await database.$count(sites, isNull(sites.archivedAt)),
  };
}

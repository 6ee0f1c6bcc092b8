import { and, eq, isNull } from "drizzle-orm";

import { nonConformities } from "../../database/schema";
import type { QueryContext } from "../context";

export function countOpenNonConformities({ database }: QueryContext): Promise<number> {
  return database.$count(nonConformities, and(eq(nonConformities.status, "open"), isNull(nonConformities.archivedAt)));
}

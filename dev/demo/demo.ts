import type { CalendarDate, Member, Organization } from "@ottempera/domain";

import type { DemoMemberKey, DemoUnitKey } from "./company";
import type { Dependencies, WriteContext } from "../../apps/server/src/core/context";
import type { Synchronous } from "../../apps/server/src/core/transaction";

export type ServiceCall<Result> = (context: WriteContext) => Result & Synchronous<Result>;

/** The demo company on one day of its simulated history. */
export interface Demo {
  dependencies: Dependencies;
  organization: Organization;
  members: Record<DemoMemberKey, Member>;
  unitIds: Record<DemoUnitKey, string>;
  /** Returns the date `dayCount` days after the real current date; a negative count is in the past. */
  getDate: (dayCount: number) => CalendarDate;
  runAs: <Result>(member: Member, callService: ServiceCall<Result>) => Promise<Result>;
}

export interface DemoStep {
  /** From `HISTORY_DAYS` down to 1. */
  daysAgo: number;
  run: (demo: Demo) => Promise<unknown>;
}

export const HISTORY_DAYS = 380;

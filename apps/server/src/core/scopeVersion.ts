// A scope version changes whenever records can enter or leave a member's scope in bulk. Devices then reset their cache.
import type { AuditDiff, CollectionName } from "@ottempera/domain";

import type { AuditedContext, ReadContext } from "./context";
import { getCounterValue, incrementCounter } from "./counters";
import { hasRestrictedScope } from "./scope";

const MODULE_SWITCH_COUNTER = "module_switches";
const MOVE_COUNTER = "site_and_unit_moves";

export function recordScopeChange(context: AuditedContext, collection: CollectionName, diff: AuditDiff): void {
  if (collection === "orgModules" && diff.enabled) {
    incrementCounter(context, MODULE_SWITCH_COUNTER);
  }
  if ((collection === "sites" && diff.unitId?.from) || (collection === "units" && diff.parentId?.from)) {
    incrementCounter(context, MOVE_COUNTER);
  }
}

export function getScopeVersion(context: ReadContext): string {
  const { member } = context;
  const moveCount = hasRestrictedScope(member) ? getCounterValue(context, MOVE_COUNTER) : 0;
  return [member.id, member.role, member.unitId, getCounterValue(context, MODULE_SWITCH_COUNTER), moveCount].join();
}

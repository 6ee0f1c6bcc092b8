import { sql } from "drizzle-orm";

/**
 * Matches a superset of the audit events for which `listSupervisoryKinds` returns a kind. It is the condition of a
 * partial index, which SQLite uses only for a query that repeats the condition literally, so it has no parameters.
 */
export const isSupervisoryCandidate = sql.raw(`(case entity_type
  when 'activity' then action in ('mark_overdue', 'cancel')
    or (action = 'update' and (instr(diff, '"dueDate":') > 0 or instr(diff, '"recurrence":') > 0 or instr(diff, '"intervalMonths":') > 0))
    or (action = 'complete' and instr(diff, '"isOnTimeByDeviceClockOnly":') > 0)
  when 'approval_request' then action in ('reject', 'refuse_self_approval', 'refuse_over_limit_approval')
  else entity_type in ('non_conformity', 'process', 'member', 'module', 'offense_exclusion') end)`);

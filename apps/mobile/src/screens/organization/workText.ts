import type { TFunction } from "i18next";

import type { WorkCounts } from "../../services/members/reassignment";

/** Such as "3 unfinished activities, 1 process". It is empty when every count is 0. */
export function describeWork(t: TFunction, workCounts: Partial<WorkCounts>): string {
  return Object.entries(workCounts)
    .filter(([, count]) => count > 0)
    .map(([countName, count]) => t(`organization.work.${countName as keyof WorkCounts}`, { count }))
    .join(", ");
}

// A summary of bounded size, for the weekly mail and the evidence report.
import {
  SUPERVISORY_KIND_NAMES,
  supervisoryKindSchema,
  type Language,
  type SupervisoryEvent,
  type SupervisoryKind,
} from "@ottempera/domain";

export const MAX_LISTED_COUNT = 50;

export interface SupervisorySummary {
  eventCount: number;
  countByKind: Partial<Record<SupervisoryKind, number>>;
  /** The newest `MAX_LISTED_COUNT` events, newest first. */
  latestEvents: SupervisoryEvent[];
}

export function createSupervisorySummary(): SupervisorySummary {
  return { eventCount: 0, countByKind: {}, latestEvents: [] };
}

export function addSummaryEvent(summary: SupervisorySummary, event: SupervisoryEvent): void {
  summary.eventCount += 1;
  for (const kind of event.kinds) {
    summary.countByKind[kind] = (summary.countByKind[kind] ?? 0) + 1;
  }
  summary.latestEvents = [...summary.latestEvents, event]
    .sort((first, second) => second.sequence - first.sequence)
    .slice(0, MAX_LISTED_COUNT);
}

/** Returns the name and count of each kind that occurred. */
export function listKindCounts({ countByKind }: SupervisorySummary, language: Language): [string, number][] {
  return supervisoryKindSchema.options
    .map((kind): [string, number] => [SUPERVISORY_KIND_NAMES[kind][language], countByKind[kind] ?? 0])
    .filter(([, count]) => count > 0);
}

export function formatKinds({ kinds }: SupervisoryEvent, language: Language): string {
  return kinds.map((kind) => SUPERVISORY_KIND_NAMES[kind][language]).join(", ");
}

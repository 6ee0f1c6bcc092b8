import { randomUUID } from "node:crypto";

import { addCalendarMonths, type ChecklistItem } from "@ottempera/domain";

import { listRecords } from "../../../apps/server/src/core/recordQueries";
import { createActivity } from "../../../apps/server/src/services/activities/editing";
import { createProcess } from "../../../apps/server/src/services/processes/creation";
import type { Demo, DemoStep } from "../demo";

const PROCESS_TITLE = "Presidi di primo soccorso";

function buildChecklist(...texts: string[]): ChecklistItem[] {
  return texts.map((text, index) => ({ id: randomUUID(), text, mandatory: index < 2, checked: false, outcome: null }));
}

function createFirstAidChecks({ runAs, members, getDate }: Demo): Promise<void> {
  return runAs(members.officer, (context) => {
    const process = createProcess(context, {
      id: randomUUID(),
      moduleKey: "health_safety",
      type: "legal_obligation",
      title: PROCESS_TITLE,
      ownerId: members.officer.id,
    });
    for (const [assignee, dueInDays] of [
      [members.operator, 5],
      [members.secondOperator, 12],
    ] as const) {
      createActivity(context, {
        id: randomUUID(),
        processId: process.id,
        title: "Controllo della cassetta di primo soccorso",
        assigneeId: assignee.id,
        siteId: listRecords(context, "sites", { unitId: assignee.unitId })[0]?.id,
        dueDate: addCalendarMonths(getDate(dueInDays), -12),
        recurrence: "monthly",
        requiresEvidence: true,
        checklistItems: buildChecklist("Contenuto completo", "Nessun prodotto scaduto", "Segnaletica visibile"),
      });
    }
  });
}

/** The due date precedes the creation, so the daily routine never completes it and the demo always has overdue work. */
function createOverdueActivity({ runAs, members, getDate }: Demo): Promise<void> {
  return runAs(members.officer, (context) => {
    for (const process of listRecords(context, "processes", { title: PROCESS_TITLE })) {
      createActivity(context, {
        id: randomUUID(),
        processId: process.id,
        title: "Sostituzione del flacone lavaocchi in verniciatura",
        assigneeId: members.operator.id,
        dueDate: getDate(-8),
        requiresEvidence: true,
        checklistItems: buildChecklist("Flacone sostituito", "Scadenza annotata sull'etichetta"),
      });
    }
  });
}

export const activitySteps: DemoStep[] = [
  { daysAgo: 370, run: createFirstAidChecks },
  { daysAgo: 1, run: createOverdueActivity },
];

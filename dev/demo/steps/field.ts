import { randomUUID } from "node:crypto";

import { isActivityFinished, type Condition } from "@ottempera/domain";

import { getLinkedRecord, listRecords } from "../../../apps/server/src/core/recordQueries";
import { createSurvey } from "../../../apps/server/src/services/surveys/creation";
import { attachSampleFile } from "../attachments";
import type { DemoMemberKey } from "../company";
import { HISTORY_DAYS, type Demo, type DemoStep } from "../demo";
import { recordRoundResults } from "../rounds";
import { createSitesAndAssets } from "../sites";

const STARTED_ROUND_RESULT_COUNT = 15;

interface DemoSurvey {
  daysAgo: number;
  code: string;
  surveyor: DemoMemberKey;
  condition: Condition;
  notes: string;
  /** The sample photo shows an extinguisher, so only their surveys have photos. */
  photoNames?: string[];
}

const SURVEYS: DemoSurvey[] = [
  {
    daysAgo: 300,
    code: "FO-ATT-001",
    surveyor: "operator",
    condition: "good",
    notes: "Tagliando delle 2.000 ore eseguito.",
  },
  {
    daysAgo: 95,
    code: "CE-EST-003",
    surveyor: "secondOperator",
    condition: "good",
    notes: "Riposizionato accanto all'uscita di sicurezza.",
    photoNames: ["posizione.jpg"],
  },
  {
    daysAgo: 40,
    code: "CE-CLI-001",
    surveyor: "secondOperator",
    condition: "fair",
    notes: "Filtri da pulire, nessuna perdita visibile.",
  },
  {
    daysAgo: 35,
    code: "FO-EST-021",
    surveyor: "operator",
    condition: "fair",
    notes: "Vernice scrostata alla base, nessuna corrosione.",
    photoNames: ["base.jpg"],
  },
  {
    daysAgo: 12,
    code: "MG-SCA-002",
    surveyor: "officer",
    condition: "poor",
    notes: "Montante deformato da un urto. Campata scaricata e delimitata.",
  },
  {
    daysAgo: 1,
    code: "FO-EST-021",
    surveyor: "operator",
    condition: "out_of_service",
    notes: "Manometro in zona rossa, sigillo rotto. Da ricaricare.",
    photoNames: ["insieme.jpg", "manometro.jpg"],
  },
];

async function recordSurvey(
  demo: Demo,
  { code, surveyor, condition, notes, photoNames = [] }: DemoSurvey,
): Promise<void> {
  const member = demo.members[surveyor];
  const surveys = await demo.runAs(member, (context) =>
    listRecords(context, "assets", { code }).map((asset) => {
      const { lat, lon } = getLinkedRecord(context, "sites", asset.siteId);
      return createSurvey(context, { id: randomUUID(), assetId: asset.id, condition, notes, lat, lon });
    }),
  );
  for (const survey of surveys) {
    for (const fileName of photoNames) {
      await attachSampleFile(demo, member, { ownerType: "survey", ownerId: survey.id }, fileName);
    }
  }
}

/** Leaves one of the operator's rounds partly done. It is due late enough that the daily routine does not complete it. */
function startExtinguisherRound({ runAs, members, getDate }: Demo): Promise<void> {
  return runAs(members.operator, (context) => {
    const [round] = listRecords(context, "activities", {
      assigneeId: members.operator.id,
      assetCategory: "fire_extinguisher",
    })
      .filter((activity) => !isActivityFinished(activity) && activity.dueDate > getDate(2))
      .sort((first, second) => first.dueDate.localeCompare(second.dueDate));
    if (round) {
      recordRoundResults(context, round, STARTED_ROUND_RESULT_COUNT);
    }
  });
}

export const fieldSteps: DemoStep[] = [
  { daysAgo: HISTORY_DAYS, run: createSitesAndAssets },
  ...SURVEYS.map((survey) => ({ daysAgo: survey.daysAgo, run: (demo: Demo) => recordSurvey(demo, survey) })),
  { daysAgo: 1, run: startExtinguisherRound },
];

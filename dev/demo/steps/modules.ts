import { randomUUID } from "node:crypto";

import {
  getDefaultFirstDueDate,
  getObligation,
  getSubjectField,
  listAdoptionDateTypes,
  type AdoptionSubject,
  type Obligation,
} from "@ottempera/domain";

import type { WriteContext } from "../../../apps/server/src/core/context";
import { listRecords } from "../../../apps/server/src/core/recordQueries";
import { adoptObligation } from "../../../apps/server/src/services/obligations/adoption";
import { createObligationExclusion } from "../../../apps/server/src/services/obligations/exclusions";
import {
  EXCLUSION_REASON_BY_OBLIGATION_KEY,
  INITIAL_ADOPTIONS,
  RECENT_ADOPTIONS,
  type DemoAdoption,
} from "../adoptions";
import type { DemoMemberKey } from "../company";
import type { Demo, DemoStep } from "../demo";

const OWNER_BY_MODULE_KEY: Record<string, DemoMemberKey> = { core: "consultant", facilities: "secondApprover" };

type AssignedSubject = Omit<AdoptionSubject, "id"> & { assigneeId?: string };

/** A round goes to the operator of its site, where there is one. */
function listSubjects(context: WriteContext, obligation: Obligation, adoption: DemoAdoption): AssignedSubject[] {
  if (getSubjectField(obligation) !== "siteId") {
    return adoption.subjectNames?.map((subjectName) => ({ subjectName })) ?? [{}];
  }
  const sites = listRecords(context, "sites").filter(({ name }) => adoption.sitePattern?.test(name) ?? true);
  const category = obligation.assetCategory;
  if (category === null) {
    return sites.map(({ id }) => ({ siteId: id }));
  }
  return sites
    .filter(({ id }) => listRecords(context, "assets", { siteId: id, category }).length > 0)
    .map(({ id, unitId }) => ({
      siteId: id,
      assigneeId: listRecords(context, "members", { unitId, role: "operator" })[0]?.id,
    }));
}

async function adoptObligations({ runAs, members, getDate }: Demo, adoptions: DemoAdoption[]): Promise<void> {
  for (const adoption of adoptions) {
    const { obligationKey, dateType = "first_due", dayOffset, variantIndex } = adoption;
    const obligation = getObligation(obligationKey);
    const ownerId = members[OWNER_BY_MODULE_KEY[obligation.moduleKey] ?? "officer"].id;
    const hasFixedDeadline = listAdoptionDateTypes(obligation).length === 1;
    const date = hasFixedDeadline ? getDefaultFirstDueDate(obligation, getDate(dayOffset)) : getDate(dayOffset);
    await runAs(members.officer, (context) => {
      for (const { assigneeId = ownerId, ...subject } of listSubjects(context, obligation, adoption)) {
        const subjects = [{ ...subject, id: randomUUID() }];
        adoptObligation(context, obligationKey, {
          id: randomUUID(),
          ownerId,
          assigneeId,
          variantIndex,
          dateType,
          date,
          subjects,
        });
      }
    });
  }
}

function excludeObligations({ runAs, members }: Demo): Promise<void> {
  return runAs(members.officer, (context) => {
    for (const [obligationKey, reason] of Object.entries(EXCLUSION_REASON_BY_OBLIGATION_KEY)) {
      createObligationExclusion(context, { id: randomUUID(), obligationKey, reason });
    }
  });
}

export const moduleSteps: DemoStep[] = [
  { daysAgo: 372, run: (demo) => adoptObligations(demo, INITIAL_ADOPTIONS) },
  { daysAgo: 371, run: excludeObligations },
  { daysAgo: 2, run: (demo) => adoptObligations(demo, RECENT_ADOPTIONS) },
];

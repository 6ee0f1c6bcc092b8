import { randomUUID } from "node:crypto";

import type { CreateModelVersionRequest } from "@ottempera/domain";

import { nonConformitySteps } from "./nonConformities";
import { procedureSteps } from "./procedures";
import { acknowledgeModelVersion, createModelVersion } from "../../../apps/server/src/services/model/versions";
import { updateOrganization } from "../../../apps/server/src/services/organization/editing";
import { createOffenseExclusion } from "../../../apps/server/src/services/riskMap";
import { attachSampleFile } from "../attachments";
import type { DemoMemberKey } from "../company";
import type { Demo, DemoStep } from "../demo";

const EXCLUSION_REASON_BY_OFFENSE_KEY = {
  female_genital_mutilation: "La società non svolge attività sanitarie o assistenziali.",
  market_abuse: "La società non è quotata e non emette strumenti finanziari negoziati.",
  sports_fraud_and_gambling: "La società non partecipa a competizioni sportive e non gestisce giochi o scommesse.",
  cultural_heritage: "La società non possiede né tratta beni culturali; nessuna sede è in area vincolata.",
  cultural_property_laundering: "La società non acquista né vende beni culturali.",
  animals: "Nessuna attività aziendale impiega o coinvolge animali.",
};

function recordRiskAssessment({ runAs, members }: Demo): Promise<void> {
  return runAs(members.officer, (context) => {
    for (const [offenseKey, reason] of Object.entries(EXCLUSION_REASON_BY_OFFENSE_KEY)) {
      createOffenseExclusion(context, { id: randomUUID(), offenseKey, reason });
    }
  });
}

function recordWhistleblowingChannel({ runAs, members }: Demo): Promise<unknown> {
  return runAs(members.admin, (context) =>
    updateOrganization(context, {
      version: context.organization.version,
      whistleblowingUrl: "https://segnalazioni.example.com",
    }),
  );
}

function buildAdoptionStep(
  daysAgo: number,
  fields: Pick<CreateModelVersionRequest, "title" | "notes">,
  readerKeys: DemoMemberKey[],
): DemoStep {
  async function adoptVersion(demo: Demo): Promise<void> {
    const { runAs, members, getDate } = demo;
    const resolutionDate = getDate(-daysAgo - 1);
    const { id } = await runAs(members.officer, (context) =>
      createModelVersion(context, { ...fields, id: randomUUID(), resolutionDate }),
    );
    await attachSampleFile(
      demo,
      members.officer,
      { ownerType: "model_version", ownerId: id },
      `modello-231-${resolutionDate}.pdf`,
    );
    for (const readerKey of readerKeys) {
      await runAs(members[readerKey], (context) =>
        acknowledgeModelVersion(context, { id: randomUUID(), modelVersionId: id }),
      );
    }
  }
  return { daysAgo, run: adoptVersion };
}

export const controlSteps: DemoStep[] = [
  buildAdoptionStep(
    360,
    {
      title: "Modello 231, prima edizione",
      notes: "Parte generale, codice etico e parti speciali su sicurezza e rapporti con la PA.",
    },
    ["admin", "officer", "approver", "secondApprover", "operator", "secondOperator", "consultant"],
  ),
  { daysAgo: 358, run: recordRiskAssessment },
  { daysAgo: 357, run: recordWhistleblowingChannel },
  buildAdoptionStep(
    40,
    {
      title: "Modello 231, seconda edizione",
      notes: "Aggiunge la parte speciale sui reati ambientali e rivede il protocollo acquisti.",
    },
    ["admin", "officer", "approver", "secondOperator", "consultant"],
  ),
  ...procedureSteps,
  ...nonConformitySteps,
];

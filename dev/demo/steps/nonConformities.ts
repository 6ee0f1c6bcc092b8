import { randomUUID } from "node:crypto";

import type { CreateNonConformityRequest, DisciplinaryDecision } from "@ottempera/domain";

import { listRecords } from "../../../apps/server/src/core/recordQueries";
import { createNonConformity } from "../../../apps/server/src/services/nonConformities/opening";
import {
  closeNonConformity,
  getNonConformity,
  updateNonConformity,
} from "../../../apps/server/src/services/nonConformities/resolution";
import { attachSampleFile } from "../attachments";
import type { DemoMemberKey } from "../company";
import type { Demo, DemoStep } from "../demo";

interface DemoNonConformity {
  daysAgo: number;
  fields: Pick<CreateNonConformityRequest, "description" | "severity" | "isModelViolation">;
  assigneeKey: DemoMemberKey;
  /** Recorded two days after the opening. */
  correction?: { correctiveAction: string; fileName: string };
  /** Recorded five days after the opening. */
  closing?: DisciplinaryDecision;
}

const NON_CONFORMITIES: DemoNonConformity[] = [
  {
    daysAgo: 150,
    fields: { description: "Uscita di emergenza del magazzino ostruita da bancali", severity: "medium" },
    assigneeKey: "operator",
    correction: {
      correctiveAction: "Bancali rimossi e area di rispetto tracciata a pavimento.",
      fileName: "uscita-libera.jpg",
    },
    closing: {},
  },
  {
    daysAgo: 110,
    fields: {
      description:
        "Ordine a un fornitore emesso prima dell'approvazione\nEmerso dalla verifica trimestrale sugli acquisti.",
      severity: "high",
      isModelViolation: true,
    },
    assigneeKey: "consultant",
    correction: {
      correctiveAction: "Ordine sospeso e sottoposto ad approvazione. Ufficio acquisti richiamato al protocollo.",
      fileName: "verbale-verifica.pdf",
    },
    closing: {
      disciplinaryOutcome: "sanction_applied",
      disciplinaryNote: "Ammonizione scritta, dopo contestazione e audizione dell'interessato.",
    },
  },
  {
    daysAgo: 9,
    fields: {
      description:
        "Riparo della pressa piegatrice escluso durante il turno\nIl microinterruttore di sicurezza era bloccato con nastro adesivo.",
      severity: "high",
      isModelViolation: true,
    },
    assigneeKey: "secondOperator",
    correction: {
      correctiveAction: "Interblocco sostituito con un modello codificato. Addetti del turno formati di nuovo.",
      fileName: "riparo-ripristinato.jpg",
    },
  },
  {
    daysAgo: 3,
    fields: { description: "Fusti di olio esausto senza bacino di contenimento", severity: "medium" },
    assigneeKey: "operator",
  },
];

function buildSteps({ daysAgo, fields, assigneeKey, correction, closing }: DemoNonConformity): DemoStep[] {
  const id = randomUUID();

  function recordOpening({ runAs, members, getDate }: Demo): Promise<unknown> {
    const assignee = members[assigneeKey];
    return runAs(members.officer, (context) =>
      createNonConformity(context, {
        ...fields,
        id,
        assigneeId: assignee.id,
        siteId: listRecords(context, "sites", { unitId: assignee.unitId })[0]?.id,
        dueDate: getDate(14 - daysAgo),
      }),
    );
  }

  async function recordCorrection(demo: Demo, correctiveAction: string, fileName: string): Promise<void> {
    const assignee = demo.members[assigneeKey];
    await demo.runAs(assignee, (context) =>
      updateNonConformity(context, id, { version: getNonConformity(context, id).version, correctiveAction }),
    );
    await attachSampleFile(demo, assignee, { ownerType: "non_conformity", ownerId: id }, fileName);
  }

  function recordClosing({ runAs, members }: Demo): Promise<unknown> {
    return runAs(members.officer, (context) =>
      closeNonConformity(context, id, { ...closing, version: getNonConformity(context, id).version }),
    );
  }

  return [
    { daysAgo, run: recordOpening },
    correction && {
      daysAgo: daysAgo - 2,
      run: (demo: Demo) => recordCorrection(demo, correction.correctiveAction, correction.fileName),
    },
    closing && { daysAgo: daysAgo - 5, run: recordClosing },
  ].filter((step) => step !== undefined);
}

export const nonConformitySteps = NON_CONFORMITIES.flatMap(buildSteps);

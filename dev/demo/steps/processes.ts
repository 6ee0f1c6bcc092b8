// The suppliers and beneficiaries are invented.
import { randomUUID } from "node:crypto";

import type { CreateProcessRequest, ProcessStepInput, Role } from "@ottempera/domain";

import { listRecords } from "../../../apps/server/src/core/recordQueries";
import { approveRequest, rejectRequest } from "../../../apps/server/src/services/approvals/decision";
import { auditRefusedApproval } from "../../../apps/server/src/services/approvals/refusals";
import { submitProcess } from "../../../apps/server/src/services/approvals/submission";
import { createDelegation } from "../../../apps/server/src/services/delegations";
import { createProcess } from "../../../apps/server/src/services/processes/creation";
import { createProcessTemplate } from "../../../apps/server/src/services/processTemplates";
import { getPendingRequest } from "../approvals";
import { attachSampleFile } from "../attachments";
import type { DemoMemberKey } from "../company";
import type { Demo, DemoStep } from "../demo";

const PURCHASE_TEMPLATE = "Acquisto di beni e servizi";
const DONATION_TEMPLATE = "Omaggi e sponsorizzazioni";

const COMPRESSOR = "Sostituzione del compressore di Forlì";
const WASTE_CONTRACT = "Contratto annuale di smaltimento dei solventi";
const SPONSORSHIP = "Sponsorizzazione del torneo cittadino";
const EXTRACTION_SYSTEM = "Impianto di aspirazione del reparto saldatura";

const PURCHASE_FIELDS = {
  offenseKeys: ["corporate_offenses", "tax"],
  protocol:
    "Chi richiede l'acquisto raccoglie tre preventivi e verifica DURC e visura del fornitore. L'amministrazione controlla la copertura di spesa e la direzione autorizza. Il pagamento avviene solo con bonifico.",
  isoClauses: [{ standard: "iso9001", clause: "8.4" }],
};

function buildStep(title: string, approverRole: Role | null): ProcessStepInput {
  return { title, approverRole, approverId: null };
}

/** The default activity is due after 60 days, so the daily routine never meets one whose process is not active. */
function createTemplates({ runAs, members }: Demo): Promise<void> {
  return runAs(members.admin, (context) => {
    createProcessTemplate(context, {
      id: randomUUID(),
      title: PURCHASE_TEMPLATE,
      type: "authorization",
      steps: [
        buildStep("Raccolta dei preventivi", null),
        buildStep("Verifica della copertura di spesa", "admin"),
        buildStep("Autorizzazione della direzione", "approver"),
      ],
      activities: [
        {
          title: "Riscontro tra ordine, consegna e fattura",
          dueInDays: 60,
          recurrence: "none",
          intervalMonths: null,
          requiresEvidence: true,
          checklistItems: [
            { text: "La fattura corrisponde all'ordine", mandatory: true },
            { text: "L'IBAN è intestato al fornitore", mandatory: true },
          ],
        },
      ],
    });
    createProcessTemplate(context, {
      id: randomUUID(),
      title: DONATION_TEMPLATE,
      type: "authorization",
      riskLevel: "high",
      steps: [buildStep("Verifica del beneficiario", null), buildStep("Autorizzazione della direzione", "approver")],
    });
  });
}

function buildSubmission(templateTitle: string, title: string, fields: Partial<CreateProcessRequest>): DemoStep["run"] {
  return async (demo) => {
    const { officer } = demo.members;
    const request = await demo.runAs(officer, (context) => {
      const process = createProcess(context, {
        ...fields,
        id: randomUUID(),
        title,
        type: "authorization",
        ownerId: officer.id,
        unitId: demo.unitIds.administration,
        templateId: listRecords(context, "processTemplates", { title: templateTitle })[0]?.id,
        siteIds: listRecords(context, "sites", { unitId: demo.unitIds.forli }).map((site) => site.id),
      });
      submitProcess(context, process.id, process.version);
      return getPendingRequest(context, title);
    });
    await attachSampleFile(demo, officer, { ownerType: "approval", ownerId: request.id }, "offerta.pdf");
  };
}

function buildDecision(
  memberKey: DemoMemberKey,
  decideRequest: typeof approveRequest,
  title: string,
  comment?: string,
): DemoStep["run"] {
  return ({ runAs, members }) =>
    runAs(members[memberKey], (context) => {
      const { id, version } = getPendingRequest(context, title);
      decideRequest(context, id, { version, comment });
    });
}

function buildDelegation(
  delegatorKey: DemoMemberKey,
  delegateKey: DemoMemberKey,
  startDay: number,
  endDay: number,
): DemoStep["run"] {
  return ({ runAs, members, getDate }) =>
    runAs(members[delegatorKey], (context) =>
      createDelegation(context, {
        id: randomUUID(),
        delegateId: members[delegateKey].id,
        startDate: getDate(startDay),
        endDate: getDate(endDay),
      }),
    );
}

async function attemptSelfApproval({ runAs, members, dependencies, organization }: Demo): Promise<void> {
  const member = members.officer;
  const { id, version } = await runAs(member, (context) => getPendingRequest(context, SPONSORSHIP));
  await runAs(member, (context) => approveRequest(context, id, { version })).catch((error: unknown) =>
    auditRefusedApproval(dependencies, { organization, member }, id, error),
  );
}

function createIncompleteDraft({ runAs, members }: Demo): Promise<unknown> {
  return runAs(members.officer, (context) =>
    createProcess(context, {
      id: randomUUID(),
      title: "Domanda di contributo regionale per l'efficienza energetica",
      type: "administrative",
      ownerId: members.officer.id,
      riskLevel: "high",
      offenseKeys: ["public_funds_fraud"],
    }),
  );
}

export const processSteps: DemoStep[] = [
  { daysAgo: 360, run: createTemplates },
  {
    daysAgo: 210,
    run: buildSubmission(PURCHASE_TEMPLATE, COMPRESSOR, {
      ...PURCHASE_FIELDS,
      description: "Il compressore attuale ha superato le 60.000 ore e i ricambi non sono più disponibili.",
      amountCents: 1_840_000,
      counterparty: "Aria Esempio S.r.l.",
    }),
  },
  { daysAgo: 209, run: buildDecision("admin", approveRequest, COMPRESSOR, "Spesa prevista nel budget.") },
  { daysAgo: 207, run: buildDecision("approver", approveRequest, COMPRESSOR) },
  { daysAgo: 100, run: buildDelegation("approver", "secondApprover", -98, -85) },
  {
    daysAgo: 95,
    run: buildSubmission(PURCHASE_TEMPLATE, WASTE_CONTRACT, {
      ...PURCHASE_FIELDS,
      description: "Ritiro trimestrale dei solventi esausti della verniciatura.",
      amountCents: 720_000,
      counterparty: "Ecologia Esempio S.r.l.",
    }),
  },
  { daysAgo: 94, run: buildDecision("admin", approveRequest, WASTE_CONTRACT) },
  {
    daysAgo: 93,
    run: buildDecision("secondApprover", approveRequest, WASTE_CONTRACT, "Iscrizione all'Albo verificata."),
  },
  {
    daysAgo: 12,
    run: buildSubmission(DONATION_TEMPLATE, SPONSORSHIP, {
      description: "Logo aziendale sulle maglie e a bordo campo per l'intera stagione.",
      amountCents: 450_000,
      counterparty: "Polisportiva Esempio A.S.D.",
      offenseKeys: ["public_corruption"],
      protocol:
        "Ogni sponsorizzazione richiede un contratto scritto e la verifica che il beneficiario non sia legato a pubblici ufficiali in rapporto con la società.",
    }),
  },
  { daysAgo: 11, run: attemptSelfApproval },
  {
    daysAgo: 9,
    run: buildDecision(
      "approver",
      rejectRequest,
      SPONSORSHIP,
      "Manca la dichiarazione sui conflitti di interesse del consiglio direttivo.",
    ),
  },
  { daysAgo: 6, run: createIncompleteDraft },
  {
    daysAgo: 4,
    run: buildSubmission(PURCHASE_TEMPLATE, EXTRACTION_SYSTEM, {
      ...PURCHASE_FIELDS,
      description: "Quattro bracci aspiranti con filtro, previsti dall'ultima valutazione del rischio chimico.",
      amountCents: 3_275_000,
      counterparty: "Impianti Esempio S.p.A.",
    }),
  },
  { daysAgo: 3, run: buildDelegation("secondApprover", "approver", -2, 10) },
  { daysAgo: 2, run: buildDecision("admin", approveRequest, EXTRACTION_SYSTEM, "Copertura confermata.") },
];

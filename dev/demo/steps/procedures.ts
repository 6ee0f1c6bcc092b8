// The company's standing procedures, which cover most of its risk map.
import { randomUUID } from "node:crypto";

import type { Process } from "@ottempera/domain";

import { approveRequest } from "../../../apps/server/src/services/approvals/decision";
import { submitProcess } from "../../../apps/server/src/services/approvals/submission";
import { createProcess } from "../../../apps/server/src/services/processes/creation";
import { getPendingRequest } from "../approvals";
import type { Demo, DemoStep } from "../demo";

const PROCEDURES: Pick<Process, "title" | "riskLevel" | "offenseKeys" | "protocol">[] = [
  {
    title: "Pagamenti e tesoreria",
    riskLevel: "high",
    offenseKeys: ["money_laundering", "non_cash_payments", "organized_crime", "terrorism", "tax"],
    protocol:
      "Chi dispone un bonifico non lo autorizza. Si paga solo su conti intestati alla controparte, mai in contanti.",
  },
  {
    title: "Vendite all'estero e pratiche doganali",
    riskLevel: "medium",
    offenseKeys: ["smuggling", "eu_sanctions", "industry_and_trade", "counterfeiting"],
    protocol:
      "Prima di ogni spedizione si verificano il cliente nelle liste delle sanzioni, l'origine e la marcatura dei prodotti.",
  },
  {
    title: "Selezione e assunzione del personale",
    riskLevel: "medium",
    offenseKeys: ["irregular_employment", "individual_liberty", "public_corruption"],
    protocol:
      "Ogni candidato è valutato da due persone. Il permesso di soggiorno è verificato all'assunzione e a ogni rinnovo.",
  },
  {
    title: "Gestione dei sistemi informativi",
    riskLevel: "low",
    offenseKeys: ["cybercrime", "copyright"],
    protocol: "Gli accessi sono nominativi e riesaminati ogni sei mesi. Si installa solo software con licenza.",
  },
];

function submitProcedures({ runAs, members }: Demo): Promise<void> {
  return runAs(members.consultant, (context) => {
    for (const procedure of PROCEDURES) {
      const { id, version } = createProcess(context, {
        ...procedure,
        id: randomUUID(),
        type: "administrative",
        ownerId: members.consultant.id,
        steps: [{ title: "Approvazione del protocollo", approverRole: "approver", approverId: null }],
      });
      submitProcess(context, id, version);
    }
  });
}

function approveProcedures({ runAs, members }: Demo): Promise<void> {
  return runAs(members.approver, (context) => {
    for (const { title } of PROCEDURES) {
      const { id, version } = getPendingRequest(context, title);
      approveRequest(context, id, { version });
    }
  });
}

export const procedureSteps: DemoStep[] = [
  { daysAgo: 356, run: submitProcedures },
  { daysAgo: 353, run: approveProcedures },
];

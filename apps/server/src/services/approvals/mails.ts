import {
  formatMoney,
  type ApprovalRequest,
  type Delegation,
  type Language,
  type Member,
  type Process,
} from "@ottempera/domain";

import { formatNumericDate } from "../mail/numericDate";
import type { LocalizedMail } from "../mail/queue";

function formatProcessName({ reference, title }: Process): string {
  return `${reference} ${title}`;
}

function formatAmount(cents: number | null, language: Language): string | null {
  return cents === null ? null : formatMoney(cents, { language });
}

/** Returns a `label: value` paragraph for each value that is present. */
function listFactParagraphs(valueByLabel: Record<string, string | null>): string[] {
  return Object.entries(valueByLabel).flatMap(([label, value]) => (value ? `${label}: ${value}` : []));
}

export function buildRequestMail(process: Process, request: ApprovalRequest, requester: Member): LocalizedMail {
  const { stepTitle, amountCents, counterparty } = request;
  return {
    en: {
      subject: `Approval requested: ${formatProcessName(process)}`,
      paragraphs: [
        `${requester.displayName} asks for your decision on the step "${stepTitle}".`,
        ...listFactParagraphs({ Amount: formatAmount(amountCents, "en"), Counterparty: counterparty }),
        "Open Approvals in Ottempera to read the request and decide.",
      ],
    },
    it: {
      subject: `Richiesta di approvazione: ${formatProcessName(process)}`,
      paragraphs: [
        `${requester.displayName} chiede la tua decisione sulla fase "${stepTitle}".`,
        ...listFactParagraphs({ Importo: formatAmount(amountCents, "it"), Controparte: counterparty }),
        "Apri Approvazioni in Ottempera per leggere la richiesta e decidere.",
      ],
    },
  };
}

/** `process` has the status that follows from the approval. */
export function buildApprovalMail(process: Process, request: ApprovalRequest, decider: Member): LocalizedMail {
  const isFinal = process.status === "active";
  return {
    en: {
      subject: `${isFinal ? "Request approved" : "Step approved"}: ${formatProcessName(process)}`,
      paragraphs: [
        `${decider.displayName} approved the step "${request.stepTitle}".`,
        ...listFactParagraphs({ Comment: request.comment }),
        isFinal ? "The process is now active." : "The request has moved to the next step.",
      ],
    },
    it: {
      subject: `${isFinal ? "Richiesta approvata" : "Fase approvata"}: ${formatProcessName(process)}`,
      paragraphs: [
        `${decider.displayName} ha approvato la fase "${request.stepTitle}".`,
        ...listFactParagraphs({ Commento: request.comment }),
        isFinal ? "Il processo è ora attivo." : "La richiesta è passata alla fase successiva.",
      ],
    },
  };
}

export function buildRejectionMail(process: Process, request: ApprovalRequest, decider: Member): LocalizedMail {
  return {
    en: {
      subject: `Request rejected: ${formatProcessName(process)}`,
      paragraphs: [
        `${decider.displayName} rejected the step "${request.stepTitle}".`,
        ...listFactParagraphs({ Comment: request.comment }),
        "The process is a draft again. You can correct it and submit it once more.",
      ],
    },
    it: {
      subject: `Richiesta respinta: ${formatProcessName(process)}`,
      paragraphs: [
        `${decider.displayName} ha respinto la fase "${request.stepTitle}".`,
        ...listFactParagraphs({ Commento: request.comment }),
        "Il processo è tornato in bozza. Puoi correggerlo e inviarlo di nuovo.",
      ],
    },
  };
}

export function buildWithdrawalMail(process: Process): LocalizedMail {
  return {
    en: {
      subject: `Request withdrawn: ${formatProcessName(process)}`,
      paragraphs: ["The request was withdrawn and no longer needs your decision."],
    },
    it: {
      subject: `Richiesta ritirata: ${formatProcessName(process)}`,
      paragraphs: ["La richiesta è stata ritirata e non serve più la tua decisione."],
    },
  };
}

export function buildReassignmentNeededMail(process: Process, { stepTitle }: ApprovalRequest): LocalizedMail {
  return {
    en: {
      subject: `Reassign needed: ${formatProcessName(process)}`,
      paragraphs: [
        `Nobody is eligible to decide the step "${stepTitle}".`,
        "Open Approvals in Ottempera to reassign the request.",
      ],
    },
    it: {
      subject: `Da riassegnare: ${formatProcessName(process)}`,
      paragraphs: [
        `Nessuno ha i requisiti per decidere la fase "${stepTitle}".`,
        "Apri Approvazioni in Ottempera per riassegnare la richiesta.",
      ],
    },
  };
}

export function buildDelegationMail({ startDate, endDate }: Delegation, { displayName }: Member): LocalizedMail {
  return {
    en: {
      subject: `${displayName} named you as substitute for approvals`,
      paragraphs: [
        `From ${formatNumericDate(startDate)} to ${formatNumericDate(endDate)} you can decide the requests addressed to ${displayName}.`,
        "You will find them under Approvals in Ottempera.",
      ],
    },
    it: {
      subject: `${displayName} ti ha delegato le sue approvazioni`,
      paragraphs: [
        `Dal ${formatNumericDate(startDate)} al ${formatNumericDate(endDate)} puoi decidere le richieste indirizzate a ${displayName}.`,
        "Le trovi in Ottempera, alla voce Approvazioni.",
      ],
    },
  };
}

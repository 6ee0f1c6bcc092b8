import type { Member, Organization } from "@ottempera/domain";

import type { LocalizedMail } from "./queue";

export function buildResetMail(): LocalizedMail {
  return {
    en: {
      subject: "Reset your Ottempera password",
      paragraphs: [
        "Someone asked to reset your Ottempera password. If it was not you, ignore this message.",
        "Open this link to choose a new password. It works once and expires in one hour.",
      ],
    },
    it: {
      subject: "Reimposta la password di Ottempera",
      paragraphs: [
        "È stato chiesto di reimpostare la tua password di Ottempera. Se la richiesta non è tua, ignora questo messaggio.",
        "Apri questo link per scegliere una nuova password. Vale una sola volta e scade tra un'ora.",
      ],
    },
  };
}

export function buildInvitationMail(organization: Organization, member: Member): LocalizedMail {
  return {
    en: {
      subject: `${organization.name} invited you to Ottempera`,
      paragraphs: [
        `Hello ${member.displayName},`,
        `${organization.name} uses Ottempera for its obligations, approvals and surveys, and has added you.`,
        member.hasPassword
          ? "Sign in to the app with your usual password and choose the organisation."
          : "Open this link to choose your password. It works once and expires in 7 days.",
      ],
    },
    it: {
      subject: `${organization.name} ti invita su Ottempera`,
      paragraphs: [
        `Buongiorno ${member.displayName},`,
        `${organization.name} usa Ottempera per adempimenti, approvazioni e rilievi e ha creato il tuo accesso.`,
        member.hasPassword
          ? "Accedi all'app con la tua solita password e scegli l'organizzazione."
          : "Apri questo link per scegliere la password. Vale una sola volta e scade tra 7 giorni.",
      ],
    },
  };
}

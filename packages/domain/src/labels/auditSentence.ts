import { formatModuleKey, formatObligationKey, formatOffenseKey, type FormatContext } from "./valueFormatters";
import type { LocalizedText } from "../modules/schemas";
import type { AuditAction, AuditEvent, EntityType } from "../schemas";

const SYSTEM_NAME = { en: "The system", it: "Il sistema" };

const ACTION_NAMES: Record<AuditAction, LocalizedText> = {
  create: { en: "Addition", it: "Inserimento" },
  update: { en: "Change", it: "Modifica" },
  archive: { en: "Archiving", it: "Archiviazione" },
  complete: { en: "Completion", it: "Completamento" },
  cancel: { en: "Cancellation", it: "Annullamento" },
  mark_overdue: { en: "Missed due date", it: "Scadenza superata" },
  submit: { en: "Submission", it: "Invio in approvazione" },
  approve: { en: "Approval", it: "Approvazione" },
  reject: { en: "Rejection", it: "Rigetto" },
  withdraw: { en: "Withdrawal", it: "Ritiro" },
  reassign: { en: "Reassignment", it: "Riassegnazione" },
  refuse_self_approval: { en: "Self-approval refused", it: "Auto-approvazione bloccata" },
  refuse_over_limit_approval: { en: "Over-limit approval refused", it: "Approvazione oltre limite bloccata" },
  close: { en: "Closure", it: "Chiusura" },
  resend_invitation: { en: "Invitation sent again", it: "Nuovo invio dell'invito" },
  import: { en: "Import", it: "Importazione" },
  export: { en: "Export", it: "Esportazione" },
};

const VERB_PHRASES: Record<AuditAction, LocalizedText> = {
  create: { en: "added", it: "ha aggiunto" },
  update: { en: "changed", it: "ha modificato" },
  archive: { en: "archived", it: "ha archiviato" },
  complete: { en: "completed", it: "ha completato" },
  cancel: { en: "cancelled", it: "ha annullato" },
  mark_overdue: { en: "marked as overdue", it: "ha segnato come scaduta" },
  submit: { en: "submitted", it: "ha inviato in approvazione" },
  approve: { en: "approved", it: "ha approvato" },
  reject: { en: "rejected", it: "ha respinto" },
  withdraw: { en: "withdrew", it: "ha ritirato" },
  reassign: { en: "reassigned", it: "ha riassegnato" },
  refuse_self_approval: {
    en: "was stopped by segregation of duties from approving",
    it: "non ha potuto approvare, per la separazione dei compiti,",
  },
  refuse_over_limit_approval: {
    en: "was stopped by the approval limit from approving",
    it: "non ha potuto approvare, per il limite di spesa,",
  },
  close: { en: "closed", it: "ha chiuso" },
  resend_invitation: { en: "sent the invitation again for", it: "ha inviato di nuovo l'invito per" },
  import: { en: "imported", it: "ha importato" },
  export: { en: "exported", it: "ha esportato" },
};

const NOUN_PHRASES: Record<EntityType, LocalizedText> = {
  organization: { en: "the organisation", it: "l'organizzazione" },
  module: { en: "the module", it: "il modulo" },
  unit: { en: "the unit", it: "l'unità" },
  member: { en: "the profile of", it: "il profilo di" },
  process_template: { en: "the process template", it: "lo schema di processo" },
  process: { en: "the process", it: "il processo" },
  activity: { en: "the activity", it: "l'attività" },
  approval_request: { en: "the request", it: "la richiesta" },
  delegation: { en: "a delegation by", it: "una delega di" },
  site: { en: "the site", it: "la sede" },
  asset: { en: "the asset", it: "il bene" },
  survey: { en: "a survey of the asset", it: "un rilievo del bene" },
  attachment: { en: "the file", it: "il file" },
  non_conformity: { en: "the non-conformity", it: "la non conformità" },
  obligation_exclusion: { en: "the exclusion of the obligation", it: "l'esclusione dell'adempimento" },
  offense_exclusion: { en: "the exclusion of the offence family", it: "l'esclusione della famiglia di reati" },
  model_version: { en: "the model version", it: "la versione del Modello" },
  model_acknowledgement: { en: "an acknowledgement of", it: "la presa visione di" },
};

export function formatAuditAction(action: AuditAction, { language }: Pick<FormatContext, "language">): string {
  return ACTION_NAMES[action][language];
}

export function formatAuditActor(context: FormatContext, actorId: string | null): string {
  return actorId === null ? SYSTEM_NAME[context.language] : context.getReferenceName("members", actorId);
}

/** The stored label of a catalog entry is its key. */
export function formatEntityLabel(
  context: Pick<FormatContext, "language">,
  { entityType, entityLabel }: Pick<AuditEvent, "entityType" | "entityLabel">,
): string {
  switch (entityType) {
    case "module":
      return formatModuleKey(entityLabel, context);
    case "obligation_exclusion":
      return formatObligationKey(entityLabel, context);
    case "offense_exclusion":
      return formatOffenseKey(entityLabel, context);
    default:
      return entityLabel;
  }
}

/** Such as "Giulia Conti changed the activity “Fire drill”". The label of an import or export is a file name. */
export function formatAuditSentence(
  context: FormatContext,
  event: Pick<AuditEvent, "actorId" | "action" | "entityType" | "entityLabel">,
): string {
  const isFileTransfer = event.action === "import" || event.action === "export";
  return [
    formatAuditActor(context, event.actorId),
    VERB_PHRASES[event.action][context.language],
    NOUN_PHRASES[isFileTransfer ? "attachment" : event.entityType][context.language],
    `“${formatEntityLabel(context, event)}”`,
  ].join(" ");
}

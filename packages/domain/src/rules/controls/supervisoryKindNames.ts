import type { Language, SupervisoryKind } from "../../schemas";

/** Shared by the app, the weekly mail and the evidence export. */
export const SUPERVISORY_KIND_NAMES: Record<SupervisoryKind, Record<Language, string>> = {
  self_approval_refused: { en: "Self-approval refused", it: "Auto-approvazione bloccata" },
  over_limit_approval_refused: { en: "Over-limit approval refused", it: "Approvazione oltre il limite bloccata" },
  approval_rejected: { en: "Request rejected", it: "Richiesta respinta" },
  high_risk_overdue: { en: "High-risk work overdue", it: "Attività ad alto rischio scaduta" },
  obligation_cancelled: { en: "Obligation cancelled", it: "Adempimento annullato" },
  obligation_postponed: { en: "Obligation postponed", it: "Adempimento rinviato" },
  on_time_by_device_clock: {
    en: "On time only by the device's clock",
    it: "Nei termini solo per l'ora del dispositivo",
  },
  severe_non_conformity: { en: "Severe non-conformity", it: "Non conformità grave" },
  self_closed_non_conformity: { en: "Self-closed non-conformity", it: "Non conformità chiusa senza seconda verifica" },
  model_violation: { en: "Violation of the model", it: "Violazione del Modello" },
  role_changed: { en: "Role changed", it: "Ruolo modificato" },
  limit_changed: { en: "Approval limit changed", it: "Limite di spesa modificato" },
  module_changed: { en: "Module turned on or off", it: "Modulo attivato o disattivato" },
  offense_mapping_changed: { en: "Offence mapping changed", it: "Mappatura dei reati modificata" },
  process_downgraded: { en: "Process downgraded", it: "Processo declassato" },
  auditor_deactivated: { en: "Supervisory body member deactivated", it: "Componente dell'OdV disattivato" },
};

import type { nonConformities as english } from "../en/nonConformities";

export const nonConformities: typeof english = {
  new: "Nuova non conformità",
  editTitle: "Modifica non conformità",
  empty: "Nessuna non conformità aperta",
  emptyHint: "Si aprono quando un controllo non è superato, un rilievo trova un guasto o qualcuno segnala un problema.",
  status: {
    open: "Aperte",
    closed: "Chiuse",
    all: "Tutte",
  },
  mine: "Assegnate a me",
  violations: "Violazioni",
  violation: "Violazione",
  notSentYet: "Non ancora inviata",
  unassigned: "Non assegnata",
  description: "Descrizione del problema",
  descriptionHint:
    "Viene salvata con il tuo nome. Per una segnalazione riservata usa il canale di whistleblowing in Presidi 231.",
  severity: "Gravità",
  assignee: "Incaricato",
  dueDate: "Scadenza",
  isModelViolation: "Violazione del Modello 231",
  violationHint:
    "Dopo il salvataggio non si può annullare: per chiudere servirà un esito disciplinare o una decisione motivata di non procedere.",
  details: "Dettagli",
  obligation: "Adempimento",
  offenseFamily: "Famiglia di reati",
  openSurvey: "Apri il rilievo",
  evidence: "Foto ed evidenze",
  progress: "Avanzamento",
  opened: "Apertura",
  closed: "Chiusura",
  correctiveAction: "Azione correttiva",
  correctiveActionHint: "Che cosa è stato fatto per eliminare il problema e la sua causa.",
  correctiveEvidence: "Evidenze",
  correctiveEvidenceHint: "Una foto o un documento che mostri il risultato.",
  recordAction: "Registra l'azione correttiva",
  editAction: "Modifica l'azione correttiva",
  awaitingClosing: "Un responsabile compliance o un amministratore verificherà l'azione e chiuderà la non conformità.",
  close: "Chiudi la non conformità",
  closeTitle: "Chiudere la non conformità?",
  closeMessage: "Confermi di aver verificato l'azione correttiva. Dopo la chiusura non si potrà modificare.",
  selfCloseMessage:
    "Hai registrato tu l'azione correttiva e nessun altro può verificarla. Resterà indicato e l'Organismo di Vigilanza ne sarà informato.",
  selfClosed: "Chiusa da chi ha registrato l'azione correttiva, in assenza di altre persone abilitate.",
  closedToast: "Non conformità chiusa",
  disciplinaryOutcome: "Esito disciplinare",
  disciplinaryNote: "Provvedimento o motivazione",
  disciplinaryHint: "Visibile solo ad amministratori, responsabili compliance e Organismo di Vigilanza.",
  errors: {
    second_person_required:
      "Hai registrato tu l'azione correttiva: la chiusura spetta a un altro responsabile compliance o amministratore.",
    non_conformity_closed: "La non conformità è chiusa e non si può più modificare.",
    non_conformity_link_mismatch: "Sede, bene e processo non corrispondono tra loro. Sceglili di nuovo.",
    duplicate_survey_non_conformity: "Questo rilievo ha già una non conformità.",
    corrective_action_required: "Registra l'azione correttiva.",
    corrective_evidence_required: "Allega un'evidenza dell'azione correttiva.",
    disciplinary_outcome_required:
      "Una violazione del Modello si chiude solo con una sanzione o una decisione motivata di non procedere (art. 6, c. 2, lett. e).",
    disciplinary_outcome_unexpected:
      "Indica che è una violazione del Modello prima di registrare un esito disciplinare.",
    violation_irreversible:
      "Una violazione del Modello resta tale (art. 6, c. 2, lett. e). Se è un errore, chiudila con una decisione motivata di non procedere.",
    assignee_cannot_resolve:
      "{{name}} può solo consultare le non conformità. Scegli un operatore, un responsabile compliance o un amministratore.",
  },
};

import type { dashboard as english } from "../en/dashboard";

export const dashboard: typeof english = {
  emptyTitle: "Ancora nessuna attività",
  emptyWriterHint: "Un processo raccoglie le attività e le scadenze di un adempimento o di una procedura.",
  createFirstProcess: "Crea il primo processo",
  createFirstActivity: "Crea la prima attività",
  overdue: "Scadute",
  dueSoon: "In scadenza entro 7 giorni",
  pendingApprovals: "Da approvare",
  openNonConformities: "Non conformità aperte",
  mostUrgent: "Più urgenti",
  scan: {
    title: "Scansiona un bene",
    hint: "Apre la scheda, anche offline",
  },
  sync: {
    lastSynced: "Ultima sincronizzazione: {{time}}",
    failed: "Sincronizzazione non riuscita. Dati al {{time}}",
  },
  compliance: {
    title: "Adempimenti eseguiti nei termini",
    fraction: "{{onTimeCount}} su {{dueCount}} in scadenza negli ultimi 6 mesi",
    nothingDue: "Nessuna scadenza negli ultimi 6 mesi",
    monthValue: "{{month}}: {{percentage}}%",
    monthEmpty: "{{month}}: nessuna scadenza",
    omittedModules: "Non conteggiati perché disattivati: {{modules}}.",
  },
};

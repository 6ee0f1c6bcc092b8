import type { Language } from "@ottempera/domain";

const english = {
  title: "Inspection register",
  period: "Period",
  entryCount: "Checks recorded",
  generated: "Generated",
  disabledModules: "Activities and non-conformities of modules that are turned off are not listed.",
  empty: "No checks were recorded at this site in this period.",
  end: "End of the register",
  date: "Date",
  asset: "Asset",
  check: "Check",
  result: "Result",
  performer: "Performed by",
  nonConformities: "Non-conformities",
  received: "Received",
  correctiveAction: "Corrective action",
};

export const REGISTER_TEXT: Record<Language, typeof english> = {
  en: english,
  it: {
    title: "Registro dei controlli",
    period: "Periodo",
    entryCount: "Controlli registrati",
    generated: "Generato il",
    disabledModules: "Le attività e le non conformità dei moduli disattivati non sono elencate.",
    empty: "Nel periodo non risultano controlli registrati in questa sede.",
    end: "Fine del registro",
    date: "Data",
    asset: "Bene",
    check: "Controllo",
    result: "Esito",
    performer: "Eseguito da",
    nonConformities: "Non conformità",
    received: "Ricevuto il",
    correctiveAction: "Azione correttiva",
  },
};

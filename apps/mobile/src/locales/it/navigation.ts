import type { navigation as english } from "../en/navigation";

export const navigation: typeof english = {
  dashboard: "Cruscotto",
  processes: "Processi",
  activities: "Attività",
  approvals: "Approvazioni",
  sites: "Sedi",
  assets: "Beni",
  nonConformities: "Non conformità",
  auditLog: "Registro di audit",
  controls: "Presidi 231",
  organization: "Organizzazione",
  modules: "Moduli",
  templates: "Schemi di processo",
  dataTransfer: "Importa ed esporta",
  settings: "Impostazioni",
  complianceSection: "Compliance",
  administrationSection: "Amministrazione",
};

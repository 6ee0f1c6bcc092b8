import type { audit as english } from "../en/audit";

export const audit: typeof english = {
  empty: "Ancora nessun evento",
  emptyHint: "Ogni modifica compare qui appena arriva al server.",
  person: "Autore",
  recordType: "Tipo",
  action: "Azione",
  period: "Periodo",
  from: "Dal",
  to: "Al",
  fromDate: "Dal {{date}}",
  toDate: "Fino al {{date}}",
  periodOrder: "L'ultimo giorno non può precedere il primo.",
  applyPeriod: "Applica",
  moreDetails_one: "{{count}} altro dettaglio",
  moreDetails_other: "Altri {{count}} dettagli",
  eventPosition: "Evento n. {{sequence}} · {{time}}",
  openRecord: "Apri la scheda",
  export: "Esporta CSV",
  verify: "Verifica",
  verification: {
    title: "Integrità del registro",
    valid: "La catena di {{count}} eventi è integra.",
    invalid:
      "La catena si interrompe all'evento n. {{sequence}}, che è stato alterato o rimosso. Informa l'Organismo di Vigilanza.",
    headHash: "Impronta (hash) dell'ultimo evento verificato",
    headHashHint:
      "Conservala fuori dal server: solo un'impronta precedente può mostrare che il registro è stato poi accorciato o riscritto.",
  },
};

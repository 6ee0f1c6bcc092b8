// The column headers that exports write and that imports recognize.
import type { ImportEntityType, ImportField, Language } from "@ottempera/domain";

export const EXPORT_HEADERS: Record<ImportField, Record<Language, string>> = {
  name: { en: "Name", it: "Nome" },
  addressText: { en: "Address", it: "Indirizzo" },
  lat: { en: "Latitude", it: "Latitudine" },
  lon: { en: "Longitude", it: "Longitudine" },
  unitId: { en: "Unit", it: "Unità" },
  code: { en: "Code", it: "Codice" },
  category: { en: "Category", it: "Categoria" },
  siteId: { en: "Site", it: "Sede" },
  siteAddress: { en: "Site address", it: "Indirizzo sede" },
  condition: { en: "Condition", it: "Condizione" },
  position: { en: "Position", it: "Ubicazione" },
  serialNumber: { en: "Serial number", it: "Numero di serie" },
  displayName: { en: "Full name", it: "Nome e cognome" },
  email: { en: "E-mail", it: "E-mail" },
  role: { en: "Role", it: "Ruolo" },
  active: { en: "Active", it: "Attivo" },
  processId: { en: "Process", it: "Processo" },
  title: { en: "Activity", it: "Attività" },
  dueDate: { en: "Due date", it: "Scadenza" },
  recurrence: { en: "Recurrence", it: "Periodicità" },
  assigneeId: { en: "Assignee", it: "Incaricato" },
  assetId: { en: "Asset code", it: "Codice bene" },
  subjectName: { en: "Subject", it: "Soggetto" },
  requiresEvidence: { en: "Evidence required", it: "Evidenza richiesta" },
  processType: { en: "Process type", it: "Tipo di processo" },
  processReference: { en: "Process reference", it: "Riferimento processo" },
};

const SITE_HEADERS = ["site", "sede", "site name", "nome sede", "sito", "stabilimento", "edificio", "building"];
const ADDRESS_HEADERS = ["address", "indirizzo", "street address", "indirizzo completo", "via"];
const UNIT_HEADERS = ["unit name", "org unit", "unità organizzativa", "department", "reparto", "ufficio"];

/** Further headers for each field, best first. A column goes to the first field that matches it. */
export const HEADER_SYNONYMS: Record<ImportEntityType, Partial<Record<ImportField, string[]>>> = {
  sites: {
    name: ["denominazione", ...SITE_HEADERS],
    addressText: [...ADDRESS_HEADERS, "ubicazione"],
    lon: ["lng", "long"],
    unitId: UNIT_HEADERS,
  },
  assets: {
    code: [
      "asset code",
      "codice bene",
      "cod",
      "asset tag",
      "inventory number",
      "numero inventario",
      "n. inventario",
      "inventario",
      "matricola",
      "identificativo",
      "id",
    ],
    category: ["type", "asset type", "tipologia", "tipologia di bene", "tipo"],
    siteId: SITE_HEADERS,
    siteAddress: ADDRESS_HEADERS,
    condition: ["condizioni", "stato", "status", "state"],
    name: ["asset name", "denominazione", "description", "descrizione"],
    position: ["posizione", "collocazione", "location"],
    serialNumber: ["serial", "s/n", "n. serie", "seriale", "matricola"],
  },
  members: {
    displayName: ["nominativo", "cognome e nome", "name", "nome", "dipendente"],
    email: ["e-mail address", "indirizzo e-mail", "mail", "posta elettronica"],
    unitId: UNIT_HEADERS,
  },
  activities: {
    processId: ["process title", "process name", "nome processo"],
    title: ["titolo", "task", "adempimento", "controllo", "description", "descrizione"],
    dueDate: ["data di scadenza", "data scadenza", "prossima scadenza", "deadline", "due"],
    recurrence: ["ricorrenza", "frequenza", "cadenza", "frequency"],
    assigneeId: ["assignee e-mail", "assigned to", "responsabile", "assegnatario", "responsible", "owner", "e-mail"],
    siteId: SITE_HEADERS,
    siteAddress: ADDRESS_HEADERS,
    assetId: ["asset", "bene"],
    subjectName: ["lavoratore", "worker"],
    requiresEvidence: ["richiede evidenza"],
  },
};

const JOINED_ADDRESS_HEADERS = [
  ["toponimo", "indirizzo", "civico"],
  ["indirizzo", "civico"],
  ["via", "civico"],
];

/** Columns that are joined when a file has all of them. They take precedence over a single column. */
export const JOINED_HEADERS: Partial<Record<ImportField, string[][]>> = {
  displayName: [
    ["nome", "cognome"],
    ["first name", "last name"],
    ["first name", "surname"],
    ["name", "surname"],
  ],
  addressText: JOINED_ADDRESS_HEADERS,
  siteAddress: JOINED_ADDRESS_HEADERS,
};

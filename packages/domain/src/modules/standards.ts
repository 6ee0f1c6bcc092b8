import type { LocalizedText } from "./schemas";

/** The editions that `IsoClause.standard` refers to. Their text is copyrighted: store clause numbers only. */
export const STANDARDS: { key: string; name: string; subject: LocalizedText }[] = [
  { key: "iso9001", name: "ISO 9001:2015", subject: { it: "Qualità", en: "Quality" } },
  { key: "iso14001", name: "ISO 14001:2015", subject: { it: "Ambiente", en: "Environment" } },
  {
    key: "iso45001",
    name: "ISO 45001:2018",
    subject: { it: "Salute e sicurezza sul lavoro", en: "Occupational health and safety" },
  },
  { key: "iso37001", name: "ISO 37001:2016", subject: { it: "Prevenzione della corruzione", en: "Anti-bribery" } },
  { key: "iso37301", name: "ISO 37301:2021", subject: { it: "Compliance", en: "Compliance" } },
  { key: "iso55001", name: "ISO 55001:2014", subject: { it: "Gestione dei beni", en: "Asset management" } },
];

import type { OffenseFamily } from "./schemas";

/** The predicate offense families of Decree 231/2001, in article order. */
export const OFFENSE_FAMILIES: OffenseFamily[] = [
  {
    key: "public_funds_fraud",
    article: "24",
    legalReference: "D.Lgs. 231/2001 art. 24",
    name: {
      it: "Frodi su erogazioni e forniture pubbliche, truffa allo Stato o all'UE",
      en: "Fraud against the State or EU, public funds and supplies",
    },
    note: null,
  },
  {
    key: "cybercrime",
    article: "24-bis",
    legalReference: "D.Lgs. 231/2001 art. 24-bis",
    name: {
      it: "Delitti informatici e trattamento illecito di dati",
      en: "Computer crime and unlawful data processing",
    },
    note: null,
  },
  {
    key: "organized_crime",
    article: "24-ter",
    legalReference: "D.Lgs. 231/2001 art. 24-ter",
    name: { it: "Criminalità organizzata", en: "Organised crime" },
    note: null,
  },
  {
    key: "public_corruption",
    article: "25",
    legalReference: "D.Lgs. 231/2001 art. 25",
    name: {
      it: "Corruzione, concussione, peculato e indebita destinazione",
      en: "Bribery, extortion and embezzlement in public office",
    },
    note: {
      it: "L'abuso d'ufficio non compare più nella rubrica dell'articolo.",
      en: "Abuse of office no longer appears in the article's heading.",
    },
  },
  {
    key: "counterfeiting",
    article: "25-bis",
    legalReference: "D.Lgs. 231/2001 art. 25-bis",
    name: {
      it: "Falsità in monete, valori e segni di riconoscimento",
      en: "Counterfeiting of money, stamps and marks",
    },
    note: null,
  },
  {
    key: "industry_and_trade",
    article: "25-bis.1",
    legalReference: "D.Lgs. 231/2001 art. 25-bis.1",
    name: { it: "Delitti contro industria e commercio", en: "Offences against industry and trade" },
    note: null,
  },
  {
    key: "corporate_offenses",
    article: "25-ter",
    legalReference: "D.Lgs. 231/2001 art. 25-ter",
    name: { it: "Reati societari e corruzione tra privati", en: "Corporate offences and private bribery" },
    note: null,
  },
  {
    key: "terrorism",
    article: "25-quater",
    legalReference: "D.Lgs. 231/2001 art. 25-quater",
    name: { it: "Terrorismo ed eversione", en: "Terrorism and subversion" },
    note: null,
  },
  {
    key: "female_genital_mutilation",
    article: "25-quater.1",
    legalReference: "D.Lgs. 231/2001 art. 25-quater.1",
    name: { it: "Mutilazioni genitali femminili", en: "Female genital mutilation" },
    note: null,
  },
  {
    key: "individual_liberty",
    article: "25-quinquies",
    legalReference: "D.Lgs. 231/2001 art. 25-quinquies",
    name: { it: "Delitti contro la personalità individuale", en: "Slavery, trafficking and exploitation" },
    note: null,
  },
  {
    key: "market_abuse",
    article: "25-sexies",
    legalReference: "D.Lgs. 231/2001 art. 25-sexies",
    name: { it: "Abusi di mercato", en: "Market abuse" },
    note: null,
  },
  {
    key: "workplace_safety",
    article: "25-septies",
    legalReference: "D.Lgs. 231/2001 art. 25-septies",
    name: { it: "Omicidio colposo e lesioni gravi sul lavoro", en: "Workplace manslaughter and serious injury" },
    note: null,
  },
  {
    key: "money_laundering",
    article: "25-octies",
    legalReference: "D.Lgs. 231/2001 art. 25-octies",
    name: { it: "Ricettazione, riciclaggio e autoriciclaggio", en: "Receiving, laundering and self-laundering" },
    note: null,
  },
  {
    key: "non_cash_payments",
    article: "25-octies.1",
    legalReference: "D.Lgs. 231/2001 art. 25-octies.1",
    name: {
      it: "Strumenti di pagamento e trasferimento fraudolento di valori",
      en: "Non-cash payment offences and fraudulent asset transfers",
    },
    note: null,
  },
  {
    key: "eu_sanctions",
    article: "25-octies.2",
    legalReference: "D.Lgs. 231/2001 art. 25-octies.2",
    name: { it: "Violazione di misure restrittive UE", en: "Breach of EU sanctions" },
    note: {
      it: "Introdotto dal D.Lgs. 211/2025. Le sanzioni pecuniarie sono calcolate in percentuale del fatturato globale (dallo 0,5% al 5%) anziché per quote.",
      en: "Introduced by D.Lgs. 211/2025. Fines are a percentage of global turnover (0.5% to 5%) rather than a number of quotas.",
    },
  },
  {
    key: "copyright",
    article: "25-novies",
    legalReference: "D.Lgs. 231/2001 art. 25-novies",
    name: { it: "Violazioni del diritto d'autore", en: "Copyright offences" },
    note: null,
  },
  {
    key: "witness_inducement",
    article: "25-decies",
    legalReference: "D.Lgs. 231/2001 art. 25-decies",
    name: {
      it: "Induzione a tacere o mentire all'autorità giudiziaria",
      en: "Inducing silence or false statements to the courts",
    },
    note: null,
  },
  {
    key: "environmental",
    article: "25-undecies",
    legalReference: "D.Lgs. 231/2001 art. 25-undecies",
    name: { it: "Reati ambientali", en: "Environmental offences" },
    note: {
      it: "L'elenco dei reati è stato ampliato e comprende l'art. 452-bis.1 c.p. Si veda il D.Lgs. 81/2026.",
      en: "The list of offences has been widened and includes art. 452-bis.1 of the Criminal Code. See D.Lgs. 81/2026.",
    },
  },
  {
    key: "irregular_employment",
    article: "25-duodecies",
    legalReference: "D.Lgs. 231/2001 art. 25-duodecies",
    name: { it: "Impiego di stranieri con soggiorno irregolare", en: "Employing illegally staying non-EU nationals" },
    note: null,
  },
  {
    key: "racism",
    article: "25-terdecies",
    legalReference: "D.Lgs. 231/2001 art. 25-terdecies",
    name: { it: "Razzismo e xenofobia", en: "Racism and xenophobia" },
    note: null,
  },
  {
    key: "sports_fraud_and_gambling",
    article: "25-quaterdecies",
    legalReference: "D.Lgs. 231/2001 art. 25-quaterdecies",
    name: { it: "Frode sportiva e gioco abusivo", en: "Sports fraud and illegal gambling" },
    note: null,
  },
  {
    key: "tax",
    article: "25-quinquiesdecies",
    legalReference: "D.Lgs. 231/2001 art. 25-quinquiesdecies",
    name: { it: "Reati tributari", en: "Tax offences" },
    note: null,
  },
  {
    key: "smuggling",
    article: "25-sexiesdecies",
    legalReference: "D.Lgs. 231/2001 art. 25-sexiesdecies",
    name: { it: "Contrabbando", en: "Smuggling" },
    note: null,
  },
  {
    key: "cultural_heritage",
    article: "25-septiesdecies",
    legalReference: "D.Lgs. 231/2001 art. 25-septiesdecies",
    name: { it: "Delitti contro il patrimonio culturale", en: "Offences against cultural heritage" },
    note: null,
  },
  {
    key: "cultural_property_laundering",
    article: "25-duodevicies",
    legalReference: "D.Lgs. 231/2001 art. 25-duodevicies",
    name: {
      it: "Riciclaggio e devastazione di beni culturali e paesaggistici",
      en: "Laundering and looting of cultural and landscape assets",
    },
    note: null,
  },
  {
    key: "animals",
    article: "25-undevicies",
    legalReference: "D.Lgs. 231/2001 art. 25-undevicies",
    name: { it: "Delitti contro gli animali", en: "Offences against animals" },
    note: null,
  },
  {
    key: "artificial_intelligence",
    article: "25-vicies",
    legalReference: "D.Lgs. 231/2001 art. 25-vicies",
    name: { it: "Reati commessi con sistemi di IA", en: "Offences committed with AI systems" },
    note: {
      it: "Introdotto dall'art. 15 del D.Lgs. 160/2026, in vigore dal 30 settembre 2026 (data da verificare). Riguarda gli artt. 437-bis e 612-quater c.p.",
      en: "Added by art. 15 of D.Lgs. 160/2026, in force from 30 September 2026 (date to be confirmed). Covers arts. 437-bis and 612-quater of the Criminal Code.",
    },
  },
];

export function findOffenseFamily(key: string): OffenseFamily | undefined {
  return OFFENSE_FAMILIES.find((family) => family.key === key);
}

// Cells that hold one of a fixed set of values: the stored value, the app's label in either language, or a synonym.
import {
  ApiError,
  ASSET_CATEGORIES,
  getRecurrenceFields,
  intervalMonthsSchema,
  VALUE_LABELS,
  type Condition,
  type Language,
  type ProcessType,
  type Role,
} from "@ottempera/domain";

import { normalizeKeyword, normalizeName } from "./text";

const LABELS = Object.values(VALUE_LABELS);
const INTERVAL_PATTERN = /^(?:ogni |every )?(?<count>\d+) ?(?:mes[ei]|months?|(?<yearUnit>ann[oi]|years?))$/;

function createKeywordParser<Value>(entries: [Value, string[]][]): (text: string) => Value {
  const valueByKeyword = new Map(
    entries.flatMap(([value, keywords]) => keywords.map((keyword) => [normalizeKeyword(keyword), value])),
  );
  return (text) => {
    const value = valueByKeyword.get(normalizeKeyword(text));
    if (value === undefined) {
      const examples = entries.map(([, keywords]) => keywords[0]).join(", ");
      throw new ApiError("import_value_unknown", `value is not a known keyword, such as ${examples}`);
    }
    return value;
  };
}

function createEnumParser<Value extends string>(
  labelSets: Record<Value, string>[],
  synonyms: Record<Value, string[]>,
): (text: string) => Value {
  const values = Object.keys(synonyms) as Value[];
  return createKeywordParser(
    values.map((value) => [value, [value, ...labelSets.map((labels) => labels[value]), ...synonyms[value]]]),
  );
}

export const parseCondition = createEnumParser<Condition>(
  LABELS.map((labels) => labels.status),
  {
    good: ["buona", "buone", "ottimo", "ottima", "ottime"],
    fair: ["discreta", "discrete", "sufficiente"],
    poor: ["scadenti", "scarso", "cattivo", "pessimo"],
    out_of_service: ["fuori uso", "out of order"],
  },
);

export const parseRole = createEnumParser<Role>(
  LABELS.map((labels) => labels.role),
  {
    admin: ["amministratrice"],
    officer: [],
    approver: ["approvatrice"],
    operator: ["operatrice"],
    auditor: ["OdV"],
  },
);

export const parseProcessType = createEnumParser<ProcessType>(
  LABELS.map((labels) => labels.processType),
  { administrative: [], authorization: ["autorizzativo"], legal_obligation: ["adempimento", "obbligo di legge"] },
);

const SYNONYMS_BY_CATEGORY_KEY: Record<string, string[]> = {
  fire_hydrant: ["idrante", "naspo", "hydrant", "hose reel"],
};

const categoryKeyByName = new Map(
  ASSET_CATEGORIES.flatMap(({ key, name }) =>
    [key, ...Object.values(name), ...(SYNONYMS_BY_CATEGORY_KEY[key] ?? [])].map((text) => [normalizeName(text), key]),
  ),
);

/** Returns the key of the catalog category that `text` names, or else `text` as the user's own category. */
export function parseCategory(text: string): string {
  return categoryKeyByName.get(normalizeName(text)) ?? text;
}

export const parseBoolean = createKeywordParser([
  [true, ["true", "yes", "y", "sì", "s", "vero", "x", "1"]],
  [false, ["false", "no", "n", "falso", "0"]],
]);

export function formatBoolean(value: boolean, language: Language): string {
  return value ? { en: "Yes", it: "Sì" }[language] : "No";
}

// "Bimensile", "bimonthly" and "biannual" are absent because each has two meanings.
const parseNamedInterval = createKeywordParser<number | null>([
  [null, ["none", ...LABELS.map((labels) => labels.recurrence.none), "no", "once", "one-off", "nessuna", "una tantum"]],
  [1, ["monthly", "every month", "mensile", "ogni mese"]],
  [2, ["bimestrale"]],
  [3, ["quarterly", "trimestrale"]],
  [4, ["quadrimestrale"]],
  [6, ["half-yearly", "six-monthly", "semiannual", "semestrale"]],
  [12, ["yearly", "annual", "annually", "every year", "annuale", "annua", "ogni anno"]],
  [24, ["biennial", "biennale"]],
  [36, ["triennial", "triennale"]],
  [48, ["quadriennale"]],
  [60, ["quinquennale"]],
  [120, ["decennale"]],
]);

/** Returns the months between occurrences, or null for an activity that does not recur. */
export function parseInterval(text: string): number | null {
  const { count, yearUnit } = INTERVAL_PATTERN.exec(normalizeName(text))?.groups ?? {};
  if (count === undefined) {
    return parseNamedInterval(text);
  }
  const monthCount = Number(count) * (yearUnit ? 12 : 1);
  if (!intervalMonthsSchema.safeParse(monthCount).success) {
    throw new ApiError(
      "import_value_unknown",
      `monthCount=${monthCount} is outside 1 to ${intervalMonthsSchema.maxValue}`,
    );
  }
  return monthCount;
}

export function formatInterval(monthCount: number | null, language: Language): string {
  const { recurrence } = getRecurrenceFields(monthCount);
  const unit = { en: "months", it: "mesi" }[language];
  return recurrence === "custom" ? `${monthCount} ${unit}` : VALUE_LABELS[language].recurrence[recurrence];
}

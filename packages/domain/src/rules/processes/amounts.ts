import type { Language } from "../../schemas";

/** Each pattern captures the euros, with optional thousands separators, and up to two decimals. */
const PATTERN_BY_LANGUAGE: Record<Language, RegExp> = {
  it: /^(\d{1,12}|[1-9]\d{0,2}(?:\.\d{3}){1,3})(?:,(\d{1,2}))?$/,
  en: /^(\d{1,12}|[1-9]\d{0,2}(?:,\d{3}){1,3})(?:\.(\d{1,2}))?$/,
};

/** Thousands in one language and decimals in the other, such as `1.500`. */
const AMBIGUOUS_PATTERN = /^\d+[.,]\d{3}$/;

/**
 * Returns the cents of an amount in euros typed as `1.234,50` or `1,234.50`, or null when `text` is neither.
 * Ambiguous text is accepted only with the thousands separator of `language`.
 */
export function parseAmountCents(text: string, language: Language): number | null {
  const amountText = text.replace("€", " ").trim();
  const match = AMBIGUOUS_PATTERN.test(amountText)
    ? PATTERN_BY_LANGUAGE[language].exec(amountText)
    : (PATTERN_BY_LANGUAGE.it.exec(amountText) ?? PATTERN_BY_LANGUAGE.en.exec(amountText));
  if (!match) {
    return null;
  }
  const [, euros = "", decimals = ""] = match;
  return Number(euros.replace(/\D/g, "") + decimals.padEnd(2, "0"));
}

/** Returns the editable text of `cents`, which `parseAmountCents` reads back. */
export function formatAmountInput(cents: number | null, language: Language): string {
  return cents === null ? "" : (cents / 100).toFixed(2).replace(".", language === "it" ? "," : ".");
}

import { restoreFormulaText } from "../../../core/csv";

const MAX_QUOTED_LENGTH = 200;

/** Returns the text of a cell in the form that is stored. */
export function cleanCellText(cell: string): string {
  const text = cell
    .normalize()
    .replace(/\r\n?/g, "\n")
    .replace(/[\u00a0\u202f]/g, " ")
    .replace(/[\u200b\ufeff]/g, "");
  return restoreFormulaText(text.trim());
}

/** Returns false for text with a control character, or with the mark of a byte that could not be decoded. */
export function isReadableText(text: string): boolean {
  return !/[^\P{Cc}\t\r\n]|\ufffd/u.test(text);
}

/** Returns the form in which names are compared: case, spacing, quote style and a final period do not count. */
export function normalizeName(text: string): string {
  return cleanCellText(text)
    .normalize("NFKC")
    .toLowerCase()
    .replace(/\.$/, "")
    .replace(/\s+/g, " ")
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}

/** Returns the form in which headers and keywords are compared: only letters and digits count, without accents. */
export function normalizeKeyword(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");
}

/** Returns `text`, or undefined when it is blank or the same name as `storedText`. */
export function getChangedText(storedText: string | null, text: string | undefined): string | undefined {
  return text !== undefined && normalizeName(text) !== normalizeName(storedText ?? "") ? text : undefined;
}

/** Bounds a cell that a response quotes. */
export function abbreviateText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

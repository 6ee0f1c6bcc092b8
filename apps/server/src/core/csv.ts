// CSV as a spreadsheet program in the user's language opens it.
import { pipeline, Readable } from "node:stream";

import type { Language } from "@ottempera/domain";
import { stringify } from "csv-stringify";

export const CSV_CONTENT_TYPE = "text/csv; charset=utf-8";

export type CsvRow = (string | number | null)[];

// Leading apostrophes are part of the pattern, so that `restoreFormulaText` is the exact inverse for every text.
const FORMULA_PATTERN = /^'*[=+\-@\t\r＝＋－＠]/;

function neutralizeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** Removes the apostrophe that an export puts before text that a spreadsheet would evaluate. */
export function restoreFormulaText(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

/** Returns UTF-8 with a BOM and CRLF. Italian has semicolons and decimal commas; English has commas and points. */
export function createCsvStream(
  language: Language,
  headers: string[],
  rows: Iterable<CsvRow> | AsyncIterable<CsvRow>,
): Readable {
  const isItalian = language === "it";
  const stringifier = stringify({
    bom: true,
    delimiter: isItalian ? ";" : ",",
    record_delimiter: "windows",
    // By default, only the whole record delimiter causes quoting, and a lone CR or LF would split the row.
    quoted_match: /[\r\n]/,
    cast: {
      string: neutralizeFormula,
      number: (value) => (isItalian ? String(value).replace(".", ",") : String(value)),
    },
  });
  stringifier.write(headers);
  // A failure destroys `stringifier` with the error, which its consumer receives.
  return pipeline(Readable.from(rows), stringifier, () => undefined);
}

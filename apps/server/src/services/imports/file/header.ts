import type { ImportEntityType } from "@ottempera/domain";

import { abbreviateText, cleanCellText } from "../cells/text";
import { suggestMapping } from "../mapping";
import { isFilled } from "./parsing";

/** One known header can be a coincidence, such as "Sede" in the details above a table. */
const MIN_KNOWN_HEADER_COUNT = 2;

/** Returns the index of the row with the most known headers or, without one, of the first row as wide as a table. */
export function findHeaderIndex(entityType: ImportEntityType, rows: string[][]): number {
  const knownCounts = rows.map((cells) => Object.keys(suggestMapping(entityType, cells.filter(isFilled))).length);
  const maxKnownCount = Math.max(...knownCounts);
  if (maxKnownCount >= MIN_KNOWN_HEADER_COUNT) {
    return knownCounts.indexOf(maxKnownCount);
  }
  const widths = rows.map((cells) => cells.filter(isFilled).length);
  const sortedWidths = widths.filter((width) => width > 0).sort((first, second) => first - second);
  const medianWidth = sortedWidths[Math.floor((sortedWidths.length - 1) / 2)] ?? 0;
  return widths.findIndex((width) => width > medianWidth / 2);
}

/** Returns a unique name for each column. A blank or repeated header gets its column number, as in `Note (7)`. */
export function buildColumnNames(headerCells: string[]): string[] {
  const names = new Set<string>();
  for (const [index, cell] of headerCells.entries()) {
    let name = abbreviateText(cleanCellText(cell).replace(/\s+/g, " "));
    while (name === "" || names.has(name)) {
      name = `${name} (${index + 1})`.trim();
    }
    names.add(name);
  }
  return [...names];
}

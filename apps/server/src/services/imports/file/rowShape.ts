// The parser accepts stray quotes and uneven rows. These checks refuse the rows that it may then have misread.
import { ApiError } from "@ottempera/domain";

import { isFilled, type FileRow } from "./parsing";
import type { Table } from "./table";

const TOTAL_LABEL_PATTERN = /^(total[ei]?|totale (generale|complessivo)|grand total)[:\s]*$/i;

/** Returns true when a cell holds the end of one row and the start of another, as after a quote that was left open. */
function hasMergedRows({ file, header }: Table, cells: string[]): boolean {
  const countCells = (line: string): number => line.split(file.delimiter).length;
  return cells.some((cell, index) => {
    const lineEnd = cell.search(/[\r\n]/);
    if (lineEnd === -1) {
      return false;
    }
    // The parser keeps the opening quote of a cell whose closing quote is misplaced.
    const hasMisplacedQuote = cell.startsWith('"') && cell.includes(file.delimiter);
    const firstRowWidth = index + countCells(cell.slice(0, lineEnd));
    const nextRowWidth = countCells(cell.slice(lineEnd)) + cells.length - index - 1;
    return hasMisplacedQuote || Math.min(firstRowWidth, nextRowWidth) >= header.cells.length;
  });
}

export function assertRowShape(table: Table, { rowNumber, cells }: FileRow): void {
  if (hasMergedRows(table, cells)) {
    const message = `row=${rowNumber} opens a quote that encloses the following rows`;
    throw new ApiError("import_quote_unclosed", message, { row: rowNumber });
  }
  const headerCells = table.header.cells;
  const isShifted =
    cells.length > headerCells.length && cells.findLastIndex(isFilled) > headerCells.findLastIndex(isFilled);
  const isFreeText = cells.length === 1 && headerCells.length > 2;
  if (isShifted || isFreeText) {
    throw new ApiError(
      "import_cell_count_mismatch",
      `row has ${cells.length} cells; the header has ${headerCells.length}`,
    );
  }
  if (TOTAL_LABEL_PATTERN.test(cells.find(isFilled) ?? "")) {
    throw new ApiError("import_total_row", "row is a total, not a record");
  }
}

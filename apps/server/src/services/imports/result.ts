// Accumulates the result of an import. Its lists are bounded, so its size does not depend on the file's.
import type { ApiError, ImportField, ImportMapping, ImportOutcome, ImportResult } from "@ottempera/domain";

import { abbreviateText } from "./cells/text";
import { CellError } from "./cells/values";
import type { Table } from "./file/table";
import type { RecordCells, RowEffects } from "./importer";

const MAX_LISTED_INVALID_ROWS = 2000;
const MAX_LISTED_NAMES = 50;
const SAMPLE_ROWS_PER_OUTCOME = 3;

export function createEmptyResult({ columns, header, rowCount }: Table, mapping: ImportMapping): ImportResult {
  return {
    columns: columns.map((column) => column.name),
    columnExamples: columns.map((column) => column.example),
    headerRow: header.rowNumber,
    mapping,
    isApplied: false,
    rowCount,
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    invalidRowCount: 0,
    rowErrors: [],
    sampleRows: [],
    newRecords: { units: { count: 0, names: [] }, sites: { count: 0, names: [] }, processes: { count: 0, names: [] } },
    customCategories: [],
  };
}

function addName(names: string[], name: string): void {
  if (names.length < MAX_LISTED_NAMES && !names.includes(name)) {
    names.push(name);
  }
}

interface ValidRow {
  row: number;
  outcome: ImportOutcome;
  effects: RowEffects;
  formatCells: () => RecordCells;
}

export function addValidRow(result: ImportResult, { row, outcome, effects, formatCells }: ValidRow): void {
  result[`${outcome}Count`] += 1;
  if (result[`${outcome}Count`] <= SAMPLE_ROWS_PER_OUTCOME) {
    const values = Object.entries(formatCells()).map(([field, cell]) => [field, String(cell ?? "")]);
    result.sampleRows.push({ row, outcome, values: Object.fromEntries(values) });
  }
  for (const { collection, name } of effects.newRecords) {
    result.newRecords[collection].count += 1;
    addName(result.newRecords[collection].names, name);
  }
  if (effects.customCategory !== undefined) {
    addName(result.customCategories, effects.customCategory);
  }
}

export function addInvalidRow(
  result: ImportResult,
  row: number,
  textByField: Map<ImportField, string>,
  errors: ApiError[],
): void {
  result.invalidRowCount += 1;
  if (result.invalidRowCount > MAX_LISTED_INVALID_ROWS) {
    return;
  }
  for (const error of errors) {
    const field = error instanceof CellError ? error.field : null;
    result.rowErrors.push({
      row,
      column: (field && result.mapping[field]?.join(" + ")) ?? null,
      field,
      value: abbreviateText((field && textByField.get(field)) ?? ""),
      code: error.code,
      message: error.message,
      details: error.details,
    });
  }
}

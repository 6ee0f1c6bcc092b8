import {
  ApiError,
  assertPermission,
  IMPORT_PERMISSIONS,
  type BaseRecord,
  type ErrorCode,
  type ImportEntityType,
  type ImportField,
  type ImportOutcome,
  type ImportRequest,
  type ImportResult,
  type Member,
} from "@ottempera/domain";

import { CellError, parseRow, type RowValues } from "./cells/values";
import type { FileRow } from "./file/parsing";
import { assertRowShape } from "./file/rowShape";
import type { Table } from "./file/table";
import type { RowContext, SavedRow } from "./importer";
import { IMPORTERS } from "./importers";
import type { RowMapper } from "./mapping";
import type { RecordIndex } from "./references/recordIndex";
import { addInvalidRow, addValidRow } from "./result";
import type { WriteContext } from "../../core/context";
import { cacheStatement } from "../../core/database";

/** The state of one pass over a file. */
export interface ImportPass {
  request: ImportRequest;
  table: Table;
  mapper: RowMapper;
  index: RecordIndex;
  result: ImportResult;
}

/** The cell that a service's refusal concerns. */
const FIELD_BY_ERROR_CODE: Partial<Record<ErrorCode, ImportField>> = {
  member_inactive: "assigneeId",
  assignee_read_only: "assigneeId",
  assignee_cannot_see_site: "assigneeId",
  last_admin: "role",
};

// Inside a transaction, better-sqlite3 runs a transaction function as a savepoint.
const getSavepointFunction = cacheStatement((database) =>
  database.$client.transaction((saveRow: () => SavedRow<BaseRecord>) => saveRow()),
);

export function assertCanImport(member: Member, entityType: ImportEntityType): void {
  assertPermission(member, "imports.run");
  assertPermission(member, IMPORT_PERMISSIONS[entityType]);
}

function getOutcome({ matchedRecord, record }: SavedRow<BaseRecord>): ImportOutcome {
  if (!matchedRecord) {
    return "created";
  }
  return matchedRecord.version === record.version ? "unchanged" : "updated";
}

/** A row that fails leaves nothing behind, not even the unit, site or process that it named. */
function saveValues(writeContext: WriteContext, pass: ImportPass, row: number, values: RowValues): BaseRecord {
  const { request, index, result } = pass;
  const importer = IMPORTERS[request.entityType];
  const context: RowContext = {
    ...writeContext,
    fileName: request.fileName,
    mapping: result.mapping,
    index,
    effects: { indexEntries: [], newRecords: [] },
  };
  assertCanImport(context.member, request.entityType);
  const savedRow = getSavepointFunction(context.database)(() => {
    const candidate = importer.saveRow(context, values);
    const firstRow = index.findRowNumber(candidate.record.id);
    if (firstRow !== undefined) {
      throw new CellError(importer.keyField, "import_duplicate_row", `row=${firstRow} describes the same record`, {
        firstRow,
      });
    }
    return candidate;
  });
  index.setRowNumber(savedRow.record.id, row);
  context.effects.indexEntries.forEach(({ id, keys }) => index.addId(id, keys));
  addValidRow(result, {
    row,
    outcome: getOutcome(savedRow),
    effects: context.effects,
    formatCells: () => importer.formatRecord(context, savedRow.record, request.language ?? context.member.language),
  });
  return savedRow.record;
}

/** Adds the outcome or the errors of `fileRow` to `pass.result`, and returns its record unless the row is invalid. */
export function importRow(context: WriteContext, pass: ImportPass, fileRow: FileRow): BaseRecord | undefined {
  const textByField = pass.mapper.mapCells(fileRow.cells);
  try {
    assertRowShape(pass.table, fileRow);
    const { values, errors } = parseRow(textByField);
    if (errors.length === 0) {
      return saveValues(context, pass, fileRow.rowNumber, values);
    }
    addInvalidRow(pass.result, fileRow.rowNumber, textByField, errors);
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    const field = FIELD_BY_ERROR_CODE[error.code];
    const rowError = field ? new CellError(field, error.code, error.message, error.details) : error;
    addInvalidRow(pass.result, fileRow.rowNumber, textByField, [rowError]);
  }
  return undefined;
}

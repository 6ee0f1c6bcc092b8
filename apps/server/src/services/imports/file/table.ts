import { text } from "node:stream/consumers";

import { ApiError, MAX_HEADER_ROW, MAX_IMPORT_ROWS, type ImportRequest } from "@ottempera/domain";
import Papa from "papaparse";

import { decodeContent, detectEncoding } from "./decoding";
import { buildColumnNames, findHeaderIndex } from "./header";
import { isFilled, readFileRows, type CsvFile, type FileRow } from "./parsing";
import { abbreviateText, cleanCellText, isReadableText } from "../cells/text";

const HEADER_SEARCH_BYTES = 32 * 1024;

type TableOptions = Pick<ImportRequest, "entityType" | "headerRow">;

interface Column {
  name: string;
  index: number;
  example: string;
}

/** It holds no rows: each pass parses the file again, so memory does not grow with the parsed size. */
export interface Table {
  file: CsvFile;
  header: FileRow;
  /** Those with a header or a value. */
  columns: Column[];
  rowCount: number;
}

async function openFile(content: Buffer, { entityType, headerRow }: TableOptions): Promise<CsvFile> {
  const encoding = detectEncoding(content);
  const leadingText = await text(decodeContent(content.subarray(0, HEADER_SEARCH_BYTES), encoding));
  // The delimiter is the one that Papa Parse finds in the header line: title rows and decimal commas would mislead it.
  const lines = leadingText.split(/\r\n|\n|\r/, MAX_HEADER_ROW).map((line) => Papa.parse<string[]>(line));
  const rows = lines.map((line) => line.data[0] ?? []);
  const headerLine = lines[headerRow ? headerRow - 1 : findHeaderIndex(entityType, rows)];
  if (!headerLine) {
    throw new ApiError("import_file_empty", "file has no header row");
  }
  return { content, encoding, delimiter: headerLine.meta.delimiter };
}

async function readHeader(file: CsvFile, { entityType, headerRow }: TableOptions): Promise<FileRow> {
  const candidates: FileRow[] = [];
  for await (const row of readFileRows(file)) {
    if (row.rowNumber > MAX_HEADER_ROW) {
      break;
    }
    if (headerRow === undefined || row.rowNumber === headerRow) {
      candidates.push(row);
    }
  }
  const rows = candidates.map((row) => row.cells);
  const header = candidates[findHeaderIndex(entityType, rows)];
  if (!header) {
    throw new ApiError("import_file_empty", "file has no header row");
  }
  if (!isReadableText(header.cells.join())) {
    throw new ApiError("import_file_unreadable", `header row=${header.rowNumber} has characters that are not text`);
  }
  return header;
}

/** Yields the rows below the header, except the copies of it that a paginated report has. */
export async function* readDataRows({ file, header }: Pick<Table, "file" | "header">): AsyncGenerator<FileRow> {
  for await (const row of readFileRows(file)) {
    const repeatsHeader = header.cells.length > 1 && header.cells.every((cell, index) => cell === row.cells[index]);
    if (row.rowNumber > header.rowNumber && !repeatsHeader) {
      yield row;
    }
  }
}

/** Reads `content` to its end, so that a fault of the file as a whole is found before any row is written. */
export async function openTable(content: Buffer, options: TableOptions): Promise<Table> {
  const file = await openFile(content, options);
  const header = await readHeader(file, options);
  const columns = buildColumnNames(header.cells).map((name, index) => ({ name, index, example: "" }));
  let rowCount = 0;
  for await (const { cells } of readDataRows({ file, header })) {
    rowCount += 1;
    if (rowCount > MAX_IMPORT_ROWS) {
      throw new ApiError("import_too_many_rows", `file has more than ${MAX_IMPORT_ROWS} rows`);
    }
    for (const column of columns.slice(0, cells.length)) {
      column.example ||= abbreviateText(cleanCellText(cells[column.index] ?? ""));
    }
  }
  const usedColumns = columns.filter(({ index, example }) => example !== "" || isFilled(header.cells[index] ?? ""));
  return { file, header, columns: usedColumns, rowCount };
}

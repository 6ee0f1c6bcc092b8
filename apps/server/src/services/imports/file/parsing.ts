import { pipeline, Readable } from "node:stream";

import { ApiError } from "@ottempera/domain";
import { CsvError, parse } from "csv-parse";

import { decodeContent, type FileEncoding } from "./decoding";

/** No row is this long unless a quote was left open. */
const MAX_ROW_BYTES = 1024 * 1024;
/** The width of an Excel sheet. It bounds the memory of a row that consists of delimiters. */
const MAX_CELL_COUNT = 16_384;

export interface CsvFile {
  content: Buffer;
  encoding: FileEncoding;
  delimiter: string;
}

export interface FileRow {
  /** As a spreadsheet counts: from 1, empty rows included, and a row with line breaks in a cell once. */
  rowNumber: number;
  cells: string[];
}

export function isFilled(cell: string): boolean {
  return cell.trim() !== "";
}

/** Yields the rows of `file` that are not empty. */
export async function* readFileRows({ content, encoding, delimiter }: CsvFile): AsyncGenerator<FileRow> {
  const parser = parse({
    delimiter,
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_quotes: true,
    relax_column_count: true,
    ltrim: true,
    max_record_size: MAX_ROW_BYTES,
    ignore_last_delimiters: MAX_CELL_COUNT,
  });
  // A failure destroys `parser` with the error, which the loop receives.
  pipeline(Readable.from(decodeContent(content, encoding)), parser, () => undefined);
  let rowNumber = 0;
  try {
    for await (const cells of parser as AsyncIterable<string[]>) {
      rowNumber += 1;
      if (cells.some(isFilled)) {
        yield { rowNumber, cells };
      }
    }
  } catch (error) {
    if (!(error instanceof CsvError)) {
      throw error;
    }
    const row = parser.info.records + 1;
    throw new ApiError("import_quote_unclosed", `row=${row} opens a quote that is not closed`, { row });
  }
}

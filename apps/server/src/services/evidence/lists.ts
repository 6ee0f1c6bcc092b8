import type { Readable } from "node:stream";

import type { ColumnName, Columns } from "./columns";
import type { ExportContext } from "./exportContext";
import { createCsvStream, type CsvRow } from "../../core/csv";

/** `onItem` sees each item as it is written, so the report needs no second pass over the list. */
export function createListStream<Item>(
  context: ExportContext,
  columns: Columns<Item>,
  items: AsyncIterable<Item>,
  onItem?: (item: Item) => void,
): Readable {
  async function* iterateCsvRows(): AsyncGenerator<CsvRow> {
    for await (const item of items) {
      onItem?.(item);
      yield Object.values(columns).map((getCell) => getCell(item, context) ?? null);
    }
  }
  const headers = Object.keys(columns).map((name) => context.text.columns[name as ColumnName]);
  return createCsvStream(context.language, headers, iterateCsvRows());
}

import type { Readable } from "node:stream";

import { IMPORT_FIELDS, isActivityFinished, type ImportEntityType, type Language } from "@ottempera/domain";

import { EXPORT_HEADERS } from "./headers";
import { IMPORTERS } from "./importers";
import { iterateRecords } from "./storedRecords";
import type { ReadContext } from "../../core/context";
import { createCsvStream, type CsvRow } from "../../core/csv";

/** Returns a list in the form that the importer reads. Of activities it holds those that are still to do. */
export function exportList(context: ReadContext, entityType: ImportEntityType, language: Language): Readable {
  const fields = IMPORT_FIELDS[entityType];
  async function* generateRows(): AsyncGenerator<CsvRow> {
    for await (const record of iterateRecords(context, entityType)) {
      if (!("status" in record && isActivityFinished(record))) {
        const cells = IMPORTERS[entityType].formatRecord(context, record, language);
        yield fields.map((field) => cells[field] ?? null);
      }
    }
  }
  const headers = fields.map((field) => EXPORT_HEADERS[field][language]);
  return createCsvStream(language, headers, generateRows());
}

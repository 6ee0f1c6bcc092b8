import type { Readable } from "node:stream";

import {
  formatAuditAction,
  formatAuditActor,
  formatEntityLabel,
  formatFieldChange,
  listFieldChanges,
  VALUE_LABELS,
  type AuditEvent,
  type AuditFilter,
  type FormatContext,
  type Language,
} from "@ottempera/domain";

import { appendFileEvent } from "./fileEvents";
import { createFormatContext } from "./formatContext";
import { iterateFilteredEvents } from "./listing";
import type { ReadContext, WriteContext } from "../../core/context";
import { createCsvStream, type CsvRow } from "../../core/csv";
import { getRecord } from "../../core/recordQueries";

/** Excel's limit is 32,767 characters; it reads the rest of a longer cell as further rows. */
const MAX_CELL_LENGTH = 32_000;

function listHeaders(language: Language, timeZone: string): string[] {
  return {
    en: ["No.", `Time (${timeZone})`, "Person", "Action", "Record type", "Record", "Changes", "Record ID", "Hash"],
    it: ["N.", `Data e ora (${timeZone})`, "Persona", "Azione", "Tipo", "Elemento", "Modifiche", "ID elemento", "Hash"],
  }[language];
}

function formatChanges(context: FormatContext, event: AuditEvent): string {
  const text = listFieldChanges(context, event).map(formatFieldChange).join(" | ");
  return text.length > MAX_CELL_LENGTH ? `${text.slice(0, MAX_CELL_LENGTH)}…` : text;
}

async function* iterateCsvRows(context: FormatContext, events: AsyncIterable<AuditEvent>): AsyncGenerator<CsvRow> {
  // The sv-SE pattern is `2027-01-15 10:00:00`, which a spreadsheet reads in every locale.
  const timeFormat = new Intl.DateTimeFormat("sv-SE", {
    timeZone: context.timeZone,
    dateStyle: "short",
    timeStyle: "medium",
  });
  for await (const event of events) {
    yield [
      event.sequence,
      timeFormat.format(new Date(event.at)),
      formatAuditActor(context, event.actorId),
      formatAuditAction(event.action, context),
      VALUE_LABELS[context.language].entityType[event.entityType],
      formatEntityLabel(context, event),
      formatChanges(context, event),
      event.entityId,
      event.hash,
    ];
  }
}

export function createAuditCsvStream(context: ReadContext, filter: AuditFilter, language: Language): Readable {
  const rows = iterateCsvRows(createFormatContext(context, language), iterateFilteredEvents(context, filter));
  return createCsvStream(language, listHeaders(language, context.organization.timeZone), rows);
}

/** Records who exported the audit log, and with which filter. */
export function recordAuditExport(context: WriteContext, filter: AuditFilter, fileName: string): void {
  const actorId = filter.actorId && getRecord(context, "members", filter.actorId).id;
  appendFileEvent(context, "export", fileName, { ...filter, actorId, isSingleRecord: filter.entityId && true });
}

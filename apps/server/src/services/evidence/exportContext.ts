import {
  getCalendarDate,
  VALUE_LABELS,
  type CalendarDate,
  type EvidenceExportQuery,
  type FormatContext,
  type Language,
  type Timestamp,
} from "@ottempera/domain";

import { getPeriod, type Period } from "./period";
import { EVIDENCE_TEXT } from "./text";
import type { ReadContext } from "../../core/context";
import { createFormatContext } from "../audit/formatContext";

export interface ExportContext extends ReadContext, FormatContext {
  period: Period;
  today: CalendarDate;
  text: (typeof EVIDENCE_TEXT)[Language];
  labels: (typeof VALUE_LABELS)[Language];
  /** `YYYY-MM-DD HH:mm` in the organization's time zone; empty for null. */
  formatTime: (timestamp: Timestamp | null) => string;
  getMemberName: (memberId: string | null) => string;
}

export function createExportContext(context: ReadContext, query: EvidenceExportQuery): ExportContext {
  const { timeZone } = context.organization;
  const language = query.language ?? context.member.language;
  const formatContext = createFormatContext(context, language);
  // The Swedish locale has the ISO order, which spreadsheets read in every language.
  const timeFormat = new Intl.DateTimeFormat("sv-SE", { timeZone, dateStyle: "short", timeStyle: "short" });
  return {
    ...context,
    ...formatContext,
    period: getPeriod(query.from, query.to, timeZone),
    today: getCalendarDate(context.now, timeZone),
    text: EVIDENCE_TEXT[language],
    labels: VALUE_LABELS[language],
    formatTime: (timestamp) => (timestamp === null ? "" : timeFormat.format(new Date(timestamp))),
    getMemberName: (memberId) => (memberId === null ? "" : (formatContext.getReferenceName("members", memberId) ?? "")),
  };
}

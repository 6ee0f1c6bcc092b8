import type { Readable } from "node:stream";

import type { InspectionRegisterQuery, Site } from "@ottempera/domain";
import { format, parseISO } from "date-fns";
import { formatInTimeZone } from "date-fns-tz";

import { listRegisterEntries } from "./registerEntries";
import { buildRegisterRow, REGISTER_DATE_FORMAT } from "./registerRows";
import { REGISTER_TEXT } from "./registerText";
import type { ReadContext } from "../../core/context";
import { createReportStream } from "../../core/pdf";
import { listRecords } from "../../core/recordQueries";

/** Returns the PDF that a visiting inspector asks for. */
export function createInspectionRegister(context: ReadContext, site: Site, query: InspectionRegisterQuery): Readable {
  const { organization, member, now } = context;
  const language = query.language ?? member.language;
  const text = REGISTER_TEXT[language];
  const entries = listRegisterEntries(context, site.id, query);
  const period = [query.from, query.to].map((date) => format(parseISO(date), REGISTER_DATE_FORMAT)).join(" – ");
  const generationTime = formatInTimeZone(now, organization.timeZone, `${REGISTER_DATE_FORMAT} HH:mm`);
  const summaryLines = [
    organization.name,
    [site.name, site.addressText].filter(Boolean).join(" · "),
    `${text.period}: ${period} · ${text.entryCount}: ${entries.length}`,
    ...(listRecords(context, "orgModules").some(({ enabled }) => !enabled) ? [text.disabledModules] : []),
  ];

  function* generateRows(): Generator<string[]> {
    for (const entry of entries) {
      yield buildRegisterRow({ ...context, language }, entry);
    }
  }

  const columns = [
    { header: text.date, weight: 8 },
    { header: text.asset, weight: 19 },
    { header: text.check, weight: 21 },
    { header: text.result, weight: 17 },
    { header: text.performer, weight: 11 },
    { header: text.nonConformities, weight: 24 },
  ];
  return createReportStream({
    title: text.title,
    language,
    isLandscape: true,
    footerText: [text.title, period, site.name].join(" · "),
    blocks: [
      { type: "paragraph", text: summaryLines.join("\n") },
      { type: "table", columns, rows: generateRows(), emptyText: text.empty },
      { type: "paragraph", text: `${text.end} · ${text.generated} ${generationTime} · ${member.displayName}` },
    ],
  });
}

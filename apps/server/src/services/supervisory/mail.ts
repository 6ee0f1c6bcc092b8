import { formatAuditSentence, type Language } from "@ottempera/domain";
import { formatInTimeZone } from "date-fns-tz";

import { formatKinds, listKindCounts, type SupervisorySummary } from "./summary";
import { getChainHead } from "../../core/auditChain";
import type { OrganizationContext } from "../../core/context";
import { createFormatContext } from "../audit/formatContext";
import type { LocalizedMail } from "../mail/queue";

const TEXT_BY_LANGUAGE = {
  en: {
    subject: "Weekly information for the supervisory body",
    eventCount: "Events to report that no earlier weekly message covered (Decree 231/2001, art. 6(2)(d))",
    latestEvents: "Latest events",
    seeApp: "The full feed is in the Ottempera app, under 231 controls.",
    head: "Head hash of the audit trail, at event no.",
    keepMail:
      "Keep this message outside the company's systems. With this hash, verify-audit shows whether any event up to here is later changed or removed.",
  },
  it: {
    subject: "Flusso informativo settimanale all'Organismo di Vigilanza",
    eventCount: "Eventi da segnalare non compresi nei precedenti invii (D.Lgs. 231/2001, art. 6, c. 2, lett. d)",
    latestEvents: "Eventi più recenti",
    seeApp: "Il flusso completo è nell'app Ottempera, in Presidi 231.",
    head: "Impronta (hash) del registro di audit, all'evento n.",
    keepMail:
      "Conserva questo messaggio fuori dai sistemi aziendali. Con questa impronta, verify-audit mostra se un evento registrato fin qui viene in seguito modificato o rimosso.",
  },
};

function buildMail(
  context: OrganizationContext,
  summary: SupervisorySummary,
  language: Language,
): LocalizedMail[Language] {
  const text = TEXT_BY_LANGUAGE[language];
  const formatContext = createFormatContext(context, language);
  const head = getChainHead(context);
  const countLines = listKindCounts(summary, language).map(([name, count]) => `- ${name}: ${count}`);
  const eventLines = summary.latestEvents.map((event) => {
    const time = formatInTimeZone(event.at, formatContext.timeZone, "dd/MM/yyyy HH:mm");
    // A line break in a title could otherwise imitate the paragraph that holds the hash.
    return `- ${time} [${formatKinds(event, language)}] ${formatAuditSentence(formatContext, event).replace(/\s+/g, " ")}`;
  });
  return {
    subject: `${context.organization.name}: ${text.subject}`,
    paragraphs: [
      [`${text.eventCount}: ${summary.eventCount}`, ...countLines].join("\n"),
      ...(eventLines.length > 0 ? [[`${text.latestEvents}:`, ...eventLines].join("\n")] : []),
      text.seeApp,
      `${text.head} ${head.sequence}:\n${head.hash}`,
      text.keepMail,
    ],
  };
}

export function buildSupervisoryMail(context: OrganizationContext, summary: SupervisorySummary): LocalizedMail {
  return { en: buildMail(context, summary, "en"), it: buildMail(context, summary, "it") };
}

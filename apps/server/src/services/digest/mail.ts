import type { CalendarDate, Language, Member, Organization } from "@ottempera/domain";

import type { DigestActivity, DigestSection, DigestWork } from "./work";
import { formatNumericDate } from "../mail/numericDate";
import type { LocalizedMail } from "../mail/queue";

export interface Digest extends DigestWork {
  /** Labels of the requests that wait for the member's decision. */
  approvals?: DigestSection<string>;
}

const TEXT_BY_LANGUAGE = {
  en: {
    subject: "Daily digest",
    greeting: "Hello",
    overdue: "Your overdue activities",
    ownedOverdue: "Overdue in the processes you own",
    approvals: "Approvals waiting for you",
    upcoming: "Your upcoming deadlines",
    remainder: "More in the app",
    footer: "You can turn this digest off in Ottempera, under Settings.",
  },
  it: {
    subject: "Riepilogo giornaliero",
    greeting: "Buongiorno",
    overdue: "Le tue attività scadute",
    ownedOverdue: "Attività scadute nei processi di cui sei responsabile",
    approvals: "Approvazioni in attesa della tua decisione",
    upcoming: "Le tue prossime scadenze",
    remainder: "Altre nell'app",
    footer: "Puoi disattivare questo riepilogo in Ottempera, da Impostazioni.",
  },
};

function formatActivity({ dueDate, title, subjectName, siteName }: DigestActivity): string {
  return [formatNumericDate(dueDate), title, subjectName, siteName].filter(Boolean).join(" · ");
}

export function buildDigestMail(
  organization: Organization,
  member: Member,
  digest: Digest,
  today: CalendarDate,
): LocalizedMail {
  function translateMail(language: Language): LocalizedMail[Language] {
    const text = TEXT_BY_LANGUAGE[language];

    function formatSection<Item>(
      heading: string,
      section: DigestSection<Item> | undefined,
      formatItem: (item: Item) => string,
    ): string[] {
      if (!section) {
        return [];
      }
      // A line break in a title would otherwise read as a line of the digest.
      const itemLines = section.items.map((item) => `- ${formatItem(item).replace(/\s+/g, " ")}`);
      const omittedCount = section.totalCount - section.items.length;
      const remainderLines = omittedCount > 0 ? [`${text.remainder}: ${omittedCount}`] : [];
      return [[`${heading} (${section.totalCount})`, ...itemLines, ...remainderLines].join("\n")];
    }

    return {
      subject: `${text.subject} · ${organization.name} · ${formatNumericDate(today)}`,
      paragraphs: [
        `${text.greeting} ${member.displayName},`,
        ...formatSection(text.overdue, digest.overdue, formatActivity),
        ...formatSection(
          text.ownedOverdue,
          digest.ownedOverdue,
          (activity) => `${formatActivity(activity)} (${activity.assigneeName})`,
        ),
        ...formatSection(text.approvals, digest.approvals, (label) => label),
        ...formatSection(text.upcoming, digest.upcoming, formatActivity),
        text.footer,
      ],
    };
  }

  return { en: translateMail("en"), it: translateMail("it") };
}

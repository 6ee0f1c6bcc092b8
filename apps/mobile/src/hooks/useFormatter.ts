import { countDaysBetween, type Activity, type CalendarDate, type Language, type Timestamp } from "@ottempera/domain";
import { format, parseISO } from "date-fns";
import { enGB } from "date-fns/locale/en-GB";
import { it } from "date-fns/locale/it";
import { formatInTimeZone } from "date-fns-tz";
import type { TFunction } from "i18next";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useProfile } from "./useAccount";

/** Further from today than this, a date says more than a number of days. */
const MAX_RELATIVE_DAYS = 30;
const LOCALE_BY_LANGUAGE = { en: enGB, it };

export interface Formatter {
  formatDate: (date: CalendarDate) => string;
  formatMonth: (date: CalendarDate) => string;
  /** In the organization's time zone. */
  formatDateTime: (timestamp: Timestamp) => string;
  /** Such as "Due in 3 days". */
  formatRelativeDueDate: (dueDate: CalendarDate) => string;
  formatInterval: (monthCount: number) => string;
  formatRecurrence: (activity: Pick<Activity, "recurrence" | "intervalMonths">) => string;
  formatMoney: (cents: number) => string;
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

function createFormatter(t: TFunction, language: Language, timeZone: string, today: CalendarDate): Formatter {
  const locale = LOCALE_BY_LANGUAGE[language];
  const formatDate = (date: CalendarDate): string => format(parseISO(date), "d MMM yyyy", { locale });
  const formatInterval = (monthCount: number): string =>
    monthCount % 12 === 0
      ? t("values.everyYears", { count: monthCount / 12 })
      : t("values.everyMonths", { count: monthCount });

  return {
    formatDate,
    formatInterval,
    formatMonth: (date) => format(parseISO(date), "MMM", { locale }),
    formatDateTime: (timestamp) => formatInTimeZone(timestamp, timeZone, "d MMM yyyy, HH:mm", { locale }),
    formatRelativeDueDate(dueDate) {
      const dayCount = countDaysBetween(today, dueDate);
      if (Math.abs(dayCount) > MAX_RELATIVE_DAYS) {
        return t("common.due.onDate", { date: formatDate(dueDate) });
      }
      return dayCount === 0
        ? t("common.due.today")
        : t(dayCount > 0 ? "common.due.inDays" : "common.due.daysAgo", { count: Math.abs(dayCount) });
    },
    formatRecurrence: ({ recurrence, intervalMonths }) =>
      intervalMonths === null ? t(`values.recurrence.${recurrence}`) : formatInterval(intervalMonths),
    formatMoney: (cents) => (cents / 100).toLocaleString(locale.code, { style: "currency", currency: "EUR" }),
  };
}

export function useFormatter(): Formatter {
  const { t } = useTranslation();
  const language = useLanguage();
  const { organization, today } = useProfile();
  return useMemo(
    () => createFormatter(t, language, organization.timeZone, today),
    [t, language, organization.timeZone, today],
  );
}

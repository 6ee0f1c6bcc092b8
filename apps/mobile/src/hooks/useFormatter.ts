import {
  countDaysBetween,
  formatDate,
  formatMoney,
  formatMonth,
  formatTimestamp,
  type Activity,
  type CalendarDate,
  type Language,
  type Timestamp,
} from "@ottempera/domain";
import type { TFunction } from "i18next";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useProfile } from "./useAccount";

/** Further from today than this, a date says more than a number of days. */
const MAX_RELATIVE_DAYS = 30;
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
  const context = { language, timeZone };
  const formatInterval = (monthCount: number): string =>
    monthCount % 12 === 0
      ? t("values.everyYears", { count: monthCount / 12 })
      : t("values.everyMonths", { count: monthCount });

  return {
    formatInterval,
    formatDate: (date) => formatDate(date, context),
    formatMonth: (date) => formatMonth(date, context),
    formatDateTime: (timestamp) => formatTimestamp(timestamp, context),
    formatRelativeDueDate(dueDate) {
      const dayCount = countDaysBetween(today, dueDate);
      if (Math.abs(dayCount) > MAX_RELATIVE_DAYS) {
        return t("common.due.onDate", { date: formatDate(dueDate, context) });
      }
      return dayCount === 0
        ? t("common.due.today")
        : t(dayCount > 0 ? "common.due.inDays" : "common.due.daysAgo", { count: Math.abs(dayCount) });
    },
    formatRecurrence: ({ recurrence, intervalMonths }) =>
      intervalMonths === null ? t(`values.recurrence.${recurrence}`) : formatInterval(intervalMonths),
    formatMoney: (cents) => formatMoney(cents, context),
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

// The dates that completion asks for. Both forms submit the expiry date of the new document.
import { addCalendarMonths, calendarDateSchema, type CalendarDate } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { DateField } from "../../components/fields";
import { Button, Column, Notice } from "../../components/ui";
import { useProfile } from "../../hooks/useAccount";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { withMessage } from "../../locales/validation";

interface CompletionFormProps {
  consequences: string[];
  onSubmit: (date: CalendarDate) => Promise<void>;
}

interface DateFormProps extends CompletionFormProps {
  label: string;
  hint: string;
  dateSchema: z.ZodType<CalendarDate, CalendarDate>;
  defaultDate?: CalendarDate;
}

function DateForm({ label, hint, dateSchema, defaultDate, consequences, onSubmit }: DateFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(z.object({ date: dateSchema }), { date: defaultDate });
  return (
    <Column gap="lg">
      <DateField control={form.control} name="date" label={label} hint={hint} isRequired />
      <Notice tone="info" messages={consequences} />
      <Button label={t("activities.complete")} onPress={form.handleSubmit(({ date }) => onSubmit(date))} />
    </Column>
  );
}

export function ExpiryDateForm(props: CompletionFormProps): ReactElement {
  const { t } = useTranslation();
  return (
    <DateForm
      {...props}
      label={t("activities.expiryDate")}
      hint={t("activities.expiryHint")}
      dateSchema={calendarDateSchema}
    />
  );
}

/** A certificate often arrives weeks after the course or visit, from which its validity counts. */
export function IssueDateForm({
  validityMonths,
  consequences,
  onSubmit,
}: CompletionFormProps & { validityMonths: number }): ReactElement {
  const { t } = useTranslation();
  const { today } = useProfile();
  const calculateExpiryDate = (issueDate: CalendarDate): CalendarDate => addCalendarMonths(issueDate, validityMonths);
  const dateSchema = calendarDateSchema
    .refine((issueDate) => issueDate <= today, withMessage("activities.issueDateInFuture"))
    .refine((issueDate) => calculateExpiryDate(issueDate) > today, withMessage("activities.issueDateTooOld"));
  return (
    <DateForm
      label={t("activities.issueDate")}
      hint={t("activities.issueHint")}
      dateSchema={dateSchema}
      defaultDate={today}
      consequences={consequences}
      onSubmit={(issueDate) => onSubmit(calculateExpiryDate(issueDate))}
    />
  );
}

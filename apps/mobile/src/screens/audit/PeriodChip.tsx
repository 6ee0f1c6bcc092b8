import { calendarDateSchema, type AuditFilter } from "@ottempera/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { DateField } from "../../components/fields";
import { Button, Chip, Column, Sheet } from "../../components/ui";
import { useFormatter } from "../../hooks/useFormatter";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { withMessage } from "../../locales/validation";

type Period = Pick<AuditFilter, "from" | "to">;

const optionalDateSchema = calendarDateSchema.nullable().transform((date) => date ?? undefined);
const periodFormSchema = z
  .object({ from: optionalDateSchema, to: optionalDateSchema })
  .refine(({ from, to }) => !from || !to || from <= to, withMessage("audit.periodOrder", "to"));

function PeriodForm({ onSubmit }: { onSubmit: (period: Period) => void }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(periodFormSchema, { from: null, to: null });
  return (
    <Column gap="lg">
      <DateField control={form.control} name="from" label={t("audit.from")} />
      <DateField control={form.control} name="to" label={t("audit.to")} />
      <Button label={t("audit.applyPeriod")} onPress={form.handleSubmit(onSubmit)} />
    </Column>
  );
}

/** Tapping it asks for the first and last day, or clears the current period. */
export function PeriodChip({ from, to, onChange }: Period & { onChange: (period: Period) => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const periodText = [
    from && t("audit.fromDate", { date: formatDate(from) }),
    to && t("audit.toDate", { date: formatDate(to) }),
  ]
    .filter(Boolean)
    .join(" · ");

  function applyPeriod(period: Period): void {
    setIsOpen(false);
    onChange(period);
  }

  if (periodText) {
    return (
      <Chip label={periodText} icon="close" isSelected onPress={() => onChange({ from: undefined, to: undefined })} />
    );
  }
  return (
    <>
      <Chip label={t("audit.period")} icon="expand-more" isSelected={false} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t("audit.period")} onClose={() => setIsOpen(false)}>
          <PeriodForm onSubmit={applyPeriod} />
        </Sheet>
      )}
    </>
  );
}

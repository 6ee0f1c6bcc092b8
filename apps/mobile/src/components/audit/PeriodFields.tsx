import { calendarDateSchema } from "@ottempera/domain";
import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { withMessage } from "../../locales/validation";
import { DateField } from "../fields";

export const periodSchema = z
  .object({ from: calendarDateSchema, to: calendarDateSchema })
  .refine(({ from, to }) => from <= to, withMessage("audit.periodOrder", "to"));

/** The first and last day of an export or a report. */
export function PeriodFields({ control }: { control: Control<z.infer<typeof periodSchema>> }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <DateField control={control} name="from" label={t("audit.from")} isRequired />
      <DateField control={control} name="to" label={t("audit.to")} isRequired />
    </>
  );
}

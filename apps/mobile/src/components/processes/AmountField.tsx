import { parseAmountCents, type Language } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useWatch, type FieldValues } from "react-hook-form";
import { z } from "zod";

import { useFormatter, useLanguage } from "../../hooks/useFormatter";
import { withMessage } from "../../locales/validation";
import { TextField, type FieldProps } from "../fields";

/** Converts the text of an `AmountField` to cents; blank text is null. */
export function createAmountSchema(language: Language): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .refine((text) => text === "" || parseAmountCents(text, language) !== null, withMessage("processes.amountInvalid"))
    .transform((text) => parseAmountCents(text, language));
}

/** An amount in euros. The value is the typed text, and the hint shows how it is read. */
export function AmountField<Values extends FieldValues>({ hint, ...props }: FieldProps<Values>): ReactElement {
  const { formatMoney } = useFormatter();
  const text: string = useWatch({ control: props.control, name: props.name });
  const cents = parseAmountCents(text, useLanguage());
  return <TextField {...props} inputMode="decimal" hint={cents === null ? hint : formatMoney(cents)} />;
}

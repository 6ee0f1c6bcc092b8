import { nameSchema, type ImportField } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { DateField, TextField } from "../../components/fields";
import { Button, Column, Sheet } from "../../components/ui";
import { useSchemaForm } from "../../hooks/useSchemaForm";

interface FixedValueProps {
  field: ImportField;
  onSubmit: (value: string) => void;
  onClose: () => void;
}

function FixedValueForm({ field, onSubmit, onClose }: FixedValueProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(z.object({ value: nameSchema }), {});
  const submitForm = form.handleSubmit(({ value }) => {
    onSubmit(value);
    onClose();
  });
  const ValueField = field === "dueDate" ? DateField : TextField;
  return (
    <Column gap="lg">
      <ValueField control={form.control} name="value" label={t("imports.mapping.fixedValue")} isRequired />
      <Button label={t("common.save")} onPress={submitForm} />
    </Column>
  );
}

export function FixedValueSheet(props: FixedValueProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t(`imports.fields.${props.field}`)} onClose={props.onClose} isForm>
      <FixedValueForm {...props} />
    </Sheet>
  );
}

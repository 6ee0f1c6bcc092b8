import { requiredTextSchema, textSchema } from "@ottempera/domain";
import type { ReactElement, ReactNode } from "react";
import { z } from "zod";

import { useSchemaForm } from "../../hooks/useSchemaForm";
import { Button, Column, Sheet } from "../ui";
import type { FieldLabelProps } from "./FieldFrame";
import { TextField } from "./TextField";

interface ReasonFormProps extends FieldLabelProps {
  submitLabel: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves with a truthy value, as a command does on success. */
  onSubmit: (reason: string) => Promise<unknown>;
  onClose: () => void;
  /** Further controls, below the text. */
  children?: ReactNode;
}

function ReasonForm({
  submitLabel,
  isDestructive,
  onSubmit,
  onClose,
  children,
  ...labelProps
}: ReasonFormProps): ReactElement {
  const form = useSchemaForm(z.object({ reason: labelProps.isRequired ? requiredTextSchema : textSchema }), {
    reason: "",
  });
  const submitForm = form.handleSubmit(async ({ reason }) => {
    if (await onSubmit(reason)) {
      onClose();
    }
  });
  return (
    <Column gap="lg">
      <TextField control={form.control} name="reason" multiline {...labelProps} />
      {children}
      <Button
        label={submitLabel}
        variant={isDestructive ? "danger" : "primary"}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </Column>
  );
}

/** Asks for the reason or comment that goes with an action. */
export function ReasonSheet({ title, ...formProps }: ReasonFormProps & { title: string }): ReactElement {
  return (
    <Sheet title={title} onClose={formProps.onClose} isForm>
      <ReasonForm {...formProps} />
    </Sheet>
  );
}

import { requiredTextSchema, textSchema } from "@ottempera/domain";
import type { ReactElement, ReactNode } from "react";
import { z } from "zod";

import { useDiscardConfirmation } from "../../hooks/useConfirm";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { Button, Column, Sheet } from "../ui";
import type { FieldLabelProps } from "./FieldFrame";
import { TextField } from "./TextField";

interface ReasonSheetProps extends FieldLabelProps {
  title: string;
  submitLabel: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves with a truthy value, as a command does on success. */
  onSubmit: (reason: string) => Promise<unknown>;
  onClose: () => void;
  /** Further controls, below the text. */
  children?: ReactNode;
}

/** Asks for the reason or comment that goes with an action. Closing it with typed text asks first. */
export function ReasonSheet({
  title,
  submitLabel,
  isDestructive,
  onSubmit,
  onClose,
  children,
  ...labelProps
}: ReasonSheetProps): ReactElement {
  const confirmDiscard = useDiscardConfirmation();
  const form = useSchemaForm(z.object({ reason: labelProps.isRequired ? requiredTextSchema : textSchema }), {
    reason: "",
  });
  const submitForm = form.handleSubmit(async ({ reason }) => {
    if (await onSubmit(reason)) {
      onClose();
    }
  });

  async function requestClose(): Promise<void> {
    if (form.getValues("reason") === "" || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet title={title} onClose={() => void requestClose()} isForm>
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
    </Sheet>
  );
}

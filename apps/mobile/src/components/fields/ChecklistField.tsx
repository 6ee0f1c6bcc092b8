import { MAX_CHECKLIST_ITEMS, type ChecklistItem } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useController, type FieldErrors, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../hooks/useRuntime";
import { Button, Card, Checkbox, Column, IconButton, Input, Text } from "../ui";
import { FieldFrame, type FieldProps } from "./FieldFrame";

type EditedItem = Pick<ChecklistItem, "text" | "mandatory">;

/** Edits the definition of a checklist. Other properties of its items are kept. */
export function ChecklistField<Values extends FieldValues>({
  control,
  name,
  ...labelProps
}: FieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const { field, fieldState } = useController({ control, name });
  const items: EditedItem[] = field.value ?? [];
  const itemErrors = fieldState.error as FieldErrors<EditedItem>[] | undefined;

  function updateItem(index: number, changes: Partial<EditedItem>): void {
    field.onChange(items.map((item, itemIndex) => (itemIndex === index ? { ...item, ...changes } : item)));
  }

  return (
    <FieldFrame {...labelProps} error={fieldState.error?.message}>
      <Column gap="sm">
        {items.map((item, index) => {
          const label = t("activities.checklist.item", { number: index + 1 });
          const error = itemErrors?.[index]?.text?.message;
          const removeButton = (
            <IconButton
              icon="delete-outline"
              label={t("common.removeItem", { name: label })}
              onPress={() => field.onChange(items.filter((otherItem) => otherItem !== item))}
            />
          );
          return (
            <Card key={index}>
              <Input
                label={label}
                placeholder={label}
                value={item.text}
                autoFocus={item.text === ""}
                onChangeText={(text) => updateItem(index, { text })}
                isInvalid={!!error}
                accessory={removeButton}
              />
              {!!error && (
                <Text variant="small" color="danger">
                  {error}
                </Text>
              )}
              <Checkbox
                label={t("activities.checklist.mandatory")}
                isChecked={item.mandatory}
                onChange={(mandatory) => updateItem(index, { mandatory })}
              />
            </Card>
          );
        })}
        {items.length < MAX_CHECKLIST_ITEMS && (
          <Button
            label={t("activities.checklist.addItem")}
            variant="secondary"
            icon="add"
            onPress={() => field.onChange([...items, { id: system.generateId(), text: "", mandatory: true }])}
          />
        )}
      </Column>
    </FieldFrame>
  );
}

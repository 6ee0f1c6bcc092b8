import { MAX_TEMPLATE_ACTIVITIES, recurrenceSchema } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useFieldArray, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { TemplateFormValues } from "./templateForm";
import { ChecklistField, IntegerField, SelectField, SwitchField, TextField } from "../../components/fields";
import { Button, Card, Column, IconButton, SectionLabel, Text } from "../../components/ui";

const NEW_ACTIVITY: TemplateFormValues["activities"][number] = {
  title: "",
  dueInDays: 30,
  recurrence: "none",
  intervalMonths: null,
  requiresEvidence: false,
  checklistItems: [],
};

function ActivityFields({ index, onRemove }: { index: number; onRemove: () => void }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<TemplateFormValues>();
  const path = `activities.${index}` as const;
  const recurrence = useWatch({ control, name: `${path}.recurrence` });
  const label = t("processes.templates.activity", { number: index + 1 });
  return (
    <Card gap="md">
      <TextField
        control={control}
        name={`${path}.title`}
        label={label}
        isRequired
        accessory={
          <IconButton icon="delete-outline" label={t("common.removeItem", { name: label })} onPress={onRemove} />
        }
      />
      <IntegerField
        control={control}
        name={`${path}.dueInDays`}
        label={t("processes.templates.dueInDays")}
        isRequired
      />
      <SelectField
        control={control}
        name={`${path}.recurrence`}
        label={t("activities.recurrence")}
        source={recurrenceSchema.options.map((value) => ({ value, label: t(`values.recurrence.${value}`) }))}
      />
      {recurrence === "custom" && (
        <IntegerField
          control={control}
          name={`${path}.intervalMonths`}
          label={t("activities.intervalMonths")}
          isRequired
        />
      )}
      <SwitchField control={control} name={`${path}.requiresEvidence`} label={t("activities.requiresEvidence")} />
      <ChecklistField control={control} name={`${path}.checklistItems`} label={t("activities.checklist.title")} />
    </Card>
  );
}

export function TemplateActivitiesEditor(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<TemplateFormValues>();
  const { fields, append, remove } = useFieldArray({ control, name: "activities" });
  return (
    <Column gap="sm">
      <SectionLabel title={t("processes.templates.activities")} />
      <Text variant="small" color="textSecondary">
        {t("processes.templates.activitiesHint")}
      </Text>
      {fields.map((field, index) => (
        <ActivityFields key={field.id} index={index} onRemove={() => remove(index)} />
      ))}
      {fields.length < MAX_TEMPLATE_ACTIVITIES && (
        <Button
          label={t("processes.activities.add")}
          variant="secondary"
          icon="add"
          onPress={() => append(NEW_ACTIVITY)}
        />
      )}
    </Column>
  );
}

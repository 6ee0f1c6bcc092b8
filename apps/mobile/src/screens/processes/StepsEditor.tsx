import {
  hasPermission,
  isApprovalStep,
  MAX_PROCESS_STEPS,
  roleSchema,
  type ProcessStep,
  type ProcessStepInput,
  type ProcessType,
} from "@ottempera/domain";
import type { ReactElement } from "react";
import { useFieldArray, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SelectField, TextField } from "../../components/fields";
import { Button, Card, Column, IconButton, SectionLabel, Text } from "../../components/ui";

const DECIDING_ROLES = roleSchema.options.filter((role) => hasPermission(role, "approvals.decide"));

/** The editor orders steps by their index, so its values have no `order`. */
export function getStepValues(steps: ProcessStep[]): ProcessStepInput[] {
  return steps.map(({ order: _order, ...fields }) => fields);
}

/** Edits the `steps` of the enclosing `FormProvider`, which belong to a process or a template. */
export function StepsEditor(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<{ type: ProcessType; steps: ProcessStepInput[] }>();
  const { fields, append, remove, swap } = useFieldArray({ control, name: "steps" });
  const [type, steps] = useWatch({ control, name: ["type", "steps"] });
  const getsDefaultStep = type === "authorization" && !steps.some(isApprovalStep);
  const roleOptions = DECIDING_ROLES.map((value) => ({ value, label: t(`values.role.${value}`) }));
  return (
    <Column gap="sm">
      <SectionLabel title={t("processes.steps.title")} />
      <Text variant="small" color="textSecondary">
        {t(getsDefaultStep ? "processes.steps.defaultHint" : "processes.steps.hint")}
      </Text>
      {fields.map((field, index) => {
        const label = t("processes.steps.step", { number: index + 1 });
        return (
          <Card key={field.id} gap="md">
            <TextField
              control={control}
              name={`steps.${index}.title`}
              label={label}
              isRequired
              accessory={
                <IconButton
                  icon="delete-outline"
                  label={t("common.removeItem", { name: label })}
                  onPress={() => remove(index)}
                />
              }
            />
            <SelectField
              control={control}
              name={`steps.${index}.approverRole`}
              label={t("processes.steps.approverRole")}
              source={roleOptions}
              isNullable
            />
            <SelectField
              control={control}
              name={`steps.${index}.approverId`}
              label={t("processes.steps.namedApprover")}
              source={{ collection: "members", permission: "approvals.decide" }}
              isNullable
            />
            {index > 0 && (
              <Button
                label={t("processes.steps.moveUp", { number: index })}
                icon="arrow-upward"
                variant="link"
                onPress={() => swap(index, index - 1)}
              />
            )}
          </Card>
        );
      })}
      {fields.length < MAX_PROCESS_STEPS && (
        <Button
          label={t("processes.steps.add")}
          variant="secondary"
          icon="add"
          onPress={() => append({ title: "", approverRole: null, approverId: null })}
        />
      )}
    </Column>
  );
}

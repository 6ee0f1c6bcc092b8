import { canWriteProcess, type ProcessTemplate } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ProcessFormValues } from "./processForm";
import { getStepValues } from "./StepsEditor";
import { SelectField } from "../../components/fields";
import { useProfile } from "../../hooks/useAccount";

/** Chooses the template of a new process and copies its values into the form, except over a typed description. */
export function TemplateField({ templates }: { templates: ProcessTemplate[] }): ReactElement | null {
  const { t } = useTranslation();
  const { member } = useProfile();
  const { control, getValues, setValue } = useFormContext<ProcessFormValues>();
  const options = templates
    .filter(({ type }) => canWriteProcess(member, { type, ownerId: member.id }))
    .map(({ id, title, type }) => ({ value: id, label: title, description: t(`values.processType.${type}`) }));

  function applyTemplate(templateId: string | null): void {
    const template = templates.find(({ id }) => id === templateId);
    if (!template) {
      return;
    }
    setValue("type", template.type, { shouldValidate: true });
    setValue("moduleKey", template.moduleKey);
    setValue("riskLevel", template.riskLevel);
    setValue("steps", getStepValues(template.steps));
    const description = getValues("description");
    if (!description || templates.some((otherTemplate) => otherTemplate.description === description)) {
      setValue("description", template.description);
    }
  }

  return options.length === 0 ? null : (
    <SelectField
      control={control}
      name="templateId"
      label={t("processes.template")}
      hint={t("processes.templateHint")}
      source={options}
      isNullable
      onSelect={applyTemplate}
    />
  );
}

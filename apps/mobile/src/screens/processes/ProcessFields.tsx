import type { Process, ProcessTemplate } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { hasLockedSteps, type ProcessFormValues } from "./processForm";
import { ControlFields, IsoClauseFields, LinkFields } from "./ProcessFormSections";
import { StepsEditor } from "./StepsEditor";
import { TemplateField } from "./TemplateField";
import { useProcessOptions } from "./useProcessOptions";
import { ChoiceField, OptionalTextField, SelectField, SwitchField, TextField } from "../../components/fields";
import { StepList } from "../../components/processes/StepList";
import { Notice, SectionLabel } from "../../components/ui";
import { usePermission, useProfile } from "../../hooks/useAccount";
import { useModuleOptions } from "../../hooks/useModuleOptions";
import type { NameById } from "../../services/approvals/state";

export interface ProcessFieldsProps {
  /** Null for a new process. */
  process: Process | null;
  wasSubmitted: boolean;
  templates: ProcessTemplate[];
  nameById: NameById;
}

/** The required fields come first. A value that the member cannot change is the only option of its field. */
export function ProcessFields({ process, wasSubmitted, templates, nameById }: ProcessFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { member } = useProfile();
  const writesAllProcesses = usePermission("processes.write");
  const { typeOptions, riskOptions } = useProcessOptions();
  const moduleOptions = useModuleOptions();
  const { control } = useFormContext<ProcessFormValues>();
  const [type, templateId] = useWatch({ control, name: ["type", "templateId"] });
  const areStepsLocked = hasLockedSteps(member, templateId);
  const isAdopted = !!process?.obligationKey;
  const isTypeLocked = areStepsLocked || isAdopted || wasSubmitted || !writesAllProcesses;
  const storedSteps = (process ?? templates.find(({ id }) => id === templateId))?.steps ?? [];
  return (
    <>
      {!process && <TemplateField templates={templates} />}
      <TextField control={control} name="title" label={t("processes.title")} isRequired />
      <ChoiceField
        control={control}
        name="type"
        label={t("processes.type")}
        options={typeOptions.filter(({ value }) => !isTypeLocked || value === type)}
        isRequired
      />
      <SelectField
        control={control}
        name="ownerId"
        label={t("processes.owner")}
        source={
          writesAllProcesses
            ? { collection: "members", permission: "activities.perform" }
            : [{ value: member.id, label: member.displayName }]
        }
        isRequired
      />
      <TextField control={control} name="description" label={t("processes.description")} multiline />

      <SectionLabel title={t("processes.details")} />
      <ChoiceField control={control} name="riskLevel" label={t("processes.riskLevel")} options={riskOptions} />
      {!isAdopted && (
        <SelectField control={control} name="moduleKey" label={t("processes.module")} source={moduleOptions} />
      )}
      <SelectField
        control={control}
        name="unitId"
        label={t("processes.unit")}
        hint={process ? undefined : t("processes.unitHint")}
        source={{ collection: "units" }}
      />
      <OptionalTextField control={control} name="legalReference" label={t("processes.legalReference")} />

      {areStepsLocked ? (
        <>
          <StepList steps={storedSteps} nameById={nameById} />
          <Notice tone="info" messages={[t("errors.template_steps_locked")]} />
        </>
      ) : (
        <StepsEditor />
      )}
      <ControlFields />
      <LinkFields />
      <IsoClauseFields />
      {!process && type !== "authorization" && (
        <SwitchField control={control} name="isDraft" label={t("processes.saveAsDraft")} />
      )}
    </>
  );
}

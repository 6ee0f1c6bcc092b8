import type { ProcessTemplate } from "@ottempera/domain";
import type { ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChoiceField, SelectField, TextField } from "../../components/fields";
import { HeaderMenu, Page, QueryView } from "../../components/layout";
import { Button } from "../../components/ui";
import { usePermission } from "../../hooks/useAccount";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useModuleOptions } from "../../hooks/useModuleOptions";
import { useSnapshotQuery } from "../../hooks/useQueries";
import { useScreenTitle } from "../../hooks/useScreenTitle";
import { getNameById } from "../../services/approvals/state";
import { archiveTemplate } from "../../services/processes/templates";
import { getRecord, listRecords } from "../../services/records";
import type { ScreenProps } from "../routeTypes";
import { ReadOnlyTemplate } from "./ReadOnlyTemplate";
import { StepsEditor } from "./StepsEditor";
import { TemplateActivitiesEditor } from "./TemplateActivitiesEditor";
import { getTemplateValues, saveTemplateForm, templateFormSchema } from "./templateForm";
import { useProcessOptions } from "./useProcessOptions";
import { useArchiveAction } from "../../hooks/useArchiveAction";

function TemplateMenu({ template }: { template: ProcessTemplate }): ReactElement {
  const { t } = useTranslation();
  const archiveAction = useArchiveAction(template.title, t("processes.templates.archiveMessage"), (context) =>
    archiveTemplate(context, template),
  );
  return <HeaderMenu historyRecordId={template.id} actions={[archiveAction]} />;
}

function TemplateForm({ template }: { template: ProcessTemplate | null }): ReactElement {
  const { t } = useTranslation();
  const { typeOptions, riskOptions } = useProcessOptions();
  const moduleOptions = useModuleOptions();
  const { form, submitForm } = useDraftForm({
    schema: templateFormSchema,
    defaultValues: getTemplateValues(template),
    baseRecord: template,
    saveValues: saveTemplateForm,
  });
  const { control } = form;
  useScreenTitle(t(template ? "processes.templates.editTitle" : "processes.templates.new"));
  return (
    <Page footer={<Button label={t("common.save")} onPress={submitForm} />}>
      {template && <TemplateMenu template={template} />}
      <TextField control={control} name="title" label={t("processes.title")} isRequired />
      <ChoiceField control={control} name="type" label={t("processes.type")} options={typeOptions} isRequired />
      <ChoiceField control={control} name="riskLevel" label={t("processes.riskLevel")} options={riskOptions} />
      <SelectField control={control} name="moduleKey" label={t("processes.module")} source={moduleOptions} />
      <TextField control={control} name="description" label={t("processes.description")} multiline />
      <FormProvider {...form}>
        <StepsEditor />
        <TemplateActivitiesEditor />
      </FormProvider>
    </Page>
  );
}

export function TemplateFormScreen({ route }: ScreenProps<"TemplateForm">): ReactElement {
  const { templateId } = route.params;
  const canWrite = usePermission("organization.write");
  const query = useSnapshotQuery(async (context) => ({
    template: templateId ? await getRecord(context, "processTemplates", templateId) : null,
    nameById: getNameById(await listRecords(context, "members")),
  }));
  return (
    <QueryView query={query}>
      {({ template, nameById }) =>
        template && (!canWrite || template.archivedAt !== null) ? (
          <ReadOnlyTemplate template={template} nameById={nameById} />
        ) : (
          <TemplateForm template={template} />
        )
      }
    </QueryView>
  );
}

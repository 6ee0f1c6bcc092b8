import type { ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  createProcessFormSchema,
  getNewProcessValues,
  getProcessEdit,
  getProcessValues,
  saveProcessForm,
  type ProcessPreset,
} from "./processForm";
import { Page, QueryView } from "../../components/layout";
import { Button } from "../../components/ui";
import { useProfile } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAsyncAction } from "../../hooks/useCommand";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useLanguage } from "../../hooks/useFormatter";
import { useSnapshotQuery } from "../../hooks/useQueries";
import { useScreenTitle } from "../../hooks/useScreenTitle";
import { getNameById, listProcessRequests } from "../../services/approvals/state";
import { listTemplates } from "../../services/processes/templates";
import { getRecord, listRecords } from "../../services/records";
import type { ScreenProps } from "../routeTypes";
import { ProcessFields, type ProcessFieldsProps } from "./ProcessFields";
import { useProcessEditConfirmation } from "../../hooks/useProcessEditConfirmation";

function ProcessForm({ preset, ...fieldsProps }: ProcessFieldsProps & { preset: ProcessPreset }): ReactElement {
  const { t } = useTranslation();
  const { member } = useProfile();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const confirmEdit = useProcessEditConfirmation();
  const { process } = fieldsProps;
  const schema = createProcessFormSchema(language);
  const { form, submitForm } = useDraftForm({
    schema,
    defaultValues: process ? getProcessValues(process, language) : getNewProcessValues(member, preset),
    baseRecord: process,
    saveValues: saveProcessForm,
    onSaved: (processId) => (process ? navigation.goBack() : navigation.replace("ProcessDetail", { processId })),
  });
  useScreenTitle(t(process ? "processes.editTitle" : "processes.new"));

  const saveAction = useAsyncAction(async () => {
    const { data: values } = schema.safeParse(form.getValues());
    if (!process || !values || (await confirmEdit(process, getProcessEdit(values)))) {
      await submitForm();
    }
  });

  return (
    <Page footer={<Button label={t("common.save")} onPress={saveAction.run} />}>
      <FormProvider {...form}>
        <ProcessFields {...fieldsProps} />
      </FormProvider>
    </Page>
  );
}

export function ProcessFormScreen({ route }: ScreenProps<"ProcessForm">): ReactElement {
  const { processId, ...preset } = route.params ?? {};
  const query = useSnapshotQuery(async (context) => ({
    process: processId ? await getRecord(context, "processes", processId) : null,
    wasSubmitted: !!processId && (await listProcessRequests(context, processId)).length > 0,
    templates: await listTemplates(context),
    nameById: getNameById(await listRecords(context, "members")),
  }));
  return <QueryView query={query}>{(props) => <ProcessForm {...props} preset={preset} />}</QueryView>;
}

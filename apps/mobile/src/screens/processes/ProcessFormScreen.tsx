import type { ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Page, QueryView } from "../../components/layout";
import { Button } from "../../components/ui";
import { useAccount, useProfile } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAsyncAction } from "../../hooks/useCommand";
import { useConfirm } from "../../hooks/useConfirm";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useLanguage } from "../../hooks/useFormatter";
import { useSnapshotQuery } from "../../hooks/useQueries";
import { useScreenTitle } from "../../hooks/useScreenTitle";
import { getNameById, listProcessRequests } from "../../services/approvals/state";
import { createContext } from "../../services/context";
import { previewProcessChanges } from "../../services/processes/commands";
import { listTemplates } from "../../services/processes/templates";
import { getRecord, listRecords } from "../../services/records";
import type { ScreenProps } from "../routeTypes";
import { ProcessFields, type ProcessFieldsProps } from "./ProcessFields";
import {
  createProcessFormSchema,
  getNewProcessValues,
  getProcessEdit,
  getProcessValues,
  saveProcessForm,
} from "./processForm";

function ProcessForm({ moduleKey, ...fieldsProps }: ProcessFieldsProps & { moduleKey?: string }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const { member } = useProfile();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const { process } = fieldsProps;
  const schema = createProcessFormSchema(language);
  const { form, submitForm } = useDraftForm({
    schema,
    defaultValues: process ? getProcessValues(process, language) : getNewProcessValues(member, moduleKey),
    baseRecord: process,
    saveValues: saveProcessForm,
    onSaved: (processId) => (process ? navigation.goBack() : navigation.replace("ProcessDetail", { processId })),
  });
  useScreenTitle(t(process ? "processes.editTitle" : "processes.new"));

  async function isReturningToDraft(): Promise<boolean> {
    const { data: values } = schema.safeParse(form.getValues());
    if (!process || !values) {
      return false;
    }
    const changes = await previewProcessChanges(createContext(account), process, getProcessEdit(values));
    return changes.status === "draft";
  }

  const saveAction = useAsyncAction(async () => {
    const confirmation = {
      title: t("processes.returnToDraft.title"),
      message: t("processes.returnToDraft.message"),
      confirmLabel: t("processes.returnToDraft.confirm"),
    };
    if (!(await isReturningToDraft()) || (await requestConfirmation(confirmation))) {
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
  const { processId, moduleKey } = route.params ?? {};
  const query = useSnapshotQuery(async (context) => ({
    process: processId ? await getRecord(context, "processes", processId) : null,
    wasSubmitted: !!processId && (await listProcessRequests(context, processId)).length > 0,
    templates: await listTemplates(context),
    nameById: getNameById(await listRecords(context, "members")),
  }));
  return <QueryView query={query}>{(props) => <ProcessForm {...props} moduleKey={moduleKey} />}</QueryView>;
}

import { createNonConformitySchema, severitySchema, type Activity, type NonConformity } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import type { StoredFile } from "../../adapters/files";
import { ChoiceField, DateField, FilesField, SelectField, SwitchField, TextField } from "../../components/fields";
import { Page, QueryView } from "../../components/layout";
import { Button, Card, DetailRow } from "../../components/ui";
import { usePermission } from "../../hooks/useAccount";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useSnapshotQuery } from "../../hooks/useQueries";
import { useScreenTitle } from "../../hooks/useScreenTitle";
import type { CommandContext } from "../../services/context";
import { createNonConformity, updateNonConformity } from "../../services/nonConformities/commands";
import { findRecord, getRecord } from "../../services/records";
import type { ScreenProps } from "../routeTypes";

const formSchema = createNonConformitySchema
  .omit({ id: true, openedAt: true, surveyId: true })
  .extend({ files: z.array(z.custom<StoredFile>()) });
type FormValues = z.infer<typeof formSchema>;

async function saveForm(
  context: CommandContext,
  { files, activityId, siteId, assetId, ...fields }: FormValues,
  nonConformity: NonConformity | null,
): Promise<void> {
  if (nonConformity) {
    await updateNonConformity(context, nonConformity, fields);
  } else {
    await createNonConformity(context, { ...fields, activityId, siteId, assetId }, files);
  }
}

function LocationFields({ form }: { form: UseFormReturn<FormValues, unknown, FormValues> }): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const siteId = useWatch({ control, name: "siteId" });
  return (
    <>
      <SelectField
        control={control}
        name="siteId"
        label={t("values.entityType.site")}
        source={{ collection: "sites" }}
        isNullable
        onSelect={() => form.setValue("assetId", null)}
      />
      {!!siteId && (
        <SelectField
          control={control}
          name="assetId"
          label={t("values.entityType.asset")}
          source={{ collection: "assets", siteId }}
          isNullable
        />
      )}
    </>
  );
}

interface NonConformityFormProps {
  nonConformity: NonConformity | null;
  /** The activity that a new non-conformity is reported from. */
  activity: Activity | null;
  presetValues: Partial<FormValues>;
}

function NonConformityForm({ nonConformity, activity, presetValues }: NonConformityFormProps): ReactElement {
  const { t } = useTranslation();
  const canWrite = usePermission("nonConformities.write");
  const { form, submitForm } = useDraftForm({
    schema: formSchema,
    defaultValues: { description: "", severity: "medium", files: [], ...(nonConformity ?? presetValues) },
    baseRecord: nonConformity,
    saveValues: saveForm,
  });
  const { control } = form;
  useScreenTitle(t(nonConformity ? "nonConformities.editTitle" : "nonConformities.new"));
  return (
    <Page footer={<Button label={t("common.save")} onPress={submitForm} />}>
      {activity && (
        <Card>
          <DetailRow label={t("values.entityType.activity")} value={activity.title} />
        </Card>
      )}
      <TextField
        control={control}
        name="description"
        label={t("nonConformities.description")}
        hint={nonConformity ? undefined : t("nonConformities.descriptionHint")}
        isRequired
        multiline
      />
      <ChoiceField
        control={control}
        name="severity"
        label={t("nonConformities.severity")}
        options={severitySchema.options.map((value) => ({ value, label: t(`values.severity.${value}`) }))}
      />
      {!nonConformity && !activity?.siteId && <LocationFields form={form} />}
      {canWrite && (
        <>
          <SelectField
            control={control}
            name="assigneeId"
            label={t("nonConformities.assignee")}
            source={{ collection: "members", permission: "nonConformities.open" }}
            isNullable
          />
          <DateField control={control} name="dueDate" label={t("nonConformities.dueDate")} />
        </>
      )}
      {canWrite && !activity && !nonConformity?.activityId && (
        <SelectField
          control={control}
          name="processId"
          label={t("values.entityType.process")}
          source={{ collection: "processes" }}
          isNullable
        />
      )}
      {canWrite && !nonConformity?.isModelViolation && (
        <SwitchField
          control={control}
          name="isModelViolation"
          label={t("nonConformities.isModelViolation")}
          hint={t("nonConformities.violationHint")}
        />
      )}
      {!nonConformity && (
        <FilesField
          control={control}
          name="files"
          label={t("nonConformities.evidence")}
          sources={["camera", "gallery", "pdf"]}
        />
      )}
    </Page>
  );
}

export function NonConformityFormScreen({ route }: ScreenProps<"NonConformityForm">): ReactElement {
  const { nonConformityId, activityId, assetId } = route.params ?? {};
  const query = useSnapshotQuery(async (context) => ({
    nonConformity: nonConformityId ? await getRecord(context, "nonConformities", nonConformityId) : null,
    activity: await findRecord(context, "activities", activityId),
    presetValues: { activityId, assetId, siteId: (await findRecord(context, "assets", assetId))?.siteId },
  }));
  return <QueryView query={query}>{(props) => <NonConformityForm {...props} />}</QueryView>;
}

import { createModelVersionSchema, hasModelDocument, type ModelVersion } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import type { StoredFile } from "../../adapters/files";
import { DateField, FilesField, TextField } from "../../components/fields";
import { Page, QueryView } from "../../components/layout";
import { Button } from "../../components/ui";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useSnapshotQuery } from "../../hooks/useQueries";
import { useScreenTitle } from "../../hooks/useScreenTitle";
import { withMessage } from "../../locales/validation";
import { createModelVersion, updateModelVersion } from "../../services/controls/model";
import { getRecord } from "../../services/records";
import type { ScreenProps } from "../routeTypes";

const editFormSchema = createModelVersionSchema.omit({ id: true }).extend({ files: z.array(z.custom<StoredFile>()) });
const createFormSchema = editFormSchema.extend({
  files: editFormSchema.shape.files.refine(hasModelDocument, withMessage("controls.model.documentRequired")),
});

function ModelVersionForm({ modelVersion }: { modelVersion: ModelVersion | null }): ReactElement {
  const { t } = useTranslation();
  const { form, submitForm } = useDraftForm({
    schema: modelVersion ? editFormSchema : createFormSchema,
    defaultValues: { title: "", notes: "", files: [], ...modelVersion },
    baseRecord: modelVersion,
    saveValues: (context, { files, ...fields }, baseRecord) =>
      baseRecord ? updateModelVersion(context, baseRecord, fields) : createModelVersion(context, fields, files),
  });
  const { control } = form;
  useScreenTitle(t(modelVersion ? "controls.model.editTitle" : "controls.model.new"));
  return (
    <Page footer={<Button label={t("common.save")} onPress={submitForm} />}>
      <TextField
        control={control}
        name="title"
        label={t("controls.model.versionTitle")}
        hint={t("controls.model.versionTitleHint")}
        isRequired
      />
      <DateField
        control={control}
        name="resolutionDate"
        label={t("controls.model.resolutionDate")}
        hint={t("controls.model.resolutionDateHint")}
        isRequired
      />
      <TextField control={control} name="notes" label={t("controls.model.notes")} multiline />
      {!modelVersion && (
        <FilesField control={control} name="files" label={t("controls.model.document")} sources={["pdf"]} isRequired />
      )}
    </Page>
  );
}

export function ModelVersionFormScreen({ route }: ScreenProps<"ModelVersionForm">): ReactElement {
  const query = useSnapshotQuery(async (context) =>
    route.params ? getRecord(context, "modelVersions", route.params.modelVersionId) : null,
  );
  return <QueryView query={query}>{(modelVersion) => <ModelVersionForm modelVersion={modelVersion} />}</QueryView>;
}

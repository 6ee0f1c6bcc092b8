import { requiredTextSchema, type NonConformity } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import type { StoredFile } from "../../adapters/files";
import { FilesField, TextField } from "../../components/fields";
import { Page, QueryView } from "../../components/layout";
import { Button, Section, Text } from "../../components/ui";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useSnapshotQuery } from "../../hooks/useQueries";
import { updateNonConformity } from "../../services/nonConformities/commands";
import { getRecord } from "../../services/records";
import type { ScreenProps } from "../routeTypes";

const formSchema = z.object({ correctiveAction: requiredTextSchema, files: z.array(z.custom<StoredFile>()) });

function CorrectiveActionForm({ nonConformity }: { nonConformity: NonConformity }): ReactElement {
  const { t } = useTranslation();
  const { form, submitForm } = useDraftForm({
    schema: formSchema,
    defaultValues: { correctiveAction: nonConformity.correctiveAction ?? "", files: [] },
    baseRecord: nonConformity,
    saveValues: (context, { files, ...edit }, baseRecord) => updateNonConformity(context, baseRecord, edit, files),
  });
  return (
    <Page footer={<Button label={t("common.save")} onPress={submitForm} />}>
      <Section title={nonConformity.reference ?? t("values.entityType.non_conformity")}>
        <Text numberOfLines={4}>{nonConformity.description}</Text>
      </Section>
      <TextField
        control={form.control}
        name="correctiveAction"
        label={t("nonConformities.correctiveAction")}
        hint={t("nonConformities.correctiveActionHint")}
        isRequired
        multiline
      />
      <FilesField
        control={form.control}
        name="files"
        label={t("nonConformities.correctiveEvidence")}
        hint={t("nonConformities.correctiveEvidenceHint")}
        sources={["camera", "gallery", "pdf"]}
      />
    </Page>
  );
}

export function CorrectiveActionScreen({ route }: ScreenProps<"CorrectiveAction">): ReactElement {
  const query = useSnapshotQuery((context) => getRecord(context, "nonConformities", route.params.nonConformityId));
  return (
    <QueryView query={query}>{(nonConformity) => <CorrectiveActionForm nonConformity={nonConformity} />}</QueryView>
  );
}

import { closeNonConformitySchema, disciplinaryOutcomeSchema, type NonConformity } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceField, TextField } from "../../components/fields";
import { Page, QueryView } from "../../components/layout";
import { Button, Notice } from "../../components/ui";
import { useProfile } from "../../hooks/useAccount";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useSnapshotQuery } from "../../hooks/useQueries";
import { closeNonConformity } from "../../services/nonConformities/commands";
import { getRecord } from "../../services/records";
import type { ScreenProps } from "../routeTypes";

const formSchema = closeNonConformitySchema.omit({ version: true }).required();

function DisciplinaryDecisionForm({ nonConformity }: { nonConformity: NonConformity }): ReactElement {
  const { t } = useTranslation();
  const isSelfClosing = nonConformity.correctiveActionBy === useProfile().member.id;
  const { form, submitForm } = useDraftForm({
    schema: formSchema,
    defaultValues: { disciplinaryNote: "" },
    baseRecord: nonConformity,
    saveValues: (context, decision, baseRecord) => closeNonConformity(context, baseRecord, decision),
  });
  return (
    <Page footer={<Button label={t("nonConformities.close")} icon="check" onPress={submitForm} />}>
      <Notice
        tone="info"
        messages={[
          t("errors.disciplinary_outcome_required"),
          t(isSelfClosing ? "nonConformities.selfCloseMessage" : "nonConformities.closeMessage"),
        ]}
      />
      <ChoiceField
        control={form.control}
        name="disciplinaryOutcome"
        label={t("nonConformities.disciplinaryOutcome")}
        options={disciplinaryOutcomeSchema.options.map((value) => ({
          value,
          label: t(`values.disciplinaryOutcome.${value}`),
        }))}
        isRequired
      />
      <TextField
        control={form.control}
        name="disciplinaryNote"
        label={t("nonConformities.disciplinaryNote")}
        hint={t("nonConformities.disciplinaryHint")}
        isRequired
        multiline
      />
    </Page>
  );
}

/** Closes a violation of the model. */
export function DisciplinaryDecisionScreen({ route }: ScreenProps<"DisciplinaryDecision">): ReactElement {
  const query = useSnapshotQuery((context) => getRecord(context, "nonConformities", route.params.nonConformityId));
  return (
    <QueryView query={query}>{(nonConformity) => <DisciplinaryDecisionForm nonConformity={nonConformity} />}</QueryView>
  );
}

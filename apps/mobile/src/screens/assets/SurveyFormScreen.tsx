import { checklistOutcomeSchema, conditionSchema } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useController, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AssetCard } from "../../components/field/AssetCard";
import { LocationNotice } from "../../components/field/LocationNotice";
import { ChoiceField, FilesField, TextField } from "../../components/fields";
import { Page, QueryView } from "../../components/layout";
import { Button, Section } from "../../components/ui";
import { showToast } from "../../hooks/toast";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useCurrentLocation } from "../../hooks/useCurrentLocation";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useSnapshotQuery } from "../../hooks/useQueries";
import { useStatusOptions } from "../../hooks/useStatusOptions";
import { getRecord } from "../../services/records";
import type { ScreenProps } from "../routeTypes";
import {
  getDefaultValues,
  inspectedResultSchema,
  saveSurveyForm,
  surveyFormSchema,
  type SurveyFormValues,
  type SurveySubject,
} from "./surveyForm";

function RoundFields({ control }: { control: Control<SurveyFormValues, unknown, unknown> }): ReactElement {
  const { t } = useTranslation();
  const items = useWatch({ control, name: "checklistOutcomes" });
  const { field: resultField } = useController({ control, name: "result" });
  const resultOptions = useStatusOptions(inspectedResultSchema.options);
  // The short label keeps an item's three outcomes on one line of a narrow phone.
  const outcomeOptions = [
    ...resultOptions,
    { value: checklistOutcomeSchema.enum.not_applicable, label: t("field.survey.notApplicable") },
  ];
  return (
    <>
      {items.length > 0 && (
        <Section title={t("activities.checklist.title")} gap="sm">
          {items.map(({ id, text }, index) => (
            <ChoiceField
              key={id}
              control={control}
              name={`checklistOutcomes.${index}.outcome`}
              label={text}
              options={outcomeOptions}
              onSelect={(outcome) => outcome === "failed" && resultField.onChange("failed")}
            />
          ))}
        </Section>
      )}
      <ChoiceField
        control={control}
        name="result"
        label={t("field.survey.result")}
        hint={resultField.value === "failed" ? t("field.survey.nonConformityHint") : undefined}
        options={resultOptions}
        isRequired
      />
    </>
  );
}

function SurveyForm({ subject }: { subject: SurveySubject }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const location = useCurrentLocation();
  const conditionOptions = useStatusOptions(conditionSchema.options);
  const { form, submitForm } = useDraftForm({
    schema: surveyFormSchema,
    defaultValues: getDefaultValues(subject),
    baseRecord: null,
    saveValues: (context, values) => saveSurveyForm(context, values, location.coordinates),
    onSaved() {
      showToast("success", t("field.survey.saved"));
      navigation.goBack();
    },
  });
  const { control } = form;
  return (
    <Page footer={<Button label={t("common.save")} onPress={submitForm} />}>
      <AssetCard asset={subject.asset} />
      {subject.round && <RoundFields control={control} />}
      <ChoiceField
        control={control}
        name="condition"
        label={t("field.asset.condition")}
        hint={subject.round ? undefined : t("field.survey.conditionHint")}
        options={conditionOptions}
        isRequired
      />
      <TextField control={control} name="notes" label={t("field.survey.notes")} multiline />
      <FilesField control={control} name="photos" label={t("field.survey.photos")} sources={["camera", "gallery"]} />
      <LocationNotice state={location.state} />
    </Page>
  );
}

export function SurveyFormScreen({ route }: ScreenProps<"SurveyForm">): ReactElement {
  const { assetId, round } = route.params;
  const query = useSnapshotQuery(async (context) => ({
    asset: await getRecord(context, "assets", assetId),
    round: round ? await getRecord(context, "activities", round.activityId) : null,
    result: round?.result ?? null,
  }));
  return <QueryView query={query}>{(subject) => <SurveyForm subject={subject} />}</QueryView>;
}

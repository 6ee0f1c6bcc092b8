import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SelectField } from "../../components/fields";
import { EmptyState, Page, QueryView } from "../../components/layout";
import { Button } from "../../components/ui";
import { showToast } from "../../hooks/toast";
import { useProfile } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useSnapshotQuery } from "../../hooks/useQueries";
import { useScreenTitle } from "../../hooks/useScreenTitle";
import { adoptObligation } from "../../services/obligations/commands";
import { getObligationDetail, hasAvailableSubjects, type ObligationDetail } from "../../services/obligations/detail";
import type { ScreenProps } from "../routeTypes";
import { createAdoptionFormSchema, getDefaultValues } from "./adoptionForm";
import { ScheduleFields, SubjectsField } from "./AdoptionFormFields";
import { ObligationCard } from "./ObligationCard";

function AdoptionForm({ detail }: { detail: ObligationDetail }): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const navigation = useAppNavigation();
  const { obligation, process } = detail;
  const isExtension = detail.status === "adopted";
  const { form, submitForm } = useDraftForm({
    schema: createAdoptionFormSchema(obligation, profile.today),
    defaultValues: getDefaultValues(detail, profile),
    baseRecord: null,
    saveValues: (context, fields) => adoptObligation(context, obligation, fields),
    onSaved({ addedCount, skippedCount }) {
      const skippedText = skippedCount > 0 ? t("modules.adoption.skipped", { count: skippedCount }) : undefined;
      showToast("success", t("modules.adoption.added", { count: addedCount }), skippedText);
      navigation.goBack();
    },
  });
  useScreenTitle(t(isExtension ? "modules.adoption.extend" : "modules.adoption.title"));
  return (
    <Page footer={<Button label={t("modules.adoption.save")} onPress={submitForm} />}>
      <ObligationCard summary={detail} isHeader />
      <SubjectsField form={form} detail={detail} />
      <ScheduleFields form={form} obligation={obligation} />
      <SelectField
        control={form.control}
        name="assigneeId"
        label={t("activities.assignee")}
        source={{ collection: "members", permission: "activities.perform" }}
        isRequired
      />
      {!process && (
        <SelectField
          control={form.control}
          name="ownerId"
          label={t("modules.adoption.owner")}
          hint={t("modules.adoption.ownerHint")}
          source={{ collection: "members", permission: "activities.perform" }}
          isRequired
        />
      )}
    </Page>
  );
}

function NoSubjectsState({ isAdopted }: { isAdopted: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return isAdopted ? (
    <EmptyState
      title={t("modules.adoption.fullyCovered")}
      action={{ label: t("common.done"), onPress: navigation.goBack }}
    />
  ) : (
    <EmptyState
      title={t("modules.adoption.noSites")}
      message={t("modules.adoption.noSitesHint")}
      action={{ label: t("field.site.new"), onPress: () => navigation.replace("SiteForm", {}) }}
    />
  );
}

export function AdoptionFormScreen({ route }: ScreenProps<"AdoptionForm">): ReactElement {
  const query = useSnapshotQuery((context) => getObligationDetail(context, route.params.obligationKey));
  return (
    <QueryView query={query}>
      {(detail) =>
        hasAvailableSubjects(detail) ? (
          <AdoptionForm detail={detail} />
        ) : (
          <NoSubjectsState isAdopted={detail.status === "adopted"} />
        )
      }
    </QueryView>
  );
}

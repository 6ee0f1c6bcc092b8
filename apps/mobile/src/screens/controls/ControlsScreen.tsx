import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PreventionSection, SupervisionSection } from "./ControlSections";
import { GapSection } from "./GapSection";
import { UnreadModelNotice } from "../../components/controls/AcknowledgementNotice";
import { Page, QueryView } from "../../components/layout";
import { Card, ListRow, Notice } from "../../components/ui";
import { usePermission } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useCacheQuery } from "../../hooks/useQueries";
import { useRefresh } from "../../hooks/useRefresh";
import { getControlsOverview, type ControlsOverview } from "../../services/controls/overview";

function ControlsView({ overview }: { overview: ControlsOverview }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const refresh = useRefresh();
  const seesAllRecords = usePermission("records.readAll");
  const { model } = overview;
  return (
    <Page refresh={refresh}>
      {model?.isAcknowledgementDue && <UnreadModelNotice modelVersionId={model.modelVersion.id} />}
      <Card>
        <ListRow
          icon="menu-book"
          title={t("controls.model.title")}
          description={
            model ? t("controls.model.summary", { title: model.modelVersion.title }) : t("controls.model.noneInForce")
          }
          onPress={() => navigation.navigate("ModelVersionList")}
        />
        <ListRow
          icon="campaign"
          title={t("controls.whistleblowing.title")}
          description={t("controls.whistleblowing.summary")}
          onPress={() => navigation.navigate("Whistleblowing")}
        />
      </Card>
      {seesAllRecords && (
        <>
          <GapSection overview={overview} />
          <PreventionSection overview={overview} />
          <SupervisionSection />
          <Notice tone="neutral" messages={[t("controls.notice")]} />
        </>
      )}
    </Page>
  );
}

export function ControlsScreen(): ReactElement {
  const query = useCacheQuery(["getControlsOverview"], getControlsOverview);
  return <QueryView query={query}>{(overview) => <ControlsView overview={overview} />}</QueryView>;
}

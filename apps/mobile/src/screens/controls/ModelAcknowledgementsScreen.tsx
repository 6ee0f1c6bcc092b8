import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListPage } from "../../components/layout";
import { Card, Chip, ChipRow, ListRow, SectionLabel } from "../../components/ui";
import { useFormatter } from "../../hooks/useFormatter";
import { useCacheQuery } from "../../hooks/useQueries";
import { getModelVersionDetail } from "../../services/controls/model";
import type { ScreenProps } from "../routeTypes";

const VIEWS = ["missing", "recorded"] as const;

export function ModelAcknowledgementsScreen({ route }: ScreenProps<"ModelAcknowledgements">): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { modelVersionId } = route.params;
  const [selectedView, setSelectedView] = useState<(typeof VIEWS)[number]>("missing");
  const {
    data: detail,
    error,
    refetch,
  } = useCacheQuery(["getModelVersionDetail", modelVersionId], (context) =>
    getModelVersionDetail(context, modelVersionId),
  );
  const recipients = detail?.recipients.filter(
    ({ acknowledgedAt }) => selectedView === (acknowledgedAt ? "recorded" : "missing"),
  );
  return (
    <ListPage
      query={{ data: recipients, error, refetch }}
      getKey={({ member }) => member.id}
      renderItem={({ member, acknowledgedAt }) => (
        <Card>
          <ListRow
            icon={acknowledgedAt ? "check" : "hourglass-empty"}
            tone={acknowledgedAt ? "success" : "warning"}
            title={member.displayName}
            description={acknowledgedAt ? formatDateTime(acknowledgedAt) : t(`values.role.${member.role}`)}
          />
        </Card>
      )}
      filters={
        <ChipRow>
          {VIEWS.map((view) => (
            <Chip
              key={view}
              label={t(`controls.model.view.${view}`)}
              isSelected={view === selectedView}
              onPress={() => setSelectedView(view)}
            />
          ))}
        </ChipRow>
      }
      header={detail && <SectionLabel title={detail.modelVersion.title} detail={String(recipients?.length)} />}
      emptyState={{ title: t(`controls.model.emptyView.${selectedView}`) }}
    />
  );
}

import type { ModelVersion } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RecordCard } from "../../components/layout";
import { Badge, StatusBadge, Text } from "../../components/ui";
import { useProfile } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useFormatter } from "../../hooks/useFormatter";

interface ModelVersionCardProps {
  modelVersion: ModelVersion;
  isInForce: boolean;
  /** As the header of the detail screen, the card has all of the notes and opens nothing. */
  isHeader?: boolean;
}

function VersionBadge({ modelVersion, isInForce }: ModelVersionCardProps): ReactElement {
  const { t } = useTranslation();
  const { today } = useProfile();
  if (modelVersion.archivedAt !== null) {
    return <StatusBadge status="archived" />;
  }
  if (isInForce) {
    return <Badge label={t("controls.model.inForce")} tone="info" />;
  }
  return (
    <Badge
      label={t(modelVersion.resolutionDate > today ? "controls.model.future" : "controls.model.superseded")}
      tone="neutral"
    />
  );
}

export function ModelVersionCard({ modelVersion, isInForce, isHeader = false }: ModelVersionCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate } = useFormatter();
  return (
    <RecordCard
      reference={t("controls.model.resolution", { date: formatDate(modelVersion.resolutionDate) })}
      badges={<VersionBadge modelVersion={modelVersion} isInForce={isInForce} />}
      title={modelVersion.title}
      onPress={
        isHeader ? undefined : () => navigation.navigate("ModelVersionDetail", { modelVersionId: modelVersion.id })
      }
    >
      {!!modelVersion.notes && (
        <Text variant="small" color="textSecondary" numberOfLines={isHeader ? undefined : 2}>
          {modelVersion.notes}
        </Text>
      )}
    </RecordCard>
  );
}

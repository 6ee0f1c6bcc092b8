import type { RiskMapEntry } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RecordCard } from "../../components/layout";
import { Badge, Row, Text, TONE_BY_LEVEL } from "../../components/ui";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useLanguage } from "../../hooks/useFormatter";

// No status is green: a mapped family is a known risk, not a prevented one.
const TONE_BY_OFFENSE_STATUS = { mapped: "info", not_assessed: "warning", excluded: "neutral" } as const;

interface OffenseFamilyCardProps {
  entry: RiskMapEntry;
  /** As the header of the detail screen, the card has the catalog's note and opens nothing. */
  isHeader?: boolean;
}

export function OffenseFamilyCard({
  entry: { family, status, processCounts, exclusion },
  isHeader = false,
}: OffenseFamilyCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const language = useLanguage();
  const note = isHeader ? family.note?.[language] : status === "excluded" && exclusion?.reason;
  return (
    <RecordCard
      reference={isHeader ? family.legalReference : t("controls.article", { article: family.article })}
      badges={<Badge label={t(`controls.riskMap.status.${status}`)} tone={TONE_BY_OFFENSE_STATUS[status]} />}
      title={family.name[language]}
      onPress={isHeader ? undefined : () => navigation.navigate("OffenseFamily", { offenseKey: family.key })}
    >
      {processCounts.length > 0 && (
        <Row gap="xs" isWrapping>
          {processCounts.map(({ riskLevel, processCount }) => (
            <Badge
              key={riskLevel}
              label={t("controls.riskMap.processCount", {
                level: t(`values.riskLevel.${riskLevel}`),
                count: processCount,
              })}
              tone={TONE_BY_LEVEL[riskLevel]}
            />
          ))}
        </Row>
      )}
      {!!note && (
        <Text variant="small" color="textSecondary" numberOfLines={isHeader ? undefined : 2}>
          {note}
        </Text>
      )}
    </RecordCard>
  );
}

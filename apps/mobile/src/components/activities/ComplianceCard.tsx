import { calculateCompliancePercentage, findModule, type ComplianceCounts } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Svg, { Rect } from "react-native-svg";

import { useFormatter, useLanguage } from "../../hooks/useFormatter";
import type { Compliance, MonthlyCompliance } from "../../services/compliance";
import { radius, useColors } from "../../theme";
import { Column, Row, Section, Text } from "../ui";

const BAR_WIDTH = 28;
const BAR_HEIGHT = 88;
// Six columns share the width, so their labels cannot grow as far as other text.
const MAX_LABEL_SCALE = 1.3;

export function formatCompliancePercentage(counts: ComplianceCounts): string {
  const percentage = calculateCompliancePercentage(counts);
  return percentage === null ? "—" : `${percentage}%`;
}

function MonthBar({ counts }: { counts: MonthlyCompliance }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const month = useFormatter().formatMonth(counts.month);
  const percentage = calculateCompliancePercentage(counts);
  const height = ((percentage ?? 0) / 100) * BAR_HEIGHT;
  const label =
    percentage === null
      ? t("dashboard.compliance.monthEmpty", { month })
      : t("dashboard.compliance.monthValue", { month, percentage });
  return (
    <Column isFlexible align="center" gap="xs" accessible role="img" aria-label={label}>
      <Text variant="caption" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {formatCompliancePercentage(counts)}
      </Text>
      <Svg width={BAR_WIDTH} height={BAR_HEIGHT}>
        <Rect width={BAR_WIDTH} height={BAR_HEIGHT} rx={radius.badge} fill={colors.inset} />
        <Rect y={BAR_HEIGHT - height} width={BAR_WIDTH} height={height} rx={radius.badge} fill={colors.primary} />
      </Svg>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {month}
      </Text>
    </Column>
  );
}

export function ComplianceCard({
  compliance: { months, total, omittedModuleKeys },
}: {
  compliance: Compliance;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const omittedModules = omittedModuleKeys.map((moduleKey) => findModule(moduleKey)?.name[language]).join(", ");
  return (
    <Section title={t("dashboard.compliance.title")} gap="md">
      <Row gap="md">
        <Text variant="display" color="primary" style={{ flexShrink: 0 }}>
          {formatCompliancePercentage(total)}
        </Text>
        <Text variant="small" color="textSecondary">
          {total.dueCount === 0
            ? t("dashboard.compliance.nothingDue")
            : t("dashboard.compliance.fraction", { ...total })}
        </Text>
      </Row>
      <Row gap="xs">
        {months.map((counts) => (
          <MonthBar key={counts.month} counts={counts} />
        ))}
      </Row>
      {omittedModules !== "" && (
        <Text variant="small" color="warning">
          {t("dashboard.compliance.omittedModules", { modules: omittedModules })}
        </Text>
      )}
    </Section>
  );
}

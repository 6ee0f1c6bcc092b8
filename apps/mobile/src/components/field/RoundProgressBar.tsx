import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { RoundProgress } from "../../services/rounds/list";
import { Column, ProgressBar, Row, Text } from "../ui";

export function RoundProgressBar({ recordedCount, assetCount }: RoundProgress): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Row justify="space-between" isWrapping style={{ rowGap: 0 }}>
        <Text variant="small" color="textSecondary">
          {t("field.round.checkedAssets")}
        </Text>
        <Text variant="strong">{t("field.round.progress", { recordedCount, assetCount })}</Text>
      </Row>
      <ProgressBar label={t("field.round.checkedAssets")} fraction={recordedCount / Math.max(assetCount, 1)} />
    </Column>
  );
}

import type { ImportResult } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card, Column, Row, Text } from "../../components/ui";
import { useHasLargeText } from "../../hooks/useHasLargeText";

export const TONE_BY_OUTCOME = {
  created: "success",
  updated: "info",
  unchanged: "neutral",
  invalid: "danger",
} as const;

export function OutcomeCounts({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation();
  const flexBasis = useHasLargeText() ? "100%" : "40%";
  const outcomes = [
    { outcome: "created", count: result.createdCount },
    { outcome: "updated", count: result.updatedCount },
    { outcome: "unchanged", count: result.unchangedCount },
    { outcome: "invalid", count: result.invalidRowCount },
  ] as const;
  return (
    <Row isWrapping align="stretch">
      {outcomes.map(({ outcome, count }) => {
        const label = t(`imports.${result.isApplied ? "result" : "preview"}.${outcome}`);
        return (
          <Card key={outcome} style={{ flexGrow: 1, flexBasis }}>
            <Column accessible aria-label={`${label}: ${count}`}>
              <Text variant="display" color={count > 0 ? TONE_BY_OUTCOME[outcome] : "textSecondary"}>
                {count}
              </Text>
              <Text variant="small" color="textSecondary">
                {label}
              </Text>
            </Column>
          </Card>
        );
      })}
    </Row>
  );
}

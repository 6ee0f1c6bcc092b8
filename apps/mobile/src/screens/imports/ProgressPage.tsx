import type { ImportProgress } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { StepHeader, type ImportStep } from "./StepHeader";
import { Page } from "../../components/layout";
import { Card, Notice, ProgressBar, Row, Text, useNamedColor } from "../../components/ui";

/** `progress` is null until the server has reported any. */
export function ProgressPage({ step, progress }: { step: ImportStep; progress: ImportProgress | null }): ReactElement {
  const { t } = useTranslation();
  const spinnerColor = useNamedColor("primary");
  const { phase = "reading", processedRowCount = 0, rowCount = 0 } = progress ?? {};
  const label = t(`imports.progress.${phase}`);
  return (
    <Page>
      <StepHeader step={step} />
      <Card gap="md">
        <Row justify="space-between" aria-live="polite">
          <Text variant="strong">{label}</Text>
          <ActivityIndicator color={spinnerColor} />
        </Row>
        <ProgressBar label={label} fraction={rowCount > 0 ? processedRowCount / rowCount : 0} />
        {rowCount > 0 && (
          <Text variant="small" color="textSecondary">
            {t("imports.progress.rowCount", { processedRowCount, rowCount })}
          </Text>
        )}
      </Card>
      {step === "run" && progress && <Notice tone="info" messages={[t("imports.progress.continues")]} />}
    </Page>
  );
}

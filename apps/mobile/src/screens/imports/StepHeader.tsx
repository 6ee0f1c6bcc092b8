import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Column, Text } from "../../components/ui";

const STEPS = ["mapping", "preview", "run"] as const;
export type ImportStep = (typeof STEPS)[number];

export function StepHeader({ step }: { step: ImportStep }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Text variant="section" color="textSecondary">
        {t("imports.stepCount", { number: STEPS.indexOf(step) + 1, total: STEPS.length })}
      </Text>
      <Text variant="title" role="heading">
        {t(`imports.steps.${step}`)}
      </Text>
    </Column>
  );
}

import type { Process } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Section, Text } from "../ui";

export function ProtocolSection({ process }: { process: Process }): ReactElement | null {
  const { t } = useTranslation();
  return process.protocol === "" ? null : (
    <Section title={t("processes.protocol")}>
      <Text variant="small">{process.protocol}</Text>
    </Section>
  );
}

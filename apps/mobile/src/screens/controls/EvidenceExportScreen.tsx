import { addCalendarMonths, getStartOfMonth } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PeriodFields, periodSchema } from "../../components/audit/PeriodFields";
import { Page } from "../../components/layout";
import { Button, ListRow, Notice, Section } from "../../components/ui";
import { useProfile } from "../../hooks/useAccount";
import { useServerCommand } from "../../hooks/useCommand";
import { useLanguage } from "../../hooks/useFormatter";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { shareEvidenceExport } from "../../services/controls/supervisory";

const DEFAULT_MONTH_COUNT = 3;

export function EvidenceExportScreen(): ReactElement {
  const { t } = useTranslation();
  const { today } = useProfile();
  const language = useLanguage();
  const exportAction = useServerCommand(shareEvidenceExport);
  const form = useSchemaForm(periodSchema, {
    from: addCalendarMonths(getStartOfMonth(today), -DEFAULT_MONTH_COUNT),
    to: today,
  });
  const submitForm = form.handleSubmit((period) => exportAction.run({ ...period, language }));
  return (
    <Page
      footer={
        <Button
          label={t("controls.export.share")}
          icon="ios-share"
          isLoading={exportAction.isRunning}
          onPress={submitForm}
        />
      }
    >
      <PeriodFields control={form.control} />
      <Section title={t("controls.export.contents")}>
        <ListRow icon="picture-as-pdf" title={t("controls.export.report")} />
        <ListRow icon="table-chart" title={t("controls.export.lists")} />
        <ListRow icon="attach-file" title={t("controls.export.files")} />
        <ListRow icon="fingerprint" title={t("controls.export.events")} />
      </Section>
      <Notice tone="info" messages={[t("controls.export.notice")]} />
    </Page>
  );
}

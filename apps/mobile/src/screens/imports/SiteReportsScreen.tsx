import { addCalendarMonths, getAssetCategoryName, type Site } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { PeriodFields, periodSchema } from "../../components/audit/PeriodFields";
import { SelectField } from "../../components/fields";
import { Page, QueryView, RecordCard } from "../../components/layout";
import { Button, Section, Text } from "../../components/ui";
import { usePermission, useProfile } from "../../hooks/useAccount";
import { useServerCommand } from "../../hooks/useCommand";
import { useLanguage } from "../../hooks/useFormatter";
import { useCacheQuery } from "../../hooks/useQueries";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { countAssetsByCategory, type CategoryCount } from "../../services/assets/list";
import { shareAssetLabels, shareInspectionRegister } from "../../services/imports/exports";
import { getRecord } from "../../services/records";
import type { ScreenProps } from "../routeTypes";

const DEFAULT_MONTH_COUNT = 12;

function LabelForm({ site, categoryCounts }: { site: Site; categoryCounts: CategoryCount[] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const shareAction = useServerCommand(shareAssetLabels);
  const form = useSchemaForm(z.object({ category: z.string() }), { category: "" });
  const submitForm = form.handleSubmit(({ category }) =>
    shareAction.run(site, { category: category || undefined, language }, t("imports.fileNames.labels")),
  );
  const totalCount = categoryCounts.reduce((sum, { assetCount }) => sum + assetCount, 0);
  const options = [{ category: "", assetCount: totalCount }, ...categoryCounts].map(({ category, assetCount }) => ({
    value: category,
    label: category ? getAssetCategoryName(category, language) : t("imports.reports.allCategories"),
    description: t("imports.reports.labelCount", { count: assetCount }),
  }));
  return (
    <>
      <SelectField control={form.control} name="category" label={t("imports.fields.category")} source={options} />
      <Button
        label={t("imports.reports.shareLabels")}
        icon="qr-code-2"
        isLoading={shareAction.isRunning}
        onPress={submitForm}
      />
    </>
  );
}

function RegisterForm({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const { today } = useProfile();
  const language = useLanguage();
  const shareAction = useServerCommand(shareInspectionRegister);
  const form = useSchemaForm(periodSchema, { from: addCalendarMonths(today, -DEFAULT_MONTH_COUNT), to: today });
  const submitForm = form.handleSubmit((period) =>
    shareAction.run(site, { ...period, language }, t("imports.fileNames.register")),
  );
  return (
    <>
      <PeriodFields control={form.control} />
      <Button
        label={t("imports.reports.shareRegister")}
        icon="picture-as-pdf"
        isLoading={shareAction.isRunning}
        onPress={submitForm}
      />
    </>
  );
}

export function SiteReportsScreen({ route }: ScreenProps<"SiteReports">): ReactElement {
  const { t } = useTranslation();
  const { siteId } = route.params;
  const canReadRegister = usePermission("records.readAll");
  const query = useCacheQuery(["siteReports", siteId], async (context) => ({
    site: await getRecord(context, "sites", siteId),
    categoryCounts: await countAssetsByCategory(context, { siteId }),
  }));
  return (
    <QueryView query={query}>
      {({ site, categoryCounts }) => (
        <Page>
          <RecordCard title={site.name} facts={[{ icon: "place", text: site.addressText }]} />
          <Section title={t("imports.reports.labels")} gap="md">
            <Text variant="small" color="textSecondary">
              {t(categoryCounts.length > 0 ? "imports.reports.labelsHint" : "imports.reports.noAssets")}
            </Text>
            {categoryCounts.length > 0 && <LabelForm site={site} categoryCounts={categoryCounts} />}
          </Section>
          {canReadRegister && (
            <Section title={t("imports.reports.register")} gap="md">
              <Text variant="small" color="textSecondary">
                {t("imports.reports.registerHint")}
              </Text>
              <RegisterForm site={site} />
            </Section>
          )}
        </Page>
      )}
    </QueryView>
  );
}

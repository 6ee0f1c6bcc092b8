import { formatSector, languageSchema, organizationSchema, SECTORS } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

// The output of `Intl.supportedValuesOf("timeZone")`, which Hermes lacks, with Europe first.
import TIME_ZONES from "./timeZones.json";
import { ChoiceField, SelectField, TextField } from "../../components/fields";
import { Page } from "../../components/layout";
import { Button } from "../../components/ui";
import { useProfile } from "../../hooks/useAccount";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useLanguage } from "../../hooks/useFormatter";
import type { Option } from "../../services/options";
import { updateOrganization } from "../../services/organization";

const organizationFormSchema = organizationSchema.pick({ name: true, sector: true, timeZone: true, language: true });

/** The API accepts values outside the lists, so `currentValue` is always an option. */
function buildOptions(values: string[], currentValue: string, getLabel: (value: string) => string): Option[] {
  return [...new Set([...values, currentValue])].map((value) => ({ value, label: getLabel(value) }));
}

export function OrganizationFormScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { organization } = useProfile();
  const { form, submitForm } = useDraftForm({
    schema: organizationFormSchema,
    defaultValues: organization,
    baseRecord: organization,
    saveValues: (context, values, baseOrganization) => updateOrganization(context, baseOrganization, values),
  });
  const { control } = form;
  const sectorKeys = SECTORS.map(({ key }) => key);
  return (
    <Page footer={<Button label={t("common.save")} onPress={submitForm} />}>
      <TextField control={control} name="name" label={t("organization.name")} isRequired />
      <SelectField
        control={control}
        name="sector"
        label={t("organization.details.sector")}
        hint={t("organization.details.sectorHint")}
        source={buildOptions(sectorKeys, organization.sector, (sector) => formatSector(sector, { language }))}
      />
      <SelectField
        control={control}
        name="timeZone"
        label={t("organization.details.timeZone")}
        hint={t("organization.details.timeZoneHint")}
        source={buildOptions(TIME_ZONES, organization.timeZone, (timeZone) => timeZone.replaceAll("_", " "))}
      />
      <ChoiceField
        control={control}
        name="language"
        label={t("organization.details.language")}
        hint={t("organization.details.languageHint")}
        options={languageSchema.options.map((value) => ({ value, label: t(`values.language.${value}`) }))}
      />
    </Page>
  );
}

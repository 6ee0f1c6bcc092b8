import {
  calculateFirstDueDate,
  getAssetCategoryName,
  isCertificateObligation,
  listAdoptionDateTypes,
  type AdoptionDateType,
  type Obligation,
} from "@ottempera/domain";
import type { ReactElement } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { getDefaultDate, type AdoptionFormValues } from "./adoptionForm";
import { DateField, FieldFrame, SelectField, TextField } from "../../components/fields";
import { Chip, Notice, Row } from "../../components/ui";
import { useProfile } from "../../hooks/useAccount";
import { useFormatter, useLanguage } from "../../hooks/useFormatter";
import type { AdoptionFields } from "../../services/obligations/commands";
import type { ObligationDetail } from "../../services/obligations/detail";

type AdoptionForm = UseFormReturn<AdoptionFormValues, unknown, AdoptionFields>;

export function SubjectsField({ form, detail }: { form: AdoptionForm; detail: ObligationDetail }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { subjectType, assetCategory } = detail.obligation;
  if (subjectType === "organization") {
    return null;
  }
  const lacksAssets = detail.status !== "adopted" && detail.availableSites.every(({ assetCount }) => assetCount === 0);
  const fieldProps = {
    control: form.control,
    name: "subjects",
    label: t(`modules.adoption.subjects.${subjectType}`),
    hint:
      assetCategory && lacksAssets
        ? t("modules.adoption.noAssetsHint", { category: getAssetCategoryName(assetCategory, language) })
        : t(`modules.adoption.subjectsHint.${subjectType}`),
    isRequired: true,
  } as const;
  if (subjectType === "person" || subjectType === "contractor") {
    return <TextField {...fieldProps} multiline autoCapitalize="words" autoCorrect={false} />;
  }
  const unitOptions = detail.availableUnitNames.map((name) => ({ value: name, label: name }));
  const siteOptions = detail.availableSites.map(({ siteId, name, assetCount }) => ({
    value: siteId,
    label: name,
    description: subjectType === "asset" ? t("modules.assetCount", { count: assetCount }) : undefined,
  }));
  return (
    <SelectField {...fieldProps} isMultiple isNullable source={subjectType === "unit" ? unitOptions : siteOptions} />
  );
}

interface ScheduleFieldsProps {
  form: AdoptionForm;
  obligation: Obligation;
}

/** Shows the due date that results from a past completion or an expiry, and warns of one that has passed. */
function FirstDueDateNotice({ form, obligation }: ScheduleFieldsProps): ReactElement | null {
  const { t } = useTranslation();
  const { today } = useProfile();
  const { formatDate } = useFormatter();
  const [variantText, dateType, date] = useWatch({ control: form.control, name: ["variantIndex", "dateType", "date"] });
  if (date === null || (obligation.intervalVariants.length > 0 && variantText === undefined)) {
    return null;
  }
  const variantIndex = variantText === undefined ? undefined : Number(variantText);
  const dueDate = calculateFirstDueDate(obligation, { variantIndex, dateType, date });
  if (dueDate < today) {
    return (
      <Notice tone="warning" messages={[t("modules.adoption.firstDueDatePassed", { date: formatDate(dueDate) })]} />
    );
  }
  return dateType === "first_due" ? null : (
    <Notice tone="info" messages={[t("modules.adoption.firstDueDate", { date: formatDate(dueDate) })]} />
  );
}

export function ScheduleFields({ form, obligation }: ScheduleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { today } = useProfile();
  const { formatInterval } = useFormatter();
  const { control } = form;
  const dateType = useWatch({ control, name: "dateType" });
  const dateTypes = listAdoptionDateTypes(obligation);
  const variantOptions = obligation.intervalVariants.map(({ intervalMonths, appliesWhen }, index) => ({
    value: String(index),
    label: appliesWhen[language],
    description: formatInterval(intervalMonths),
  }));
  const leavesCertificateMissing = isCertificateObligation(obligation) && dateType === "first_due";

  // The date is reset because its meaning changes.
  function selectDateType(selectedType: AdoptionDateType): void {
    if (selectedType !== dateType) {
      form.setValue("dateType", selectedType, { shouldDirty: true });
      form.setValue("date", getDefaultDate(obligation, selectedType, today));
      form.clearErrors("date");
    }
  }

  return (
    <>
      {variantOptions.length > 0 && (
        <SelectField
          control={control}
          name="variantIndex"
          label={t("modules.adoption.variant")}
          hint={t("modules.adoption.variantHint")}
          source={variantOptions}
          isRequired
        />
      )}
      {dateTypes.length > 1 && (
        <FieldFrame label={t("modules.adoption.startFrom")}>
          <Row isWrapping style={{ rowGap: 0 }}>
            {dateTypes.map((type) => (
              <Chip
                key={type}
                label={t(`modules.adoption.dateType.${type}`)}
                isSelected={type === dateType}
                onPress={() => selectDateType(type)}
              />
            ))}
          </Row>
        </FieldFrame>
      )}
      <DateField
        control={control}
        name="date"
        label={t(`modules.adoption.date.${dateType}`)}
        hint={leavesCertificateMissing ? t("modules.adoption.missingCertificateHint") : undefined}
        isRequired
      />
      <FirstDueDateNotice form={form} obligation={obligation} />
    </>
  );
}

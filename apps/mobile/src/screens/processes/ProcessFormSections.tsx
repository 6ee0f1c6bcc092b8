// The optional sections of the process form. Each reads the enclosing `FormProvider`.
import { OFFENSE_FAMILIES, STANDARDS } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useFieldArray, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ProcessFormValues } from "./processForm";
import { OptionalTextField, SelectField, TextField } from "../../components/fields";
import { AmountField } from "../../components/processes/AmountField";
import { Button, Card, Column, IconButton, SectionLabel } from "../../components/ui";
import { useLanguage } from "../../hooks/useFormatter";

export function ControlFields(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control } = useFormContext<ProcessFormValues>();
  const offenseOptions = OFFENSE_FAMILIES.map(({ key, name, article }) => ({
    value: key,
    label: name[language],
    description: t("controls.article", { article }),
  }));
  return (
    <>
      <SectionLabel title={t("processes.controls")} />
      <AmountField
        control={control}
        name="amountCents"
        label={t("processes.amountInEuros")}
        hint={t("processes.amountHint")}
      />
      <OptionalTextField control={control} name="counterparty" label={t("processes.counterparty")} />
      <SelectField
        control={control}
        name="offenseKeys"
        label={t("processes.offenseFamilies")}
        source={offenseOptions}
        isMultiple
      />
      <TextField
        control={control}
        name="protocol"
        label={t("processes.protocol")}
        hint={t("processes.protocolHint")}
        multiline
      />
    </>
  );
}

export function LinkFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<ProcessFormValues>();
  return (
    <>
      <SectionLabel title={t("processes.links")} />
      <SelectField
        control={control}
        name="siteIds"
        label={t("processes.sites")}
        source={{ collection: "sites" }}
        isMultiple
      />
      <SelectField
        control={control}
        name="assetIds"
        label={t("processes.assets")}
        source={{ collection: "assets" }}
        isMultiple
      />
    </>
  );
}

export function IsoClauseFields(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control } = useFormContext<ProcessFormValues>();
  const { fields, append, remove } = useFieldArray({ control, name: "isoClauses" });
  const standardOptions = STANDARDS.map(({ key, name, subject }) => ({
    value: key,
    label: name,
    description: subject[language],
  }));
  return (
    <Column gap="sm">
      <SectionLabel title={t("processes.isoClauses.title")} />
      {fields.map((field, index) => {
        const label = t("processes.isoClauses.clause", { number: index + 1 });
        return (
          <Card key={field.id} gap="md">
            <SelectField
              control={control}
              name={`isoClauses.${index}.standard`}
              label={t("processes.isoClauses.standard", { number: index + 1 })}
              source={standardOptions}
              isRequired
            />
            <TextField
              control={control}
              name={`isoClauses.${index}.clause`}
              label={label}
              placeholder={t("processes.isoClauses.clauseHint")}
              keyboardType="numbers-and-punctuation"
              isRequired
              accessory={
                <IconButton
                  icon="delete-outline"
                  label={t("common.removeItem", { name: label })}
                  onPress={() => remove(index)}
                />
              }
            />
          </Card>
        );
      })}
      <Button
        label={t("processes.isoClauses.add")}
        variant="secondary"
        icon="add"
        onPress={() => append({ standard: "", clause: "" }, { shouldFocus: false })}
      />
    </Column>
  );
}

import { ApiError, conditionSchema, type Asset } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceField, OptionalTextField, SelectField } from "../../components/fields";
import { EmptyState, Page, QueryView } from "../../components/layout";
import { Button } from "../../components/ui";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useSnapshotQuery } from "../../hooks/useQueries";
import { useScreenTitle } from "../../hooks/useScreenTitle";
import { useStatusOptions } from "../../hooks/useStatusOptions";
import type { CommandContext } from "../../services/context";
import { getRecord, listRecords } from "../../services/records";
import type { ScreenProps } from "../routeTypes";
import { CategoryField, CodeField } from "./AssetFields";
import { assetFormSchema, getDefaultValues, saveAssetForm, type AssetFormValues } from "./assetForm";

interface AssetFormProps {
  asset: Asset | null;
  presetValues: Partial<AssetFormValues>;
}

function AssetForm({ asset, presetValues }: AssetFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const conditionOptions = useStatusOptions(conditionSchema.options);
  const { form, submitForm } = useDraftForm({
    schema: assetFormSchema,
    defaultValues: getDefaultValues(asset, presetValues),
    baseRecord: asset,
    saveValues,
    onSaved: asset ? undefined : (assetId) => navigation.replace("AssetDetail", { assetId }),
  });
  const { control } = form;
  useScreenTitle(t(asset ? "field.asset.edit" : "field.asset.new"));

  async function saveValues(
    context: CommandContext,
    values: AssetFormValues,
    baseAsset: Asset | null,
  ): Promise<string> {
    try {
      return await saveAssetForm(context, values, baseAsset);
    } catch (error) {
      if (error instanceof ApiError && error.code === "duplicate_asset_code") {
        form.setError("code", { message: getErrorMessage(error) }, { shouldFocus: true });
      }
      throw error;
    }
  }

  return (
    <Page footer={<Button label={t("common.save")} onPress={submitForm} />}>
      <CodeField control={control} />
      <SelectField
        control={control}
        name="siteId"
        label={t("values.entityType.site")}
        source={{ collection: "sites" }}
        isRequired
      />
      <CategoryField control={control} />
      <OptionalTextField control={control} name="name" label={t("field.name")} />
      <OptionalTextField
        control={control}
        name="position"
        label={t("field.asset.position")}
        hint={t("field.asset.positionHint")}
      />
      <OptionalTextField
        control={control}
        name="serialNumber"
        label={t("field.asset.serialNumber")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {!asset?.lastSurveyAt && (
        <ChoiceField control={control} name="condition" label={t("field.asset.condition")} options={conditionOptions} />
      )}
    </Page>
  );
}

export function AssetFormScreen({ route, navigation }: ScreenProps<"AssetForm">): ReactElement {
  const { t } = useTranslation();
  const { assetId, ...presetValues } = route.params;
  const query = useSnapshotQuery(async (context) => {
    const [firstSite, secondSite] = await listRecords(context, "sites", undefined, 2);
    return {
      asset: assetId ? await getRecord(context, "assets", assetId) : null,
      hasSites: firstSite !== undefined,
      siteId: presetValues.siteId ?? (secondSite ? undefined : firstSite?.id),
    };
  });
  return (
    <QueryView query={query}>
      {({ asset, hasSites, siteId }) =>
        hasSites ? (
          <AssetForm asset={asset} presetValues={{ ...presetValues, siteId }} />
        ) : (
          <EmptyState
            title={t("field.site.empty")}
            message={t("field.asset.siteRequired")}
            action={{ label: t("field.site.new"), onPress: () => navigation.replace("SiteForm", {}) }}
          />
        )
      }
    </QueryView>
  );
}

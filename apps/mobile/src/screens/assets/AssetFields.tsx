import { MODULES, parseAssetLabelPayload } from "@ottempera/domain";
import { useState, type ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { AssetFormValues } from "./assetForm";
import type { ScannedBarcode } from "../../adapters/camera";
import { Viewfinder } from "../../components/field/Viewfinder";
import { SelectField, TextField } from "../../components/fields";
import { IconButton, Sheet } from "../../components/ui";
import { showToast } from "../../hooks/toast";
import { useProfile } from "../../hooks/useAccount";
import { useCategoryOptions } from "../../hooks/useCategoryOptions";
import { useAdapters } from "../../hooks/useRuntime";
import { radius } from "../../theme";

const VIEWFINDER_HEIGHT = 400;
/** No category is blank, so this option cannot collide with one. */
const CUSTOM_CATEGORY_OPTION = "";

interface AssetFieldProps {
  control: Control<AssetFormValues, unknown, unknown>;
}

export function CodeField({ control }: AssetFieldProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const { field } = useController({ control, name: "code" });
  const [isScanning, setIsScanning] = useState(false);

  function applyBarcode({ data }: ScannedBarcode): Promise<void> {
    if (parseAssetLabelPayload(data) !== null) {
      showToast("error", t("field.scanner.labelIsNotCode"));
      return system.playHaptic("error");
    }
    field.onChange(data);
    setIsScanning(false);
    return system.playHaptic("success");
  }

  return (
    <>
      <TextField
        control={control}
        name="code"
        label={t("field.asset.code")}
        hint={t("field.asset.codeHint")}
        isRequired
        autoCapitalize="characters"
        autoCorrect={false}
        accessory={
          <IconButton
            icon="qr-code-scanner"
            color="primary"
            label={t("field.scanner.scanCode")}
            onPress={() => setIsScanning(true)}
          />
        }
      />
      {isScanning && (
        <Sheet title={t("field.scanner.scanCode")} onClose={() => setIsScanning(false)}>
          <View style={{ height: VIEWFINDER_HEIGHT, borderRadius: radius.card, overflow: "hidden" }}>
            <Viewfinder onScan={applyBarcode} />
          </View>
        </Sheet>
      )}
    </>
  );
}

/** Offers the categories of the enabled modules and those in use, or takes the user's own text. */
export function CategoryField({ control }: AssetFieldProps): ReactElement {
  const { t } = useTranslation();
  const { enabledModuleKeys } = useProfile();
  const { field } = useController({ control, name: "category" });
  const [isTyping, setIsTyping] = useState(false);
  const catalogCategories = MODULES.filter(({ key }) => enabledModuleKeys.includes(key)).flatMap((manifest) =>
    manifest.assetCategories.map(({ key }) => key),
  );
  const options = useCategoryOptions([...catalogCategories, field.value].filter(Boolean));
  const fieldProps = { control, name: "category", label: t("field.asset.category"), isRequired: true } as const;

  function stopTyping(): void {
    field.onChange(null);
    setIsTyping(false);
  }

  return isTyping ? (
    <TextField
      {...fieldProps}
      autoFocus
      accessory={<IconButton icon="list" label={t("field.asset.chooseCategory")} onPress={stopTyping} />}
    />
  ) : (
    <SelectField
      {...fieldProps}
      source={[...options, { value: CUSTOM_CATEGORY_OPTION, label: t("field.asset.otherCategory") }]}
      onSelect={(value) => setIsTyping(value === CUSTOM_CATEGORY_OPTION)}
    />
  );
}

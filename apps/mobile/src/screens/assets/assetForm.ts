import { createAssetSchema, type Asset } from "@ottempera/domain";
import type { z } from "zod";

import { createAsset, updateAsset } from "../../services/assets/commands";
import type { CommandContext } from "../../services/context";

export const assetFormSchema = createAssetSchema.omit({ id: true, registeredAt: true });

export type AssetFormValues = z.infer<typeof assetFormSchema>;

/** `presetValues` apply to a new asset. */
export function getDefaultValues(
  asset: Asset | null,
  presetValues: Partial<AssetFormValues>,
): Partial<AssetFormValues> {
  return asset ?? { code: "", condition: "good", name: null, position: null, serialNumber: null, ...presetValues };
}

/** Returns the id of the saved asset. */
export async function saveAssetForm(
  context: CommandContext,
  values: AssetFormValues,
  asset: Asset | null,
): Promise<string> {
  if (!asset) {
    return (await createAsset(context, values)).id;
  }
  await updateAsset(context, asset, values);
  return asset.id;
}

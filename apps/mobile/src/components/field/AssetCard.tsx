import { getAssetCategoryName, type Asset, type Site } from "@ottempera/domain";
import type { ReactElement, ReactNode } from "react";

import { useLanguage } from "../../hooks/useFormatter";
import { RecordCard } from "../layout";
import { StatusBadge } from "../ui";

interface AssetCardProps {
  asset: Asset;
  site?: Site | null;
  /** Replaces the badge of the asset's condition. */
  badge?: ReactNode;
  onPress?: () => unknown;
}

export function AssetCard({ asset, site, badge, onPress }: AssetCardProps): ReactElement {
  const categoryName = getAssetCategoryName(asset.category, useLanguage());
  return (
    <RecordCard
      reference={asset.code}
      badges={badge ?? <StatusBadge status={asset.archivedAt ? "archived" : asset.condition} />}
      title={asset.name ?? categoryName}
      facts={[
        { icon: "place", text: site?.name },
        { icon: "meeting-room", text: asset.position },
      ]}
      onPress={onPress}
    />
  );
}

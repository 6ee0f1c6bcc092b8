import { getAssetCategoryName, parseAssetLabelPayload } from "@ottempera/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ScannedBarcode } from "../../adapters/camera";
import { ScannerPage } from "../../components/field/ScannerPage";
import { Button, Column, ListRow, Sheet, Text } from "../../components/ui";
import { useAccount, usePermission } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useLanguage } from "../../hooks/useFormatter";
import type { AssetSummary } from "../../services/assets/list";
import { listScannedAssets } from "../../services/assets/scanning";
import { createContext } from "../../services/context";
import type { ScreenProps } from "../routeTypes";

interface MatchSheetProps {
  matches: AssetSummary[];
  onSelect: (assetId: string) => void;
  onClose: () => void;
}

function MatchSheet({ matches, onSelect, onClose }: MatchSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Sheet title={t("field.scanner.severalMatches")} onClose={onClose}>
      {matches.map(({ asset, site }) => (
        <ListRow
          key={asset.id}
          title={site?.name ?? asset.code}
          description={`${asset.code} · ${asset.name ?? getAssetCategoryName(asset.category, language)}`}
          icon="place"
          onPress={() => onSelect(asset.id)}
        />
      ))}
    </Sheet>
  );
}

function NoMatchSheet({ code, onClose }: { code: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAssetLabel = parseAssetLabelPayload(code) !== null;
  const canCreate = usePermission("sites.write") && !isAssetLabel;

  function openAssetForm(): void {
    onClose();
    navigation.navigate("AssetForm", { code });
  }

  return (
    <Sheet title={t("field.scanner.noMatch")} onClose={onClose}>
      <Column gap="md">
        <Text color="textSecondary">
          {isAssetLabel ? t("field.scanner.unknownLabel") : t("field.scanner.unknownCode", { code })}
        </Text>
        {canCreate && <Button label={t("field.scanner.create")} icon="add" onPress={openAssetForm} />}
        <Button label={t("field.scanner.scanAgain")} variant="secondary" onPress={onClose} />
      </Column>
    </Sheet>
  );
}

export function ScannerScreen({ navigation }: ScreenProps<"Scanner">): ReactElement {
  const account = useAccount();
  const [unresolvedScan, setUnresolvedScan] = useState<{ code: string; matches: AssetSummary[] } | null>(null);
  const closeSheet = (): void => setUnresolvedScan(null);

  function openAsset(assetId: string): void {
    closeSheet();
    navigation.navigate("AssetDetail", { assetId });
  }

  async function resolveScan(barcode: ScannedBarcode): Promise<void> {
    const matches = await listScannedAssets(createContext(account), barcode);
    const [firstMatch, secondMatch] = matches;
    if (firstMatch && !secondMatch) {
      openAsset(firstMatch.asset.id);
    } else {
      setUnresolvedScan({ code: barcode.data, matches });
    }
    await account.adapters.system.playHaptic(firstMatch ? "success" : "error");
  }

  return (
    <>
      <ScannerPage isPaused={unresolvedScan !== null} onScan={resolveScan} />
      {unresolvedScan &&
        (unresolvedScan.matches.length > 0 ? (
          <MatchSheet matches={unresolvedScan.matches} onSelect={openAsset} onClose={closeSheet} />
        ) : (
          <NoMatchSheet code={unresolvedScan.code} onClose={closeSheet} />
        ))}
    </>
  );
}

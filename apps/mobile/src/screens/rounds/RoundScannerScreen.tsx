import { countRemainingAssets, isActivityFinished, type Activity, type RoundEntry } from "@ottempera/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ScannedBarcode } from "../../adapters/camera";
import { RoundProgressBar } from "../../components/field/RoundProgressBar";
import { ScannerPage } from "../../components/field/ScannerPage";
import { EmptyState, QueryView } from "../../components/layout";
import { Button } from "../../components/ui";
import { hideErrorToast, showToast } from "../../hooks/toast";
import { useAccount } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useCacheQuery } from "../../hooks/useQueries";
import { createContext } from "../../services/context";
import { getRecord } from "../../services/records";
import { listCachedRoundEntries, resolveRoundScan } from "../../services/rounds/entries";
import { calculateProgress } from "../../services/rounds/list";
import type { ScreenProps } from "../routeTypes";
import { AnswerSheet } from "./AnswerSheet";

function RoundScanner({ round, entries }: { round: Activity; entries: RoundEntry[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const account = useAccount();
  const [scannedEntry, setScannedEntry] = useState<RoundEntry | null>(null);
  const remainingCount = countRemainingAssets(entries);

  async function openScannedEntry(barcode: ScannedBarcode): Promise<void> {
    const scan = await resolveRoundScan(createContext(account), round, barcode);
    if (scan.type === "in_round") {
      hideErrorToast();
      setScannedEntry(scan.entry);
    } else {
      showToast("error", t(`field.round.excluded.${scan.type}`, { code: scan.code, siteName: scan.siteName }));
    }
    await account.adapters.system.playHaptic(scan.type === "in_round" ? "success" : "error");
  }

  const nextButton =
    remainingCount > 0 ? (
      <Button
        label={t("field.round.remainingCount", { count: remainingCount })}
        icon="list"
        variant="secondary"
        isFlexible
        onPress={() => navigation.navigate("RoundAssets", { activityId: round.id, view: "remaining" })}
      />
    ) : (
      <Button label={t("field.round.review")} isFlexible onPress={() => navigation.goBack()} />
    );
  return (
    <>
      <ScannerPage
        isPaused={scannedEntry !== null}
        onScan={openScannedEntry}
        summary={<RoundProgressBar {...calculateProgress(entries)} />}
        extraButton={nextButton}
      />
      {scannedEntry && (
        <AnswerSheet round={round} entry={scannedEntry} isScanned onClose={() => setScannedEntry(null)} />
      )}
    </>
  );
}

export function RoundScannerScreen({ route }: ScreenProps<"RoundScanner">): ReactElement {
  const { t } = useTranslation();
  const { activityId } = route.params;
  const query = useCacheQuery(["getRoundWithEntries", activityId], async (context) => {
    const round = await getRecord(context, "activities", activityId);
    return { round, entries: await listCachedRoundEntries(context, round) };
  });
  return (
    <QueryView query={query}>
      {(props) =>
        isActivityFinished(props.round) ? (
          <EmptyState title={t("errors.activity_finished")} />
        ) : (
          <RoundScanner {...props} />
        )
      }
    </QueryView>
  );
}

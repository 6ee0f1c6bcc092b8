import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { ViewfinderMask } from "./ViewfinderMask";
import type { ScannedBarcode } from "../../adapters/camera";
import { useCameraPermission } from "../../hooks/useCameraPermission";
import { useAdapters } from "../../hooks/useRuntime";
import { createStyles } from "../../theme";
import { EmptyState } from "../layout";
import { IconButton, Text } from "../ui";

/** A label is reported again only after it has been out of view for this long. */
const REPEAT_DELAY_MS = 2000;

interface ViewfinderProps {
  isPaused?: boolean;
  onScan: (barcode: ScannedBarcode) => unknown;
}

/** The camera with its mask and torch. It fills its parent and reports each label once. */
export function Viewfinder({ isPaused = false, onScan }: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { camera, system } = useAdapters();
  const { isGranted, openSettings } = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const lastReadRef = useRef({ data: "", time: 0 });

  function reportNewBarcode(barcode: ScannedBarcode): void {
    const time = system.getCurrentTime().getTime();
    if (barcode.data === lastReadRef.current.data && time - lastReadRef.current.time < REPEAT_DELAY_MS) {
      lastReadRef.current.time = time;
    } else if (!isPaused) {
      lastReadRef.current = { data: barcode.data, time };
      onScan(barcode);
    }
  }

  if (isGranted === false) {
    return (
      <ScrollView contentContainerStyle={styles.denied}>
        <EmptyState
          illustration="failed"
          title={t("field.scanner.cameraDenied")}
          message={t("field.scanner.cameraDeniedHint")}
          action={{ label: t("common.openSettings"), onPress: openSettings }}
        />
      </ScrollView>
    );
  }
  return (
    <View style={styles.camera}>
      {isGranted && <camera.BarcodeView isTorchOn={isTorchOn} onScan={reportNewBarcode} />}
      <ViewfinderMask
        above={
          <Text variant="strong" color="onHeader" isCentered>
            {t("field.scanner.hint")}
          </Text>
        }
        below={
          <IconButton
            icon={isTorchOn ? "flashlight-off" : "flashlight-on"}
            color={isTorchOn ? "accent" : "onHeader"}
            label={t(isTorchOn ? "field.scanner.torchOff" : "field.scanner.torchOn")}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        }
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  camera: { flex: 1, overflow: "hidden", backgroundColor: colors.header },
  denied: { flexGrow: 1, justifyContent: "center" },
}));

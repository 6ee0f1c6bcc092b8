import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { BarcodeViewProps, CameraAdapter, ScannedBarcode } from "../../../apps/mobile/src/adapters/camera";

export interface FakeCamera extends CameraAdapter {
  setPermission(isGranted: boolean): void;
  /** Reports `barcode` to every mounted `BarcodeView`. */
  emitBarcode(barcode: ScannedBarcode): void;
  isMounted(): boolean;
}

export function createFakeCamera(): FakeCamera {
  const listeners = new Set<BarcodeViewProps["onScan"]>();
  let isGranted = true;

  function BarcodeView({ onScan }: BarcodeViewProps): ReactElement {
    useEffect(() => {
      listeners.add(onScan);
      return () => {
        listeners.delete(onScan);
      };
    }, [onScan]);

    return <View style={StyleSheet.absoluteFill} />;
  }

  return {
    BarcodeView,
    requestPermission: async () => isGranted,
    setPermission(value) {
      isGranted = value;
    },
    emitBarcode: (barcode) => [...listeners].forEach((listener) => listener(barcode)),
    isMounted: () => listeners.size > 0,
  };
}

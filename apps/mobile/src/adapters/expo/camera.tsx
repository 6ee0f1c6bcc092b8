import { Camera, CameraView, type BarcodeSettings } from "expo-camera";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { BarcodeViewProps, CameraAdapter } from "../camera";

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: [
    "qr",
    "datamatrix",
    "aztec",
    "pdf417",
    "code128",
    "code39",
    "code93",
    "codabar",
    "ean13",
    "ean8",
    "upc_a",
    "upc_e",
    "itf14",
  ],
};

function BarcodeView({ isTorchOn, onScan }: BarcodeViewProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ type, data }) => onScan({ type, data })}
    />
  );
}

export const camera: CameraAdapter = {
  BarcodeView,
  async requestPermission() {
    const permission = await Camera.requestCameraPermissionsAsync();
    return permission.granted;
  },
};

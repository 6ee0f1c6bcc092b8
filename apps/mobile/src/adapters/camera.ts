import type { ComponentType } from "react";

export interface ScannedBarcode {
  /** An expo-camera barcode type, such as `qr`, `ean13`, `upc_a` or `code128`. */
  type: string;
  data: string;
}

export interface BarcodeViewProps {
  isTorchOn: boolean;
  /** Called repeatedly while a barcode is in view. */
  onScan: (barcode: ScannedBarcode) => void;
}

export interface CameraAdapter {
  /** Returns true when the camera permission is granted, asking for it if it is undetermined. */
  requestPermission(): Promise<boolean>;
  /** A camera preview that fills its parent. */
  BarcodeView: ComponentType<BarcodeViewProps>;
}

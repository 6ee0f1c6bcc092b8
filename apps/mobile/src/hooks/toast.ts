import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

/** An `error` concerns the current screen. A `rejection` concerns a queued change, and stays across screens. */
const VISIBILITY_MS_BY_TYPE = { success: 2500, error: 6000, rejection: 6000 };
type ToastType = keyof typeof VISIBILITY_MS_BY_TYPE;

let lastToastType: ToastType | null = null;

export function showToast(type: ToastType, message: string, detail?: string): void {
  lastToastType = type;
  Toast.show({ type, text1: message, text2: detail, visibilityTime: VISIBILITY_MS_BY_TYPE[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideErrorToast(): void {
  if (lastToastType === "error") {
    Toast.hide();
  }
}

import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

const VISIBILITY_MS_BY_TYPE = { success: 2500, error: 6000 };

export function showToast(type: keyof typeof VISIBILITY_MS_BY_TYPE, message: string, detail?: string): void {
  Toast.show({ type, text1: message, text2: detail, visibilityTime: VISIBILITY_MS_BY_TYPE[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  Toast.hide();
}

import { useWindowDimensions } from "react-native";

/** At the default text size. */
const MIN_WINDOW_HEIGHT = 480;

/** Returns false in landscape on a phone, or with very large text, where a pinned footer would hide the content. */
export function useCanPinFooter(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= MIN_WINDOW_HEIGHT;
}

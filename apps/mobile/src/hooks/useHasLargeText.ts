import { useWindowDimensions } from "react-native";

const MIN_LARGE_FONT_SCALE = 1.3;

/** Returns true when the system text is too large for columns that share the width of a phone. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}

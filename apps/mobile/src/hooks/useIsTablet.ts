import { useWindowDimensions } from "react-native";

import { MIN_TABLET_SIDE } from "../theme";

export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= MIN_TABLET_SIDE;
}

import type { ReactElement } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { COLORS_BY_SCHEME } from "../../theme";

const CHECK_PATH = "M17 24 l6 6 L39 12";

/** The app's icon. It has the same colors in both themes. */
export function AppMark({ size }: { size: number }): ReactElement {
  const { header, onHeader, accent } = COLORS_BY_SCHEME.light;
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 48 48"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      aria-hidden
    >
      <Rect width={48} height={48} rx={11} fill={header} />
      <Circle cx={24} cy={24} r={14} stroke={onHeader} strokeWidth={4.5} />
      <Path d={CHECK_PATH} stroke={header} strokeWidth={9} />
      <Path d={CHECK_PATH} stroke={accent} strokeWidth={4.5} />
    </Svg>
  );
}

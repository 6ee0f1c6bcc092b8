import type { ReactElement } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { useColors } from "../../theme";

const SYMBOL_PATH_BY_STATE = {
  create: "M112 81 v18 M103 90 h18",
  empty: "M104 90 h0.5 M112 90 h0.5 M120 90 h0.5",
  no_match: "M115 93 l6 6 M110 81 a7 7 0 1 0 0.01 0",
  failed: "M112 80 v12 M112 99 v0.5",
};

export type IllustratedState = keyof typeof SYMBOL_PATH_BY_STATE;

/** A clipboard with a symbol for the state. */
export function StateIllustration({ state }: { state: IllustratedState }): ReactElement {
  const colors = useColors();
  const isFailure = state === "failed";
  return (
    <Svg width={160} height={128} viewBox="0 0 160 128" fill="none" strokeLinecap="round" aria-hidden>
      <Circle cx={80} cy={64} r={60} fill={colors.primaryTint} />
      <Rect x={48} y={24} width={64} height={82} rx={8} fill={colors.card} stroke={colors.primary} strokeWidth={3} />
      <Rect x={66} y={17} width={28} height={14} rx={5} fill={colors.primary} />
      <Path d="M60 50 h1 M70 50 h30 M60 66 h1 M70 66 h22 M60 82 h1 M70 82 h14" stroke={colors.border} strokeWidth={5} />
      <Circle cx={112} cy={90} r={19} fill={isFailure ? colors.tones.danger.dot : colors.accent} />
      <Path d={SYMBOL_PATH_BY_STATE[state]} stroke={isFailure ? colors.onHeader : colors.onAccent} strokeWidth={3.5} />
    </Svg>
  );
}

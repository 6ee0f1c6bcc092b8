import type { ReactElement } from "react";
import { View } from "react-native";

import { createStyles, radius, spacing } from "../../theme";

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    alignSelf: "stretch",
    height: spacing.sm,
    overflow: "hidden",
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  fill: { flex: 1, backgroundColor: colors.primary },
}));

import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { createStyles, spacing } from "../../theme";

const WINDOW_SIZE = 230;
const CORNER_SIZE = 32;
const CORNER_WIDTH = 4;
const CORNER_STYLES = [
  { top: 0, left: 0, borderTopWidth: CORNER_WIDTH, borderLeftWidth: CORNER_WIDTH },
  { top: 0, right: 0, borderTopWidth: CORNER_WIDTH, borderRightWidth: CORNER_WIDTH },
  { bottom: 0, left: 0, borderBottomWidth: CORNER_WIDTH, borderLeftWidth: CORNER_WIDTH },
  { bottom: 0, right: 0, borderBottomWidth: CORNER_WIDTH, borderRightWidth: CORNER_WIDTH },
];

/** A dark mask around a clear square with amber corners. */
export function ViewfinderMask({ above, below }: { above: ReactNode; below: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={[styles.mask, styles.band]}>{above}</View>
      <View style={styles.middle}>
        <View style={styles.mask} />
        <View style={{ width: WINDOW_SIZE }}>
          {CORNER_STYLES.map((cornerStyle, index) => (
            <View key={index} style={[styles.corner, cornerStyle]} />
          ))}
        </View>
        <View style={styles.mask} />
      </View>
      <View style={[styles.mask, styles.band]}>{below}</View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  mask: { flexGrow: 1, backgroundColor: colors.backdrop },
  band: { alignItems: "center", justifyContent: "center", padding: spacing.md },
  middle: { flexDirection: "row", flexShrink: 1, height: WINDOW_SIZE },
  corner: { position: "absolute", width: CORNER_SIZE, height: CORNER_SIZE, borderColor: colors.accent },
}));

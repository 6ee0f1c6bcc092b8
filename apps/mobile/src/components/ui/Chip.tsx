import { createContext, useContext, useRef, type ReactElement, type ReactNode } from "react";
import { ScrollView, useWindowDimensions, type LayoutChangeEvent } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { createStyles, MAX_CONTENT_WIDTH, radius, spacing } from "../../theme";

/** Provided by a `ChipRow`, which scrolls a selected chip into view. */
const RevealChipContext = createContext<((event: LayoutChangeEvent) => void) | undefined>(undefined);

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => unknown;
  icon?: IconName;
}

export function Chip({ label, isSelected, onPress, icon }: ChipProps): ReactElement {
  const styles = useStyles();
  const revealChip = useContext(RevealChipContext);
  const color = isSelected ? "onPrimary" : "text";
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      onLayout={isSelected ? revealChip : undefined}
      style={styles.touchArea}
    >
      <Row gap="xs" style={[styles.chip, isSelected && styles.selected]}>
        <Text variant="label" color={color}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={18} color={color} />}
      </Row>
    </Touchable>
  );
}

/** A line of chips that scrolls sideways, out to the edges of the page. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const rowWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);

  // A link can preset a filter whose chip is out of view, and the list would then look unfiltered.
  function revealChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const overflow = layout.x + layout.width + spacing.lg - rowWidth;
    if (overflow > 0) {
      scrollViewRef.current?.scrollTo({ x: Math.min(overflow, layout.x - spacing.lg), animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      <RevealChipContext value={revealChip}>{children}</RevealChipContext>
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  touchArea: { justifyContent: "center", flexShrink: 1, paddingVertical: spacing.xs },
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm - 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  row: { flexGrow: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));

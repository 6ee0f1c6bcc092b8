import type { ReactElement, ReactNode } from "react";
import { ScrollView } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { createStyles, radius, spacing } from "../../theme";

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => unknown;
  icon?: IconName;
}

export function Chip({ label, isSelected, onPress, icon }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? "onPrimary" : "text";
  return (
    <Touchable aria-label={label} aria-selected={isSelected} onPress={() => onPress()} style={styles.touchArea}>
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
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  touchArea: { justifyContent: "center", flexShrink: 1 },
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm - 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  row: { flexGrow: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));

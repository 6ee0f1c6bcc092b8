import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, IconTile, type IconName } from "./Icon";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useHasLargeText } from "../../hooks/useHasLargeText";
import { CONTROL_HEIGHT, spacing, type Tone } from "../../theme";

interface ListRowProps {
  title: string;
  description?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Shown at the end of the row, such as a badge. */
  accessory?: ReactNode;
  onPress?: () => unknown;
  hasChevron?: boolean;
  /** Marks the row as the current choice. */
  isSelected?: boolean;
}

export function ListRow({
  title,
  description,
  icon,
  tone,
  accessory,
  onPress,
  hasChevron = true,
  isSelected,
}: ListRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const Container = onPress ? Touchable : View;
  return (
    <Container aria-selected={isSelected} style={styles.row} onPress={onPress && (() => onPress())}>
      {icon && <IconTile name={icon} tone={tone} />}
      <Column isFlexible>
        <Text>{title}</Text>
        {!!description && (
          <Text variant="small" color="textSecondary">
            {description}
          </Text>
        )}
        {hasLargeText && !!accessory && <Row>{accessory}</Row>}
      </Column>
      {!hasLargeText && accessory}
      {isSelected && <Icon name="check" color="primary" />}
      {onPress && hasChevron && <Icon name="chevron-right" />}
    </Container>
  );
}

interface DetailRowProps {
  label: string;
  /** The row is omitted when there is no value. */
  value: string | null | undefined | false;
  onPress?: () => unknown;
}

/** A label and its value; with `onPress`, the value is a link. */
export function DetailRow({ label, value, onPress }: DetailRowProps): ReactElement | null {
  const hasLargeText = useHasLargeText();
  if (!value) {
    return null;
  }
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      style={[styles.detailRow, !hasLargeText && styles.columns]}
      onPress={onPress && (() => onPress())}
    >
      <Text variant="small" color="textSecondary" style={!hasLargeText && styles.label}>
        {label}
      </Text>
      <Row isFlexible={!hasLargeText}>
        <Text variant={onPress ? "label" : "small"} color={onPress ? "primary" : "text"} style={styles.value}>
          {value}
        </Text>
        {onPress && <Icon name="chevron-right" />}
      </Row>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: spacing.sm,
  },
  detailRow: { justifyContent: "center", paddingVertical: spacing.sm },
  columns: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  label: { width: "36%", flexShrink: 0 },
  value: { flex: 1, minWidth: 0 },
});

import type { ReactElement } from "react";
import { View } from "react-native";

import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { createStyles, radius, spacing, useColors, type Tone } from "../../theme";

export interface TimelineEntry {
  key: string;
  tone: Tone;
  title: string;
  /** Who and when. */
  detail: string;
  comment?: string | null;
}

export function Timeline({ entries }: { entries: TimelineEntry[] }): ReactElement {
  const styles = useStyles();
  const { tones } = useColors();
  return (
    <View>
      {entries.map(({ key, tone, title, detail, comment }, index) => {
        const isLast = index === entries.length - 1;
        return (
          <Row key={key} gap="md" align="stretch">
            <Column align="center" gap="xs">
              <View style={[styles.dot, { backgroundColor: tones[tone].dot }]} />
              {!isLast && <View style={styles.connector} />}
            </Column>
            <Column isFlexible style={!isLast && styles.content}>
              <Text variant="label">{title}</Text>
              <Text variant="small" color="textSecondary">
                {detail}
              </Text>
              {!!comment && (
                <Text variant="small" style={styles.comment}>
                  {comment}
                </Text>
              )}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  dot: { width: spacing.md, height: spacing.md, marginTop: spacing.xs, borderRadius: radius.round },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  content: { paddingBottom: spacing.lg },
  comment: { marginTop: spacing.xs, padding: spacing.sm, borderRadius: radius.badge, backgroundColor: colors.inset },
}));

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "./Text";
import type { en } from "../../locales/en";
import { radius, spacing, useColors, type Tone } from "../../theme";

const DOT_SIZE = 6;

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const { dot, fill } = useColors().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <View style={[styles.dot, { backgroundColor: dot }]} />
      <Text variant="caption" color={tone}>
        {label}
      </Text>
    </View>
  );
}

/** A record status, an asset condition or a check outcome. */
type Status = keyof typeof en.values.status;

export const TONE_BY_STATUS: Record<Status, Tone> = {
  draft: "neutral",
  cancelled: "neutral",
  archived: "neutral",
  withdrawn: "neutral",
  not_applicable: "neutral",
  open: "info",
  in_progress: "progress",
  pending: "warning",
  pending_approval: "warning",
  late: "warning",
  fair: "warning",
  not_found: "warning",
  done: "success",
  approved: "success",
  active: "success",
  good: "success",
  closed: "success",
  passed: "success",
  overdue: "danger",
  rejected: "danger",
  poor: "danger",
  out_of_service: "danger",
  failed: "danger",
};

/** For a risk level or a severity. */
export const TONE_BY_LEVEL = { low: "neutral", medium: "warning", high: "danger" } as const;

export function StatusBadge({ status }: { status: Status }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`values.status.${status}`)} tone={TONE_BY_STATUS[status]} />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    gap: DOT_SIZE,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.round },
});

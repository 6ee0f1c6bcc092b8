import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAccountState } from "../../hooks/useAccount";
import { createStyles, spacing } from "../../theme";
import { Icon, Text, Touchable } from "../ui";

/** Sits between the header and the content, so it covers nothing. */
export function SyncBanner({ onOpenPendingChanges }: { onOpenPendingChanges?: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const offlinePendingCount = useAccountState((state) => (state.isOffline ? state.pendingCount : null));
  const attentionCount = useAccountState((state) => state.attentionCount);
  return (
    <View aria-live="polite">
      {offlinePendingCount !== null && (
        <View style={[styles.banner, styles.offline]}>
          <Icon name="cloud-off" size={18} color="onAccent" />
          <Text variant="label" color="onAccent">
            {t("common.offlineBanner", { count: offlinePendingCount })}
          </Text>
        </View>
      )}
      {attentionCount > 0 && onOpenPendingChanges && (
        <Touchable onPress={onOpenPendingChanges} style={[styles.banner, styles.attention]}>
          <Icon name="sync-problem" size={18} color="danger" />
          <Text variant="label" color="danger">
            {t("common.attentionBanner", { count: attentionCount })}
          </Text>
          <Icon name="chevron-right" size={18} color="danger" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  offline: { backgroundColor: colors.accent },
  attention: { backgroundColor: colors.tones.danger.fill },
}));

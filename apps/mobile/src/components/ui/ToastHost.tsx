import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { Icon } from "./Icon";
import { Column } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { createStyles, radius, spacing } from "../../theme";

const MAX_TOAST_WIDTH = 480;

function ToastCard({ type, text1, text2, isVisible, hide }: ToastConfigParams<unknown>): ReactElement | null {
  const styles = useStyles();
  if (!isVisible) {
    return null;
  }
  return (
    <Touchable
      role="alert"
      onPress={() => hide()}
      style={[styles.toast, type === "success" ? styles.success : styles.error]}
    >
      {type === "success" ? (
        <Icon name="check-circle" color="success" size={24} />
      ) : (
        <Icon name="error" color="danger" size={24} />
      )}
      <Column isFlexible>
        <Text variant="label">{text1}</Text>
        {!!text2 && (
          <Text variant="small" color="textSecondary">
            {text2}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const toastConfig: ToastConfig = {
  success: (params) => <ToastCard {...params} />,
  error: (params) => <ToastCard {...params} />,
  rejection: (params) => <ToastCard {...params} />,
};

export function ToastHost(): ReactElement {
  return <Toast config={toastConfig} topOffset={useSafeAreaInsets().top + spacing.xs} />;
}

const useStyles = createStyles((colors) => ({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.toast,
    backgroundColor: colors.card,
    boxShadow: `0 4px 16px -4px ${colors.backdrop}`,
  },
  // A toast lies over the header's title, so that it covers neither Back nor the first field of a form.
  error: { alignSelf: "flex-end", width: "84%", maxWidth: MAX_TOAST_WIDTH, marginRight: spacing.xs },
  success: { maxWidth: "72%" },
}));

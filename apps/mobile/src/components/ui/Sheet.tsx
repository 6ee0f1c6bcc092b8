import { Overlay } from "@gluestack-ui/core/overlay/creator";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "./Button";
import { Row } from "./Stack";
import { Text } from "./Text";
import { createStyles, radius, spacing } from "../../theme";

const MAX_SHEET_WIDTH = 560;

interface ModalLayerProps {
  placement: "flex-end" | "center";
  onClose: () => void;
  /** A tap on the backdrop then only hides the keyboard, so it cannot lose typed text. */
  isForm?: boolean;
  children: ReactNode;
}

/**
 * Shows `children` above the app while it is mounted; the backdrop and Android's back button close it.
 * They render in a portal, outside the screen's route, so a text input's state must live inside them.
 */
export function ModalLayer({ placement, onClose, isForm = false, children }: ModalLayerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Overlay isOpen isKeyboardDismissable onRequestClose={onClose}>
      <Animated.View
        entering={FadeIn.duration(150)}
        style={styles.backdrop}
        role="dialog"
        testID="modal-layer"
        aria-modal
        onAccessibilityEscape={onClose}
      >
        <Pressable
          style={StyleSheet.absoluteFill}
          onPress={isForm ? () => Keyboard.dismiss() : onClose}
          accessible={false}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.layer, { justifyContent: placement, paddingTop: insets.top + spacing.xxl }]}
        >
          {children}
        </KeyboardAvoidingView>
      </Animated.View>
    </Overlay>
  );
}

interface SheetProps extends Omit<ModalLayerProps, "placement"> {
  title: string;
  /** Fills the height, for content that changes size, such as search results. */
  isTall?: boolean;
  footer?: ReactNode;
}

export function Sheet({ title, onClose, isForm, isTall = false, footer, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer placement="flex-end" onClose={onClose} isForm={isForm}>
      <View style={[styles.sheet, { flexGrow: isTall ? 1 : 0, paddingBottom: insets.bottom }]}>
        <Row justify="space-between" style={styles.header}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <IconButton icon="close" label={t("common.close")} onPress={onClose} />
        </Row>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </ModalLayer>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  layer: { flex: 1, alignItems: "center", pointerEvents: "box-none" },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: MAX_SHEET_WIDTH,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: spacing.sm },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  footer: { padding: spacing.lg, borderTopWidth: 1, borderColor: colors.border },
}));

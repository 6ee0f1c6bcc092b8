import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "./Button";
import { ModalLayer, type ModalLayerProps } from "./ModalLayer";
import { Row } from "./Stack";
import { Text } from "./Text";
import { useCanPinFooter } from "../../hooks/useCanPinFooter";
import { createStyles, radius, spacing } from "../../theme";

const MAX_SHEET_WIDTH = 560;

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
  const canPinFooter = useCanPinFooter();
  const footerView = !!footer && <View style={styles.footer}>{footer}</View>;
  return (
    <ModalLayer placement="flex-end" onClose={onClose} isForm={isForm}>
      <View style={[styles.sheet, { flexGrow: isTall ? 1 : 0, paddingBottom: insets.bottom }]}>
        <Row justify="space-between" style={styles.header}>
          <Text variant="heading" role="heading" numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={t("common.close")} onPress={onClose} />
        </Row>
        <ScrollView keyboardShouldPersistTaps="handled">
          <View style={styles.content}>{children}</View>
          {!canPinFooter && footerView}
        </ScrollView>
        {canPinFooter && footerView}
      </View>
    </ModalLayer>
  );
}

const useStyles = createStyles((colors) => ({
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: MAX_SHEET_WIDTH,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: spacing.sm },
  title: { paddingVertical: spacing.sm },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  footer: { padding: spacing.lg, borderTopWidth: 1, borderColor: colors.border },
}));

import { useState, type ReactElement, type ReactNode } from "react";
import { RefreshControl, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useCanPinFooter } from "../../hooks/useCanPinFooter";
import type { Refresh } from "../../hooks/useRefresh";
import { createStyles, MAX_CONTENT_WIDTH, spacing } from "../../theme";

interface PageProps {
  /** The screen's main action. Where there is room, it stays in view above the keyboard and the home bar. */
  footer?: ReactNode;
  refresh?: Refresh;
  children: ReactNode;
}

/** The scrolling body of a detail or form screen. */
export function Page({ footer, refresh, children }: PageProps): ReactElement {
  const styles = usePageStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const isFooterPinned = useCanPinFooter() && !!footer;
  return (
    <>
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        bottomOffset={(isFooterPinned ? footerHeight : 0) + spacing.lg}
        refreshControl={refresh && <RefreshControl {...refresh} />}
        contentContainerStyle={[
          styles.column,
          styles.content,
          { paddingBottom: spacing.xxl + (isFooterPinned ? 0 : insets.bottom) },
        ]}
      >
        {children}
        {!!footer && !isFooterPinned && <View style={styles.footerContent}>{footer}</View>}
      </KeyboardAwareScrollView>
      {isFooterPinned && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.footer, { paddingBottom: insets.bottom }]}
        >
          <View
            style={[styles.column, styles.footerContent]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

export const usePageStyles = createStyles((colors) => ({
  column: { alignSelf: "center", width: "100%", maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: spacing.lg },
  content: { gap: spacing.lg, paddingTop: spacing.lg },
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  footerContent: { gap: spacing.sm, paddingVertical: spacing.md },
}));

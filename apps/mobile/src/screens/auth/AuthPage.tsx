import { StatusBar } from "expo-status-bar";
import { useContext, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { SafeAreaView } from "react-native-safe-area-context";

import { AppMark } from "../../components/illustrations/AppMark";
import { Column, Notice, Text } from "../../components/ui";
import { useSessionState } from "../../hooks/useRuntime";
import { ColorSchemeContext, CONTROL_HEIGHT, createStyles, spacing } from "../../theme";

const MAX_COLUMN_WIDTH = 420;

function SessionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { notice } = useSessionState();
  if (notice?.type !== "deactivated") {
    return notice && <Notice tone="info" messages={[t("auth.sessionExpired")]} />;
  }
  const unsentMessages =
    notice.unsentLabels.length > 0 ? [t("auth.unsentChanges", { labels: notice.unsentLabels.join(", ") })] : [];
  return (
    <Notice
      tone="warning"
      messages={[t("auth.deactivated", { organization: notice.organizationName }), ...unsentMessages]}
    />
  );
}

/** The frame of the screens that come before the Dashboard. */
export function AuthPage({ subtitle, children }: { subtitle: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.page}>
      <StatusBar style={useContext(ColorSchemeContext) === "dark" ? "light" : "dark"} />
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        bottomOffset={2 * CONTROL_HEIGHT}
        contentContainerStyle={styles.column}
      >
        <Column align="center" gap="sm" style={styles.header}>
          <AppMark size={72} />
          <Text variant="display" color="primary" role="heading">
            {t("common.appName")}
          </Text>
          <Text color="textSecondary" isCentered>
            {subtitle}
          </Text>
        </Column>
        <SessionNotice />
        {children}
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: {
    flexGrow: 1,
    justifyContent: "center",
    alignSelf: "center",
    gap: spacing.lg,
    width: "100%",
    maxWidth: MAX_COLUMN_WIDTH,
    padding: spacing.xxl,
  },
  header: { marginBottom: spacing.sm },
}));

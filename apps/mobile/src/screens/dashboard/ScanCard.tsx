import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Column, Icon, Text, Touchable } from "../../components/ui";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { createStyles, radius, spacing } from "../../theme";

export function ScanCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={t("dashboard.scan.title")}
      onPress={() => navigation.navigate("Scanner")}
      style={styles.card}
    >
      <Icon name="qr-code-scanner" size={36} color="onPrimary" />
      <Column isFlexible>
        <Text variant="heading" color="onPrimary">
          {t("dashboard.scan.title")}
        </Text>
        <Text variant="small" color="onPrimary">
          {t("dashboard.scan.hint")}
        </Text>
      </Column>
      <Icon name="chevron-right" size={24} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.toast,
    backgroundColor: colors.primary,
  },
}));

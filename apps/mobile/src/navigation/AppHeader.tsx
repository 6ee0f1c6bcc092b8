import { DrawerActions } from "@react-navigation/native";
import type { NativeStackHeaderProps } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Column, IconButton, Row, Text } from "../components/ui";
import { useProfile } from "../hooks/useAccount";
import { useIsTablet } from "../hooks/useIsTablet";
import { createStyles, spacing } from "../theme";

const HEADER_HEIGHT = 56;
// A taller header would leave little room for the content at the largest text sizes.
const MAX_TITLE_SCALE = 1.4;

/** The navy bar. On the Dashboard it names the organization and the member. */
export function AppHeader({ navigation, route, options, back }: NativeStackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const { organization, member } = useProfile();
  const isDashboard = route.name === "Dashboard";
  return (
    <View
      role="banner"
      style={[styles.header, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <Row gap="xs" style={styles.bar}>
        {back && (
          <IconButton icon="arrow-back" color="onHeader" label={t("common.back")} onPress={() => navigation.goBack()} />
        )}
        {!back && !isTablet && (
          <IconButton
            icon="menu"
            color="onHeader"
            label={t("common.openMenu")}
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
          />
        )}
        <Column isFlexible style={styles.titles}>
          <Text
            variant="heading"
            color="onHeader"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          >
            {isDashboard ? organization.name : options.title}
          </Text>
          {isDashboard && (
            <Text
              variant="small"
              color="onHeaderSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TITLE_SCALE}
            >{`${member.displayName} · ${t(`values.role.${member.role}`)}`}</Text>
          )}
        </Column>
        {options.headerRight?.({})}
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: { backgroundColor: colors.header },
  bar: { minHeight: HEADER_HEIGHT, paddingHorizontal: spacing.xs },
  titles: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
}));

import { DrawerActions } from "@react-navigation/native";
import type { NativeStackHeaderProps } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Column, IconButton, Row, Text } from "../components/ui";
import { useProfile } from "../hooks/useAccount";
import { useIsTablet } from "../hooks/useIsTablet";
import { createStyles, HEADER_HEIGHT, spacing } from "../theme";

// A taller header would leave little room for the content at the largest text sizes.
const MAX_TITLE_SCALE = 1.4;

/** The navy bar. On the Dashboard it names the organization and the member, unless a permanent drawer does. */
export function AppHeader({ navigation, route, options, back }: NativeStackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const { organization, member } = useProfile();
  const showsMembership = route.name === "Dashboard" && !isTablet;
  return (
    <View
      role="banner"
      style={[styles.header, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <Row style={styles.bar}>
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
            {showsMembership ? organization.name : options.title}
          </Text>
          {showsMembership && (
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
  bar: { gap: 0, minHeight: HEADER_HEIGHT, paddingHorizontal: spacing.xs },
  titles: { paddingLeft: spacing.md, paddingVertical: spacing.xs },
}));

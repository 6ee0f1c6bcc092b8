import { DrawerContentScrollView, type DrawerContentComponentProps } from "@react-navigation/drawer";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppMark } from "../components/illustrations/AppMark";
import { Column, Icon, Row, SectionLabel, Text, Touchable, type IconName } from "../components/ui";
import { useProfile } from "../hooks/useAccount";
import { useLanguage } from "../hooks/useFormatter";
import { useRuntime, useSessionState } from "../hooks/useRuntime";
import { selectMembership } from "../services/session/starting";
import { createStyles, HEADER_HEIGHT, radius, spacing } from "../theme";
import { listDrawerSections, type DrawerEntry } from "./drawerEntries";

interface MenuItemProps {
  label: string;
  icon: IconName;
  isSelected?: boolean;
  onPress: () => unknown;
}

function MenuItem({ label, icon, isSelected = false, onPress }: MenuItemProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="menuitem"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.item, isSelected && styles.selectedItem]}
    >
      <Icon name={icon} size={22} color={isSelected ? "primary" : "textSecondary"} />
      <Text variant={isSelected ? "strong" : "body"} color={isSelected ? "primary" : "text"}>
        {label}
      </Text>
    </Touchable>
  );
}

interface DrawerMenuProps extends Pick<DrawerContentComponentProps, "navigation"> {
  /** The route at the bottom of the stack. */
  rootRoute: { name: string; params?: { moduleKey?: string } };
  onSelect: (entry: DrawerEntry) => void;
}

export function DrawerMenu({ navigation, rootRoute, onSelect }: DrawerMenuProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const runtime = useRuntime();
  const profile = useProfile();
  const { accounts } = useSessionState();
  const sections = listDrawerSections(t, useLanguage(), profile);

  function selectEntry(entry: DrawerEntry): void {
    navigation.closeDrawer();
    onSelect(entry);
  }

  return (
    <>
      <View style={[styles.header, { paddingTop: insets.top, paddingLeft: insets.left }]}>
        <Row style={styles.bar}>
          <AppMark size={36} />
          <Column isFlexible>
            <Text variant="strong" color="onHeader" numberOfLines={2}>
              {profile.organization.name}
            </Text>
            <Text variant="small" color="onHeaderSecondary" numberOfLines={1}>
              {profile.member.displayName}
            </Text>
          </Column>
        </Row>
      </View>
      <DrawerContentScrollView contentContainerStyle={[styles.content, { paddingStart: insets.left + spacing.sm }]}>
        {sections.map(({ title, entries }, index) => (
          <View key={index} style={index > 0 && styles.section}>
            {title !== null && (
              <View style={styles.sectionLabel}>
                <SectionLabel title={title} />
              </View>
            )}
            {entries.map((entry) => (
              <MenuItem
                key={entry.label}
                label={entry.label}
                icon={entry.icon}
                isSelected={entry.name === rootRoute.name && entry.params?.moduleKey === rootRoute.params?.moduleKey}
                onPress={() => selectEntry(entry)}
              />
            ))}
          </View>
        ))}
        {accounts.length > 1 && (
          <MenuItem
            label={t("auth.switchOrganization")}
            icon="swap-horiz"
            onPress={() => selectMembership(runtime, null)}
          />
        )}
      </DrawerContentScrollView>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  header: { backgroundColor: colors.header },
  bar: { minHeight: HEADER_HEIGHT, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  content: { paddingTop: spacing.sm, paddingEnd: spacing.sm },
  section: { marginTop: spacing.sm, paddingTop: spacing.sm, borderTopWidth: 1, borderColor: colors.border },
  sectionLabel: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  item: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  selectedItem: { backgroundColor: colors.primaryTint },
}));

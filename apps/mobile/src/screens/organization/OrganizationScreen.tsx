import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { HeaderMenu } from "../../components/layout";
import { Row, Text, Touchable } from "../../components/ui";
import { useProfile } from "../../hooks/useAccount";
import { CONTROL_HEIGHT, createStyles } from "../../theme";
import type { ScreenProps } from "../routeTypes";
import { PeopleTab } from "./PeopleTab";
import { UnitsTab } from "./UnitsTab";

const TABS = ["units", "people"] as const;

export function OrganizationScreen({ route, navigation }: ScreenProps<"Organization">): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { organization } = useProfile();
  const selectedTab = route.params?.tab ?? "units";
  return (
    <>
      <HeaderMenu historyRecordId={organization.id} actions={[]} />
      <Row role="tablist" align="stretch" style={styles.tabBar}>
        {TABS.map((tab) => (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={tab === selectedTab}
            onPress={() => navigation.setParams({ tab, unitId: undefined })}
            style={[styles.tab, tab === selectedTab && styles.selectedTab]}
          >
            <Text variant="strong" color={tab === selectedTab ? "primary" : "textSecondary"}>
              {t(`organization.tabs.${tab}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
      {selectedTab === "units" ? <UnitsTab /> : <PeopleTab unitId={route.params?.unitId} />}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  tabBar: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  tab: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: CONTROL_HEIGHT,
    borderBottomWidth: 3,
    borderColor: colors.card,
  },
  selectedTab: { borderColor: colors.primary },
}));

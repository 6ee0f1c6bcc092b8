import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppearanceSection, MailSection } from "./PreferenceSections";
import { ReminderSection } from "./ReminderSection";
import { SyncSection } from "./SyncSection";
import { Page, RecordCard } from "../../components/layout";
import { Badge, Button, ListRow, Section, Text } from "../../components/ui";
import { useProfile } from "../../hooks/useAccount";
import { useAdapters, useSessionState } from "../../hooks/useRuntime";
import { useSignOut } from "../../hooks/useSignOut";
import type { ScreenProps } from "../routeTypes";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactElement {
  const { t } = useTranslation();
  const { member, organization } = useProfile();
  const { serverUrl } = useSessionState();
  const { appVersion } = useAdapters().system;
  const signOut = useSignOut();
  return (
    <Page>
      <RecordCard
        reference={organization.name}
        badges={<Badge label={t(`values.role.${member.role}`)} tone="info" />}
        title={member.displayName}
        facts={[{ icon: "mail-outline", text: member.email }]}
      />
      <SyncSection />
      <ReminderSection />
      <MailSection />
      <AppearanceSection />
      <Section title={t("settings.account")}>
        <ListRow
          icon="lock-outline"
          title={t("settings.password.title")}
          onPress={() => navigation.navigate("ChangePassword")}
        />
        <ListRow icon="dns" title={t("auth.serverAddress")} description={serverUrl} />
      </Section>
      <Button label={t("auth.signOut")} variant="danger" icon="logout" onPress={signOut} />
      <Text variant="small" color="textSecondary" isCentered>
        {t("settings.version", { version: appVersion })}
      </Text>
    </Page>
  );
}

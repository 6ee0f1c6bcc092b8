// Art. 6(2-bis). Opening the channel must stay free of commands, drafts and requests: any of them could expose a reporter.
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, HeaderMenu, Page } from "../../components/layout";
import { Button, Card, Notice, Section, Text } from "../../components/ui";
import { showToast } from "../../hooks/toast";
import { usePermission, useProfile } from "../../hooks/useAccount";
import { useAdapters } from "../../hooks/useRuntime";
import type { ScreenProps } from "../routeTypes";

export function WhistleblowingScreen({ navigation }: ScreenProps<"Whistleblowing">): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const { whistleblowingUrl } = useProfile().organization;
  const editAction = usePermission("organization.write") && {
    label: t("controls.whistleblowing.setAddress"),
    onPress: () => navigation.navigate("WhistleblowingForm"),
  };

  function openChannel(url: string): Promise<void> {
    return system.openUrl(url).catch(() => showToast("error", t("controls.whistleblowing.openFailed")));
  }

  if (whistleblowingUrl === null) {
    return (
      <Page>
        <EmptyState
          title={t("controls.gaps.noChannel")}
          message={t("controls.whistleblowing.emptyHint")}
          action={editAction}
        />
      </Page>
    );
  }
  return (
    <Page
      footer={
        <Button
          label={t("controls.whistleblowing.open")}
          icon="open-in-new"
          onPress={() => openChannel(whistleblowingUrl)}
        />
      }
    >
      <HeaderMenu actions={[editAction && { ...editAction, icon: "edit" }]} />
      <Card>
        <Text>{t("controls.whistleblowing.introduction")}</Text>
      </Card>
      <Section title={t("controls.whistleblowing.address")}>
        <Text selectable>{whistleblowingUrl.replace(/^(mailto|tel):/, "")}</Text>
      </Section>
      <Notice
        tone="info"
        messages={[t("controls.whistleblowing.privacy"), t("controls.whistleblowing.deviceAdvice")]}
      />
    </Page>
  );
}

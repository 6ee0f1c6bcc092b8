import { isModuleSuggested, MODULES, type ModuleManifest } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Page } from "../../components/layout";
import {
  Badge,
  Card,
  Column,
  IconTile,
  ListRow,
  Row,
  SectionLabel,
  Switch,
  Text,
  type IconName,
} from "../../components/ui";
import { useAccount, usePermission, useProfile } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAsyncAction, useCommand } from "../../hooks/useCommand";
import { useConfirm } from "../../hooks/useConfirm";
import { useLanguage } from "../../hooks/useFormatter";
import { useRefresh } from "../../hooks/useRefresh";
import { countActivities } from "../../services/activities/list";
import { createContext } from "../../services/context";
import { switchModule } from "../../services/modules/switching";

const MODULE_GROUPS = ["suggested", "general", "sector"] as const;

function getModuleGroup(manifest: ModuleManifest, sector: string): (typeof MODULE_GROUPS)[number] {
  if (manifest.sector === null) {
    return "general";
  }
  return isModuleSuggested(manifest, sector) ? "suggested" : "sector";
}

function ModuleCard({ manifest }: { manifest: ModuleManifest }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const account = useAccount();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const runSwitchModule = useCommand(switchModule);
  const canSwitch = usePermission("organization.write") && !manifest.isCore;
  const isEnabled = useProfile().enabledModuleKeys.includes(manifest.key);
  const name = manifest.name[language];

  async function confirmDisabling(): Promise<boolean> {
    const count = await countActivities(createContext(account), { moduleKey: manifest.key });
    return requestConfirmation({
      title: t("modules.disable.title", { name }),
      message: `${t("modules.disable.openActivities", { count })} ${t("modules.disable.dataIsKept")}`,
      confirmLabel: t("modules.disable.confirm"),
      isDestructive: true,
    });
  }

  const switchAction = useAsyncAction(async (enabled: boolean) => {
    if (enabled || (await confirmDisabling())) {
      await runSwitchModule(manifest, enabled);
    }
  });

  return (
    <Card gap="xs">
      <Row gap="md">
        <IconTile name={manifest.icon as IconName} tone={isEnabled ? undefined : "neutral"} />
        <Column isFlexible>
          <Switch label={name} isOn={isEnabled} isDisabled={!canSwitch} onChange={switchAction.run} />
        </Column>
      </Row>
      <Text variant="small" color="textSecondary">
        {manifest.description[language]}
      </Text>
      {isEnabled && (
        <ListRow
          title={t("modules.obligationCount", { count: manifest.obligations.length })}
          accessory={manifest.isCore && <Badge label={t("modules.alwaysOn")} tone="neutral" />}
          onPress={() => navigation.navigate("ModuleHome", { moduleKey: manifest.key })}
        />
      )}
    </Card>
  );
}

export function ModuleListScreen(): ReactElement {
  const { t } = useTranslation();
  const { sector } = useProfile().organization;
  const sections = MODULE_GROUPS.map((group) => ({
    group,
    manifests: MODULES.filter((manifest) => getModuleGroup(manifest, sector) === group),
  })).filter(({ manifests }) => manifests.length > 0);
  return (
    <Page refresh={useRefresh()}>
      {sections.map(({ group, manifests }) => (
        <Column key={group} gap="sm">
          <SectionLabel title={t(`modules.group.${group}`)} />
          {manifests.map((manifest) => (
            <ModuleCard key={manifest.key} manifest={manifest} />
          ))}
        </Column>
      ))}
    </Page>
  );
}

import { listUnitDeletionBlockers } from "@ottempera/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, Notice, Sheet, type IconName } from "../../components/ui";
import { usePermission } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useCommand } from "../../hooks/useCommand";
import { useConfirm } from "../../hooks/useConfirm";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { archiveUnit, type UnitNode } from "../../services/units";

/** The actions of a unit. A refused deletion keeps the sheet open and lists every cause. */
export function UnitSheet({ node, onClose }: { node: UnitNode; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const requestConfirmation = useConfirm();
  const runArchive = useCommand(archiveUnit);
  const canEdit = usePermission("organization.write");
  const [refusalMessages, setRefusalMessages] = useState<string[]>([]);
  const { unit } = node;

  async function deleteUnit(): Promise<void> {
    const blockers = listUnitDeletionBlockers(unit, node);
    if (blockers.length > 0) {
      setRefusalMessages(blockers.map(getErrorMessage));
      return;
    }
    onClose();
    const confirmation = {
      title: t("organization.units.deleteTitle", { name: unit.name }),
      message: t("organization.units.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    };
    if (await requestConfirmation(confirmation)) {
      await runArchive(unit);
    }
  }

  function renderLink(title: string, icon: IconName, navigate: () => void): ReactElement {
    const followLink = (): void => {
      onClose();
      navigate();
    };
    return <ListRow title={title} icon={icon} onPress={followLink} />;
  }

  return (
    <Sheet title={unit.name} onClose={onClose}>
      {canEdit &&
        renderLink(t("organization.units.addChild"), "add", () =>
          navigation.navigate("UnitForm", { parentId: unit.id }),
        )}
      {canEdit &&
        renderLink(t(unit.parentId ? "organization.units.renameOrMove" : "organization.units.rename"), "edit", () =>
          navigation.navigate("UnitForm", { unitId: unit.id }),
        )}
      {renderLink(t("organization.units.showMembers"), "people", () =>
        navigation.push("Organization", { tab: "people", unitId: unit.id }),
      )}
      {node.siteCount > 0 &&
        renderLink(t("organization.units.showSites"), "place", () => navigation.push("SiteList", { unitId: unit.id }))}
      {renderLink(t("common.history"), "history", () => navigation.push("AuditLog", { entityId: unit.id }))}
      {canEdit && unit.parentId !== null && (
        <ListRow
          title={t("common.delete")}
          icon="delete-outline"
          tone="danger"
          hasChevron={false}
          onPress={deleteUnit}
        />
      )}
      <Notice tone="warning" title={t("organization.units.deletionRefused")} messages={refusalMessages} />
    </Sheet>
  );
}

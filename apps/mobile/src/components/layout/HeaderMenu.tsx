import { useLayoutEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { usePermission } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { ActionSheet, IconButton, type Action } from "../ui";

interface HeaderMenuProps {
  /** False entries are omitted, so an action can be written as `isPermitted && { … }`. */
  actions: (Action | false)[];
  /** Adds the record's history for the roles that can read the audit log. */
  historyRecordId?: string;
}

/** Puts the screen's secondary actions behind a header button. With none, there is no button. */
export function HeaderMenu({ actions, historyRecordId }: HeaderMenuProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const showsHistory = usePermission("auditLog.read") && historyRecordId !== undefined;
  const historyAction: Action = {
    label: t("common.history"),
    icon: "history",
    onPress: () => navigation.push("AuditLog", { entityId: historyRecordId }),
  };
  const visibleActions = [...actions, showsHistory && historyAction]
    .filter((action) => action !== false)
    .sort((first, second) => Number(!!first.isDestructive) - Number(!!second.isDestructive));
  const hasActions = visibleActions.length > 0;

  useLayoutEffect(() => {
    const renderButton = (): ReactElement => (
      <IconButton icon="more-vert" color="onHeader" label={t("common.moreActions")} onPress={() => setIsOpen(true)} />
    );
    navigation.setOptions({ headerRight: hasActions ? renderButton : undefined });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [hasActions, navigation, t]);

  return isOpen ? (
    <ActionSheet title={t("common.moreActions")} actions={visibleActions} onClose={() => setIsOpen(false)} />
  ) : null;
}

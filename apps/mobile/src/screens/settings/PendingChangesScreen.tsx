import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PendingChangeCard } from "./PendingChangeCard";
import { ListPage } from "../../components/layout";
import { Button, Column, Notice } from "../../components/ui";
import { useCommand } from "../../hooks/useCommand";
import { useCacheQuery } from "../../hooks/useQueries";
import { listPendingChanges, type PendingChange } from "../../services/pendingChanges/list";
import { resendLostItems } from "../../sync/attention";
import type { ScreenProps } from "../routeTypes";

function RestoreNotice({ lostCount }: { lostCount: number }): ReactElement {
  const { t } = useTranslation();
  const resendAll = useCommand(resendLostItems);
  return (
    <Column gap="sm">
      <Notice
        tone="warning"
        title={t("settings.pending.restoreTitle")}
        messages={[t("settings.pending.restoreMessage", { count: lostCount })]}
      />
      <Button label={t("settings.pending.resendAll")} icon="cloud-upload" onPress={resendAll} />
    </Column>
  );
}

export function PendingChangesScreen({ navigation }: ScreenProps<"PendingChanges">): ReactElement {
  const { t } = useTranslation();
  const query = useCacheQuery(["listPendingChanges"], listPendingChanges);
  const lostCount = query.data?.filter(({ mainItem }) => mainItem.rejection?.code === "lost_in_restore").length ?? 0;

  function openChange({ actionId, mainItem }: PendingChange): void {
    navigation.navigate(mainItem.rejection?.code === "version_conflict" ? "Conflict" : "PendingChange", { actionId });
  }

  return (
    <ListPage
      query={query}
      getKey={(change) => change.actionId}
      renderItem={(change) => <PendingChangeCard change={change} onPress={() => openChange(change)} />}
      header={lostCount > 0 ? <RestoreNotice lostCount={lostCount} /> : undefined}
      emptyState={{ title: t("settings.pending.empty"), message: t("settings.pending.emptyHint") }}
    />
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/ui";
import type { OutboxItem } from "../../database/schema";
import { useAccount } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAsyncAction } from "../../hooks/useCommand";
import { useConfirm } from "../../hooks/useConfirm";
import { useOutboxText } from "../../hooks/useOutboxText";
import { createContext, runCommand } from "../../services/context";
import { listItemsToDiscard } from "../../services/pendingChanges/list";
import { discardItem } from "../../sync/attention";

const MAX_NAMED_ITEMS = 6;

/** Discards the rejected item at `position`, after a confirmation that names what goes with it. */
export function DiscardButton({ position }: { position: number }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const { getItemKind, getItemLabel } = useOutboxText();

  function buildMessage(linkedItems: OutboxItem[]): string {
    const unnamedCount = linkedItems.length - MAX_NAMED_ITEMS;
    const lines = [
      t("settings.pending.discardMessage"),
      linkedItems.length > 0 && `\n${t("settings.pending.discardLinked")}`,
      ...linkedItems.slice(0, MAX_NAMED_ITEMS).map((item) => `• ${getItemKind(item)}: ${getItemLabel(item)}`),
      unnamedCount > 0 && t("settings.pending.discardMore", { count: unnamedCount }),
    ];
    return lines.filter(Boolean).join("\n");
  }

  const discardAction = useAsyncAction(async () => {
    const [, ...linkedItems] = await listItemsToDiscard(createContext(account), position);
    const confirmation = {
      title: t("settings.pending.discardTitle"),
      message: buildMessage(linkedItems),
      confirmLabel: t("common.discard"),
      isDestructive: true,
    };
    if (await requestConfirmation(confirmation)) {
      await runCommand(account, (context) => discardItem(context, position));
      navigation.goBack();
    }
  });

  return <Button label={t("common.discard")} variant="danger" isFlexible onPress={discardAction.run} />;
}

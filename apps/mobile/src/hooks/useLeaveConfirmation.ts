import { usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useAppNavigation } from "./useAppNavigation";
import { useConfirm } from "./useConfirm";

/** Asks before the user leaves a screen with edits that have no stored draft. */
export function useLeaveConfirmation(hasEdits: boolean): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();

  async function confirmLeaving(action: NavigationAction): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("common.leaveForm.title"),
      message: t("common.leaveForm.message"),
      confirmLabel: t("common.discard"),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(action);
    }
  }
  usePreventRemove(hasEdits, ({ data }) => void confirmLeaving(data.action));
}

import { useTranslation } from "react-i18next";

import { useAsyncAction } from "./useCommand";
import { useConfirm } from "./useConfirm";
import { useRuntime } from "./useRuntime";
import { signOut } from "../services/session/ending";

/** Returns the function that signs out after a confirmation, which warns of unsent changes in any organization. */
export function useSignOut(): () => Promise<unknown> {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const requestConfirmation = useConfirm();

  const signOutAction = useAsyncAction(async () => {
    const count = runtime.sessionStore
      .getState()
      .accounts.reduce((sum, account) => sum + account.store.getState().pendingCount, 0);
    const message = count > 0 ? t("auth.signOutPending", { count }) : t("auth.signOutMessage");
    if (
      await requestConfirmation({
        title: t("auth.signOutTitle"),
        message,
        confirmLabel: t("auth.signOut"),
        isDestructive: true,
      })
    ) {
      await signOut(runtime);
    }
  });
  return signOutAction.run;
}

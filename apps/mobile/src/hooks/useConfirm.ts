import { createContext, useContext } from "react";
import { useTranslation } from "react-i18next";

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

export const ConfirmContext = createContext<RequestConfirmation>(() =>
  Promise.reject(new Error("useConfirm requires a ConfirmContext provider")),
);

/** Returns the function that shows a dialog and resolves with true if the user confirms. */
export function useConfirm(): RequestConfirmation {
  return useContext(ConfirmContext);
}

/** Returns the function that asks whether to discard unsaved input. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  return () =>
    requestConfirmation({
      title: t("common.leaveForm.title"),
      message: t("common.leaveForm.message"),
      confirmLabel: t("common.discard"),
      isDestructive: true,
    });
}

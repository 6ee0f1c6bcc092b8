import { createContext, useContext } from "react";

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

import { usePreventRemove } from "@react-navigation/native";

import { useAppNavigation } from "./useAppNavigation";
import { useDiscardConfirmation } from "./useConfirm";

interface LeaveOptions {
  /** Called on leaving, because a save navigates away before `hasEdits` can change. */
  isSaved?: () => boolean;
  onDiscard?: () => Promise<void>;
}

/** Asks before the user leaves a screen with edits, whether by a button, a gesture or the drawer. */
export function useLeaveConfirmation(hasEdits: boolean, { isSaved, onDiscard }: LeaveOptions = {}): void {
  const navigation = useAppNavigation();
  const confirmDiscard = useDiscardConfirmation();
  usePreventRemove(hasEdits, async ({ data }) => {
    if (isSaved?.()) {
      navigation.dispatch(data.action);
    } else if (await confirmDiscard()) {
      await onDiscard?.();
      navigation.dispatch(data.action);
    }
  });
}

import { QueryClientProvider } from "@tanstack/react-query";
import { useMemo, type ReactElement } from "react";
import { useStore } from "zustand";

import { AccountNavigator } from "./AccountNavigator";
import { ErrorBoundary } from "../components/layout";
import { OverlayHost } from "../components/ui";
import { AccountContext } from "../hooks/useAccount";
import { useAccountQueryClient } from "../hooks/useQueries";
import { useSessionState } from "../hooks/useRuntime";
import { useSyncScheduler } from "../hooks/useSyncScheduler";
import { FirstSyncScreen } from "../screens/auth/FirstSyncScreen";
import { OrganizationPickerScreen } from "../screens/auth/OrganizationPickerScreen";
import { SignInScreen } from "../screens/auth/SignInScreen";
import { findSelectedAccount } from "../stores/sessionStore";
import type { Account } from "../sync/account";

function SyncScheduler({ account, isSelected }: { account: Account; isSelected: boolean }): null {
  useSyncScheduler(account, isSelected);
  return null;
}

function SelectedAccount({ account }: { account: Account }): ReactElement {
  const queryClient = useAccountQueryClient(account);
  const profile = useStore(account.store, (state) => state.profile);
  const activeAccount = useMemo(() => profile && { account, profile }, [account, profile]);
  if (!activeAccount) {
    return (
      <OverlayHost>
        <FirstSyncScreen account={account} />
      </OverlayHost>
    );
  }
  return (
    <AccountContext value={activeAccount}>
      <QueryClientProvider client={queryClient}>
        <AccountNavigator />
      </QueryClientProvider>
    </AccountContext>
  );
}

/** Chooses between Sign-in, the organization picker and the selected account. */
export function RootNavigator(): ReactElement {
  const sessionState = useSessionState();
  const selectedAccount = findSelectedAccount(sessionState);
  return (
    <>
      {sessionState.accounts.map((account) => (
        <SyncScheduler key={account.membership.memberId} account={account} isSelected={account === selectedAccount} />
      ))}
      <ErrorBoundary>
        {selectedAccount ? (
          <SelectedAccount key={selectedAccount.membership.memberId} account={selectedAccount} />
        ) : (
          <OverlayHost>{sessionState.session ? <OrganizationPickerScreen /> : <SignInScreen />}</OverlayHost>
        )}
      </ErrorBoundary>
    </>
  );
}

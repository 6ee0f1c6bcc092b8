import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { AuthPage } from "./AuthPage";
import { Button, Notice, ProgressBar } from "../../components/ui";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useRuntime, useSessionState } from "../../hooks/useRuntime";
import { useSignOut } from "../../hooks/useSignOut";
import { selectMembership } from "../../services/session/starting";
import type { Account } from "../../sync/account";
import { synchronizeAccount } from "../../sync/synchronize";

/** Shown until the cache is complete, because counts over part of the data would be wrong. */
export function FirstSyncScreen({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { accounts } = useSessionState();
  const getErrorMessage = useErrorMessage();
  const confirmSignOut = useSignOut();
  const { syncProgress, syncError } = useStore(account.store);
  const subtitle = t("auth.firstSync", { organization: account.membership.organizationName });
  return (
    <AuthPage subtitle={subtitle}>
      <ProgressBar label={subtitle} fraction={syncProgress} />
      {syncError && (
        <Notice
          tone="danger"
          messages={[getErrorMessage(syncError)]}
          action={{ label: t("common.retry"), onPress: () => synchronizeAccount(account) }}
        />
      )}
      {accounts.length > 1 && (
        <Button label={t("auth.switchOrganization")} variant="link" onPress={() => selectMembership(runtime, null)} />
      )}
      <Button label={t("auth.signOut")} variant="link" onPress={confirmSignOut} />
    </AuthPage>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AuthPage } from "./AuthPage";
import { Button, Card, ListRow } from "../../components/ui";
import { useRuntime, useSessionState } from "../../hooks/useRuntime";
import { useSignOut } from "../../hooks/useSignOut";
import { selectMembership } from "../../services/session/starting";

export function OrganizationPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { accounts } = useSessionState();
  const confirmSignOut = useSignOut();
  return (
    <AuthPage subtitle={t("auth.chooseOrganization")}>
      <Card>
        {accounts.map(({ membership, store }) => {
          // The cache is newer than the membership from sign-in.
          const { profile } = store.getState();
          return (
            <ListRow
              key={membership.memberId}
              icon="business"
              title={profile?.organization.name ?? membership.organizationName}
              description={t(`values.role.${profile?.member.role ?? membership.role}`)}
              onPress={() => selectMembership(runtime, membership.memberId)}
            />
          );
        })}
      </Card>
      <Button label={t("auth.signOut")} variant="link" onPress={confirmSignOut} />
    </AuthPage>
  );
}

import type { Member } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { HeaderMenu } from "../../components/layout";
import { Button, Row } from "../../components/ui";
import { showToast } from "../../hooks/toast";
import { usePermission, useProfile } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAsyncAction, useCommand } from "../../hooks/useCommand";
import { useConfirm } from "../../hooks/useConfirm";
import { resendInvitation, updateMember } from "../../services/members/commands";
import { getMemberStatus } from "../../services/members/list";

export function MemberMenu({ member, holdsWork }: { member: Member; holdsWork: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const runUpdate = useCommand(updateMember);
  const canDeactivate = usePermission("organization.write") && member.active;
  const isOwnMember = useProfile().member.id === member.id;

  async function deactivateMember(): Promise<void> {
    const confirmation = {
      title: t("organization.members.deactivateTitle", { name: member.displayName }),
      message: t(isOwnMember ? "organization.members.deactivateOwnMessage" : "organization.members.deactivateMessage"),
      confirmLabel: t("organization.members.deactivate"),
      isDestructive: true,
    };
    const isDeactivated = (await requestConfirmation(confirmation)) && (await runUpdate(member, { active: false }));
    if (isDeactivated && holdsWork && !isOwnMember) {
      navigation.navigate("Reassignment", { memberId: member.id });
    }
  }

  return (
    <HeaderMenu
      historyRecordId={member.id}
      actions={[
        canDeactivate && {
          label: t("organization.members.deactivate"),
          icon: "person-off",
          isDestructive: true,
          onPress: deactivateMember,
        },
      ]}
    />
  );
}

export function MemberFooter({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runUpdate = useCommand(updateMember);
  const runResend = useCommand(resendInvitation);
  const status = getMemberStatus(member);
  const resendAction = useAsyncAction(async () => {
    if (await runResend(member)) {
      showToast("success", t("organization.members.invitationQueued", { email: member.email }));
    }
  });
  return (
    <Row isWrapping>
      <Button
        label={t("common.edit")}
        variant={status === "active" ? "primary" : "secondary"}
        isFlexible
        onPress={() => navigation.navigate("MemberForm", { memberId: member.id })}
      />
      {status === "invited" && (
        <Button label={t("organization.members.resendInvitation")} isFlexible onPress={resendAction.run} />
      )}
      {status === "deactivated" && (
        <Button
          label={t("organization.members.reactivate")}
          isFlexible
          onPress={() => runUpdate(member, { active: true })}
        />
      )}
    </Row>
  );
}

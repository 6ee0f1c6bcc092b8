import type { Role } from "@ottempera/domain";
import { useTranslation } from "react-i18next";

import { usePermission } from "./useAccount";
import { useAppNavigation } from "./useAppNavigation";

/** Returns the action that opens an invitation with `role` preset, or undefined for a member who cannot invite. */
export function useInviteAction(role: Role | null | undefined): { label: string; onPress: () => void } | undefined {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const action = {
    label: t("organization.members.invite"),
    onPress: () => navigation.navigate("MemberForm", { role: role ?? "approver" }),
  };
  return usePermission("organization.write") ? action : undefined;
}

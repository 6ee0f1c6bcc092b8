import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { usePermission } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useCacheQuery } from "../../hooks/useQueries";
import { listMembersToReassign } from "../../services/members/reassignment";
import { ListRow, Section } from "../ui";

/** Lists the members who hold work that they can no longer do. With none, it renders nothing. */
export function ReassignmentNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canReassign = usePermission("work.reassign");
  const { data: members = [] } = useCacheQuery(["listMembersToReassign", canReassign], async (context) =>
    canReassign ? listMembersToReassign(context) : [],
  );
  if (members.length === 0) {
    return null;
  }
  return (
    <Section title={t("common.reassignNeeded")}>
      {members.map((member) => (
        <ListRow
          key={member.id}
          icon="person-off"
          tone="warning"
          title={member.displayName}
          description={t(
            member.active ? "organization.reassignment.readOnlyHolder" : "organization.reassignment.deactivatedHolder",
          )}
          onPress={() => navigation.navigate("Reassignment", { memberId: member.id })}
        />
      ))}
    </Section>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RecordCard } from "../../components/layout";
import { Badge } from "../../components/ui";
import { getMemberStatus, type MemberSummary } from "../../services/members/list";

export function MemberCard({ member, unitName, onPress }: MemberSummary & { onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const status = getMemberStatus(member);
  return (
    <RecordCard
      reference={t(`values.role.${member.role}`)}
      title={member.displayName}
      badges={
        status !== "active" && (
          <Badge
            label={t(`organization.members.status.${status}`)}
            tone={status === "invited" ? "warning" : "neutral"}
          />
        )
      }
      facts={[{ icon: "business", text: unitName }]}
      onPress={onPress}
    />
  );
}

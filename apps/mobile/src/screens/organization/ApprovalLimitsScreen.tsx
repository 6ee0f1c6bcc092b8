import { canSetApprovalLimit, type Member } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useLimitFormatter } from "./useLimitFormatter";
import { ListPage } from "../../components/layout";
import { Card, Column, Icon, Row, Text } from "../../components/ui";
import { useProfile } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useFilter } from "../../hooks/useFilter";
import { useCacheQuery } from "../../hooks/useQueries";
import { listMembers, type MemberFilter } from "../../services/members/list";

function LimitCard({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatLimit = useLimitFormatter();
  const canSetLimit = canSetApprovalLimit(useProfile().member, member);
  return (
    <Card onPress={canSetLimit ? () => navigation.navigate("ApprovalLimitForm", { memberId: member.id }) : undefined}>
      <Row>
        <Column isFlexible gap="xs">
          <Text variant="strong">{member.displayName}</Text>
          <Text variant="small" color="textSecondary">
            {t(`values.role.${member.role}`)}
          </Text>
          <Text variant="label" color={member.approvalLimitCents > 0 ? "primary" : "textSecondary"}>
            {formatLimit(member)}
          </Text>
        </Column>
        {canSetLimit && <Icon name="edit" />}
      </Row>
    </Card>
  );
}

export function ApprovalLimitsScreen(): ReactElement {
  const { t } = useTranslation();
  const { filter, listProps } = useFilter<MemberFilter>(undefined);
  const query = useCacheQuery(["listApprovalLimits", filter], async (context) => {
    const summaries = await listMembers(context, { ...filter, permission: "approvals.decide" });
    return summaries.map(({ member }) => member).filter((member) => member.active);
  });
  return (
    <ListPage
      {...listProps}
      query={query}
      header={
        <Text variant="small" color="textSecondary">
          {t("organization.limits.explanation")}
        </Text>
      }
      getKey={(member) => member.id}
      renderItem={(member) => <LimitCard member={member} />}
      emptyState={{ title: t("common.noMatch") }}
    />
  );
}

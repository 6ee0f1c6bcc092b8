import { canSetApprovalLimit, hasPermission } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MemberFooter, MemberMenu } from "./MemberActions";
import { VisibleSitesRow } from "./VisibleSitesRow";
import { Page, QueryView } from "../../components/layout";
import { Button, ListRow, Notice, Section, Text } from "../../components/ui";
import { usePermission, useProfile } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useCacheQuery } from "../../hooks/useQueries";
import type { MemberSummary } from "../../services/members/list";
import { canHoldWork, countWork, hasWork, type WorkCounts } from "../../services/members/reassignment";
import { findRecord, getRecord } from "../../services/records";
import type { ScreenProps } from "../routeTypes";
import { MemberCard } from "./MemberCard";
import { useLimitFormatter } from "./useLimitFormatter";
import { describeWork } from "./workText";
import { useRefresh } from "../../hooks/useRefresh";

function MemberDetailView({ member, unitName, workCounts }: MemberSummary & { workCounts: WorkCounts }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatLimit = useLimitFormatter();
  const canEdit = usePermission("organization.write");
  const canReassign = usePermission("work.reassign");
  const canSetLimit = canSetApprovalLimit(useProfile().member, member);
  const params = { memberId: member.id };
  return (
    <Page footer={canEdit && <MemberFooter member={member} />} refresh={useRefresh()}>
      <MemberMenu member={member} holdsWork={hasWork(workCounts)} />
      <MemberCard member={member} unitName={unitName} />
      <Section title={t("activities.details")}>
        <ListRow icon="mail-outline" title={t("auth.email")} description={member.email} />
        {!hasPermission(member.role, "records.readAll") && <VisibleSitesRow member={member} />}
        {hasPermission(member.role, "approvals.decide") && (
          <ListRow
            icon="euro"
            title={t("organization.limits.limit")}
            description={formatLimit(member)}
            onPress={canSetLimit ? () => navigation.navigate("ApprovalLimitForm", params) : undefined}
          />
        )}
      </Section>
      {hasWork(workCounts) && (
        <Section title={t("organization.reassignment.currentWork")} gap="md">
          <Text>{describeWork(t, workCounts)}</Text>
          <Notice tone="warning" messages={canHoldWork(member) ? [] : [t("common.reassignNeeded")]} />
          {canReassign && (
            <Button
              label={t("organization.reassignment.title")}
              variant="secondary"
              onPress={() => navigation.navigate("Reassignment", params)}
            />
          )}
        </Section>
      )}
    </Page>
  );
}

export function MemberDetailScreen({ route }: ScreenProps<"MemberDetail">): ReactElement {
  const { memberId } = route.params;
  const query = useCacheQuery(["getMemberDetail", memberId], async (context) => {
    const member = await getRecord(context, "members", memberId);
    const unit = await findRecord(context, "units", member.unitId);
    return { member, unitName: unit?.name, workCounts: await countWork(context, memberId) };
  });
  return <QueryView query={query}>{(detail) => <MemberDetailView {...detail} />}</QueryView>;
}

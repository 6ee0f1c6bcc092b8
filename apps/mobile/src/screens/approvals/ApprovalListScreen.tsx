import { hasPermission, type Permission } from "@ottempera/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ApprovalCard } from "../../components/approvals/ApprovalCard";
import { OfflineNotice } from "../../components/approvals/OfflineNotice";
import { HeaderMenu, ListPage } from "../../components/layout";
import { Card, Chip, ChipRow, ListRow, Notice } from "../../components/ui";
import { usePermission, useProfile } from "../../hooks/useAccount";
import { useFilter } from "../../hooks/useFilter";
import { useCacheQuery, usePagedCacheQuery } from "../../hooks/useQueries";
import { countRequestsToReassign, listApprovals, type ApprovalView } from "../../services/approvals/list";
import type { ScreenProps } from "../routeTypes";

const VIEWS: { name: ApprovalView; permission: Permission }[] = [
  { name: "inbox", permission: "approvals.decide" },
  { name: "own", permission: "processes.writeOwn" },
  { name: "all", permission: "approvals.read" },
  { name: "reassign_needed", permission: "work.reassign" },
];

/** A request without an approver is in nobody's inbox, so the inbox of those who can reassign it points to it. */
function UnassignedRequestNotice({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { data: count } = useCacheQuery(["countRequestsToReassign"], countRequestsToReassign);
  return (
    <Notice
      tone="warning"
      messages={count ? [t("approvals.reassignmentCount", { count })] : []}
      action={{ label: t("common.seeAll"), onPress }}
    />
  );
}

export function ApprovalListScreen({ navigation }: ScreenProps<"ApprovalList">): ReactElement {
  const { t } = useTranslation();
  const { member } = useProfile();
  const defaultView = usePermission("approvals.decide") ? "inbox" : "all";
  const canReassign = usePermission("work.reassign");
  const canRequest = usePermission("processes.writeOwn");
  const [view, setView] = useState<ApprovalView>(defaultView);
  const { filter, listProps } = useFilter<{ search?: string }>(undefined);
  const query = usePagedCacheQuery(["listApprovals", view, filter], (context, range) =>
    listApprovals(context, { ...filter, view }, range),
  );
  const openDelegations = (): void => navigation.navigate("DelegationList");

  const filters = (
    <>
      <ChipRow>
        {VIEWS.filter(({ permission }) => hasPermission(member.role, permission)).map(({ name }) => (
          <Chip
            key={name}
            label={t(`approvals.view.${name}`)}
            isSelected={name === view}
            onPress={() => setView(name)}
          />
        ))}
      </ChipRow>
      <OfflineNotice />
    </>
  );
  const delegationLink = (
    <Card>
      <ListRow
        icon="swap-horiz"
        title={t("approvals.delegations.title")}
        description={t("approvals.delegations.hint")}
        onPress={openDelegations}
      />
    </Card>
  );
  return (
    <>
      <HeaderMenu
        actions={[{ label: t("approvals.delegations.title"), icon: "swap-horiz", onPress: openDelegations }]}
      />
      <ListPage
        {...listProps}
        query={query}
        getKey={({ request }) => request.id}
        renderItem={(summary) => <ApprovalCard summary={summary} />}
        filters={filters}
        addAction={
          canRequest && {
            label: t("approvals.new"),
            onPress: () => navigation.navigate("ProcessForm", { type: "authorization" }),
          }
        }
        emptyState={{ title: t(`approvals.empty.${view}`), message: t("approvals.emptyHint") }}
        header={
          view === "inbox" && canReassign ? (
            <UnassignedRequestNotice onPress={() => setView("reassign_needed")} />
          ) : undefined
        }
        footer={view === "inbox" ? delegationLink : undefined}
      />
    </>
  );
}

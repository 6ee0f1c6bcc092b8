import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MemberCard } from "./MemberCard";
import { listRoleOptions } from "./roleOptions";
import { FilterChip } from "../../components/fields";
import { ListPage } from "../../components/layout";
import { ReassignmentNotice } from "../../components/organization/ReassignmentNotice";
import { ChipRow, Column, SectionLabel } from "../../components/ui";
import { usePermission } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useFilter } from "../../hooks/useFilter";
import { useCacheQuery } from "../../hooks/useQueries";
import { listMembers, MEMBER_STATUSES, type MemberFilter } from "../../services/members/list";

export function PeopleTab({ unitId }: { unitId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canInvite = usePermission("organization.write");
  const { filter, updateFilter, listProps } = useFilter<MemberFilter>({ unitId });
  const query = useCacheQuery(["listMembers", filter], (context) => listMembers(context, filter));
  const memberCount = query.data?.length ?? 0;

  const filters = (
    <ChipRow>
      <FilterChip
        label={t("organization.members.unit")}
        source={{ collection: "units" }}
        value={filter.unitId}
        onChange={(value) => updateFilter({ unitId: value })}
      />
      <FilterChip
        label={t("organization.members.role")}
        source={listRoleOptions(t)}
        value={filter.role}
        onChange={(role) => updateFilter({ role })}
      />
      <FilterChip
        label={t("organization.members.access")}
        source={MEMBER_STATUSES.map((value) => ({ value, label: t(`organization.members.status.${value}`) }))}
        value={filter.status}
        onChange={(status) => updateFilter({ status })}
      />
    </ChipRow>
  );
  const header = (
    <Column gap="lg">
      {!listProps.onClearFilters && <ReassignmentNotice />}
      {memberCount > 0 && <SectionLabel title={t("organization.units.memberCount", { count: memberCount })} />}
    </Column>
  );
  return (
    <ListPage
      {...listProps}
      query={query}
      filters={filters}
      header={header}
      getKey={({ member }) => member.id}
      renderItem={(summary) => (
        <MemberCard {...summary} onPress={() => navigation.navigate("MemberDetail", { memberId: summary.member.id })} />
      )}
      addAction={
        canInvite && {
          label: t("organization.members.invite"),
          onPress: () => navigation.navigate("MemberForm", { unitId: filter.unitId }),
        }
      }
      emptyState={{ title: t("common.noMatch") }}
    />
  );
}

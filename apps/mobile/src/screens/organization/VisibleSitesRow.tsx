import { listSubtreeUnitIds, type Member } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "../../components/ui";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useCacheQuery } from "../../hooks/useQueries";
import { listRecords } from "../../services/records";

/** An operator can be given work only at the sites that they see, so having none is a warning. */
export function VisibleSitesRow({ member }: { member: Member }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: siteCount } = useCacheQuery(["countSubtreeSites", member.unitId], async (context) => {
    const unitIds = listSubtreeUnitIds(await listRecords(context, "units"), member.unitId);
    return (await listRecords(context, "sites")).filter((site) => unitIds.includes(site.unitId)).length;
  });
  if (siteCount === undefined) {
    return null;
  }
  const hasSites = siteCount > 0;
  return (
    <ListRow
      icon="place"
      tone={hasSites ? undefined : "warning"}
      title={t("organization.members.visibleSites")}
      description={
        hasSites ? t("organization.units.siteCount", { count: siteCount }) : t("organization.members.noVisibleSites")
      }
      onPress={() => navigation.push("SiteList", hasSites ? { unitId: member.unitId } : undefined)}
    />
  );
}

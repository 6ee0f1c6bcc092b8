import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { usePermission, useProfile } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useCacheQuery } from "../../hooks/useQueries";
import { getSetupCounts } from "../../services/organizationSetup";
import { ListRow, Section, type IconName } from "../ui";

interface SetupRowProps {
  icon: IconName;
  title: string;
  /** What the step has produced, or false while it is still to do. */
  result: string | false;
  onPress: () => void;
}

function SetupRow({ result, ...rowProps }: SetupRowProps): ReactElement {
  return result ? (
    <ListRow {...rowProps} icon="check" tone="success" description={result} />
  ) : (
    <ListRow {...rowProps} />
  );
}

/** A new admin's first steps. They stay until the organization has both an activity and a second member. */
export function SetupSection({ hasActivities }: { hasActivities: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = usePermission("organization.write");
  const optionalModuleCount = useProfile().enabledModuleKeys.length - 1;
  const { data: counts } = useCacheQuery(["getSetupCounts"], getSetupCounts);
  if (!isAdmin || !counts || (hasActivities && counts.memberCount > 1)) {
    return null;
  }
  const { unitCount, memberCount, siteCount } = counts;
  return (
    <Section title={t("organization.setup.title")}>
      <SetupRow
        icon="business"
        title={t("organization.setup.units")}
        result={unitCount > 1 && t("organization.units.unitCount", { count: unitCount })}
        onPress={() => navigation.navigate("Organization", { tab: "units" })}
      />
      <SetupRow
        icon="group-add"
        title={t("organization.setup.people")}
        result={memberCount > 1 && t("organization.units.memberCount", { count: memberCount })}
        onPress={() => navigation.navigate("Organization", { tab: "people" })}
      />
      <SetupRow
        icon="extension"
        title={t("organization.setup.modules")}
        result={optionalModuleCount > 0 && t("organization.setup.moduleCount", { count: optionalModuleCount })}
        onPress={() => navigation.navigate("ModuleList")}
      />
      <SetupRow
        icon="upload-file"
        title={t("organization.setup.import")}
        result={siteCount > 0 && t("organization.units.siteCount", { count: siteCount })}
        onPress={() => navigation.navigate("DataTransfer")}
      />
    </Section>
  );
}

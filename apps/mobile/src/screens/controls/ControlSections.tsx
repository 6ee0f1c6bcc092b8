import { CORE_MODULE_KEY } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, Section } from "../../components/ui";
import { usePermission } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import type { ControlsOverview } from "../../services/controls/overview";

export function PreventionSection({
  overview: { riskMap, protocols, spendingMemberCount },
}: {
  overview: ControlsOverview;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const assessedCount = riskMap.filter(({ status }) => status !== "not_assessed").length;
  return (
    <Section title={t("controls.prevention")}>
      <ListRow
        icon="map"
        title={t("controls.riskMap.title")}
        description={t("controls.riskMap.summary", { assessedCount, totalCount: riskMap.length })}
        onPress={() => navigation.navigate("RiskMap")}
      />
      <ListRow
        icon="rule"
        title={t("controls.protocols.title")}
        description={
          protocols.totalCount > 0
            ? t("controls.protocols.summary", { ...protocols })
            : t("modules.processCount", { count: 0 })
        }
        onPress={() => navigation.navigate("DecisionProtocols")}
      />
      <ListRow
        icon="euro"
        title={t("organization.limits.title")}
        description={t("controls.limitsSummary", { memberCount: spendingMemberCount })}
        onPress={() => navigation.navigate("ApprovalLimits")}
      />
      <ListRow
        icon="approval"
        title={t("controls.approvals")}
        description={t("controls.approvalsSummary")}
        onPress={() => navigation.navigate("ApprovalList")}
      />
      <ListRow
        icon="checklist"
        title={t("controls.obligations")}
        description={t("controls.obligationsSummary")}
        onPress={() => navigation.navigate("ModuleHome", { moduleKey: CORE_MODULE_KEY })}
      />
    </Section>
  );
}

export function SupervisionSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canReadAuditLog = usePermission("auditLog.read");
  return (
    <Section title={t("controls.supervision")}>
      {canReadAuditLog && (
        <ListRow
          icon="visibility"
          title={t("controls.feed.title")}
          description={t("controls.feed.summary")}
          onPress={() => navigation.navigate("SupervisoryFeed")}
        />
      )}
      <ListRow
        icon="gavel"
        title={t("controls.violations")}
        description={t("controls.violationsSummary")}
        onPress={() => navigation.navigate("NonConformityList", { isModelViolation: true, status: "all" })}
      />
      {canReadAuditLog && (
        <ListRow
          icon="folder-zip"
          title={t("controls.export.title")}
          description={t("controls.export.summary")}
          onPress={() => navigation.navigate("EvidenceExport")}
        />
      )}
    </Section>
  );
}

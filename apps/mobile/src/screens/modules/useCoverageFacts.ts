import { useTranslation } from "react-i18next";

import { formatCompliancePercentage } from "../../components/activities/ComplianceCard";
import type { Fact } from "../../components/layout";
import type { CoverageFigures } from "../../services/modules/standards";

/** The on-time rate and the open non-conformities of a clause or a process. */
export function useCoverageFacts({ compliance, openNonConformityCount }: CoverageFigures): Fact[] {
  const { t } = useTranslation();
  return [
    {
      icon: "schedule",
      text:
        compliance.dueCount === 0
          ? t("modules.standards.nothingDue")
          : t("modules.standards.onTime", { ...compliance, percentage: formatCompliancePercentage(compliance) }),
    },
    {
      icon: "report-problem",
      color: openNonConformityCount > 0 ? "danger" : undefined,
      text: t("modules.standards.openNonConformities", { count: openNonConformityCount }),
    },
  ];
}

import { getDayOfMonth, getDefaultFirstDueDate, type Obligation } from "@ottempera/domain";
import { useTranslation } from "react-i18next";

import { useProfile } from "./useAccount";
import { useFormatter } from "./useFormatter";
import type { SiteInventory } from "../services/obligations/state";

interface ObligationFormatter {
  /** Such as "Every 6 months" or "Every year, by 30 Apr". */
  formatSchedule: (obligation: Obligation) => string;
  /** Such as "Technical standard, unverified". */
  formatBasis: (obligation: Obligation) => string;
  /** Such as "Not covered: 1 site, 12 assets". */
  formatCoverageGap: (uncoveredSites: SiteInventory[]) => string;
}

export function useObligationFormatter(): ObligationFormatter {
  const { t } = useTranslation();
  const { today } = useProfile();
  const { formatInterval, formatMonth } = useFormatter();
  return {
    formatSchedule(obligation) {
      const { intervalMonths, intervalVariants } = obligation;
      if (intervalMonths === null) {
        const dueDate = getDefaultFirstDueDate(obligation, today);
        return t("modules.obligation.yearlyByDate", { day: getDayOfMonth(dueDate), month: formatMonth(dueDate) });
      }
      return intervalVariants.length > 0 ? t("modules.obligation.variableInterval") : formatInterval(intervalMonths);
    },
    formatBasis({ intervalBasis, intervalChecked }) {
      const basis = t(`modules.basis.${intervalBasis}`);
      return intervalChecked ? basis : t("modules.obligation.unverifiedBasis", { basis });
    },
    formatCoverageGap(uncoveredSites) {
      const assetCount = uncoveredSites.reduce((sum, site) => sum + site.assetCount, 0);
      const counts = [
        t("modules.siteCount", { count: uncoveredSites.length }),
        assetCount > 0 && t("modules.assetCount", { count: assetCount }),
      ];
      return t("modules.obligation.notCovered", { counts: counts.filter(Boolean).join(", ") });
    },
  };
}

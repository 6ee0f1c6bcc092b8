import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RecordCard } from "../../components/layout";
import { Badge } from "../../components/ui";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useLanguage } from "../../hooks/useFormatter";
import { useObligationFormatter } from "../../hooks/useObligationFormatter";
import type { ObligationSummary } from "../../services/obligations/state";

const TONE_BY_STATUS = { adopted: "success", excluded: "neutral", undecided: "warning" } as const;

interface ObligationCardProps {
  summary: ObligationSummary;
  /** As the header of a screen, the card has no facts and opens nothing. */
  isHeader?: boolean;
}

export function ObligationCard({
  summary: { obligation, status, exclusion, uncoveredSites },
  isHeader = false,
}: ObligationCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { formatSchedule, formatBasis, formatCoverageGap } = useObligationFormatter();
  const headerProps = {
    reference: formatSchedule(obligation),
    title: obligation.title[language],
    badges: status && <Badge label={t(`modules.status.${status}`)} tone={TONE_BY_STATUS[status]} />,
  };
  return isHeader ? (
    <RecordCard {...headerProps} />
  ) : (
    <RecordCard
      {...headerProps}
      facts={[
        { icon: "menu-book", text: obligation.legalReference },
        { icon: "event-repeat", text: formatBasis(obligation) },
        { icon: "block", text: status === "excluded" ? exclusion?.reason : null },
        {
          icon: "warning-amber",
          color: "warning",
          text: uncoveredSites.length > 0 ? formatCoverageGap(uncoveredSites) : null,
        },
      ]}
      onPress={() => navigation.navigate("ObligationDetail", { obligationKey: obligation.key })}
    />
  );
}

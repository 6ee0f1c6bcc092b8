import type { Activity, Asset } from "@ottempera/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card, ListRow } from "../../components/ui";
import { useFormatter } from "../../hooks/useFormatter";
import { useRoundEntries } from "../../hooks/useRoundEntries";
import { AnswerSheet } from "../rounds/AnswerSheet";

/** Offers to record the result that `round` lacks for `asset`, because a plain survey does not count towards it. */
export function RoundPrompt({ round, asset }: { round: Activity; asset: Asset }): ReactElement | null {
  const { t } = useTranslation();
  const { formatRelativeDueDate } = useFormatter();
  const [isAnswering, setIsAnswering] = useState(false);
  const remainingEntry = useRoundEntries(round).data?.find((entry) => entry.asset.id === asset.id && !entry.survey);
  if (!remainingEntry) {
    return null;
  }
  return (
    <Card>
      <ListRow
        icon="fact-check"
        title={t("field.round.recordResult")}
        description={`${round.title} · ${formatRelativeDueDate(round.dueDate)}`}
        onPress={() => setIsAnswering(true)}
      />
      {isAnswering && (
        <AnswerSheet round={round} entry={remainingEntry} isScanned={false} onClose={() => setIsAnswering(false)} />
      )}
    </Card>
  );
}

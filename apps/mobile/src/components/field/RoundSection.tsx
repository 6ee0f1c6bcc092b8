import {
  countRemainingAssets,
  getAssetCategoryName,
  isActivityFinished,
  surveyResultSchema,
  type Activity,
  type RoundEntry,
} from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RoundProgressBar } from "./RoundProgressBar";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useLanguage } from "../../hooks/useFormatter";
import { useRoundEntries } from "../../hooks/useRoundEntries";
import { calculateProgress } from "../../services/rounds/list";
import { QueryView } from "../layout";
import { Badge, Button, Column, ListRow, Row, Section, Text, TONE_BY_STATUS } from "../ui";

interface RoundSectionProps {
  round: Activity;
  isPerformable: boolean;
}

function ResultCounts({ entries }: { entries: RoundEntry[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row isWrapping gap="xs">
      {surveyResultSchema.options.map((result) => {
        const count = entries.filter(({ survey }) => survey?.result === result).length;
        const label = t(`field.round.resultCount.${result}`, { count });
        return count > 0 && <Badge key={result} label={label} tone={TONE_BY_STATUS[result]} />;
      })}
    </Row>
  );
}

function RoundOverview({ round, isPerformable, entries }: RoundSectionProps & { entries: RoundEntry[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const activityId = round.id;
  const progress = calculateProgress(entries);
  const remainingCount = countRemainingAssets(entries);
  if (entries.length === 0) {
    return (
      <Text variant="small" color="textSecondary">
        {t(isActivityFinished(round) ? "field.round.empty.recorded" : "field.round.noAssets")}
      </Text>
    );
  }
  return (
    <>
      {round.status !== "cancelled" && <RoundProgressBar {...progress} />}
      {progress.recordedCount > 0 && <ResultCounts entries={entries} />}
      {isPerformable && (
        <Button
          label={t("field.round.scan")}
          icon="qr-code-scanner"
          variant={remainingCount > 0 ? "primary" : "secondary"}
          onPress={() => navigation.navigate("RoundScanner", { activityId })}
        />
      )}
      <Column>
        {remainingCount > 0 && (
          <ListRow
            title={t("field.round.remainingAssets", { count: remainingCount })}
            icon="pending-actions"
            onPress={() => navigation.navigate("RoundAssets", { activityId, view: "remaining" })}
          />
        )}
        {progress.recordedCount > 0 && (
          <ListRow
            title={t("field.round.view.recorded")}
            icon="fact-check"
            onPress={() => navigation.navigate("RoundAssets", { activityId, view: "recorded" })}
          />
        )}
      </Column>
    </>
  );
}

/** Replaces the checklist of a round, which is answered for each asset. */
export function RoundSection(props: RoundSectionProps): ReactElement {
  const { t } = useTranslation();
  const categoryName = getAssetCategoryName(props.round.assetCategory ?? "", useLanguage());
  const query = useRoundEntries(props.round);
  return (
    <Section title={t("field.round.title")} detail={categoryName} gap="md">
      <QueryView query={query}>{(entries) => <RoundOverview {...props} entries={entries} />}</QueryView>
    </Section>
  );
}

import { STANDARDS } from "@ottempera/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCoverageFacts } from "./useCoverageFacts";
import { ListPage, RecordCard } from "../../components/layout";
import { Badge, Card, Chip, ChipRow, Notice, ProgressBar, Row, Text } from "../../components/ui";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useLanguage } from "../../hooks/useFormatter";
import { useCacheQuery } from "../../hooks/useQueries";
import { listClauseCoverage, type ClauseCoverage } from "../../services/modules/standards";

function ClauseCard({ coverage }: { coverage: ClauseCoverage }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const facts = useCoverageFacts(coverage);
  const { standard, clause, processCount } = coverage;
  const processCountText = t("modules.processCount", { count: processCount });
  return (
    <RecordCard
      title={t("modules.standards.clause", { clause })}
      facts={processCount > 0 ? [{ icon: "account-tree", text: processCountText }, ...facts] : []}
      onPress={() => navigation.navigate("StandardClause", { standard, clause })}
    >
      {processCount === 0 && (
        <Row>
          <Badge label={processCountText} tone="warning" />
        </Row>
      )}
    </RecordCard>
  );
}

function StandardCard({ subject, clauses }: { subject: string; clauses: ClauseCoverage[] }): ReactElement {
  const { t } = useTranslation();
  const coveredCount = clauses.filter(({ processCount }) => processCount > 0).length;
  const label = t("modules.standards.covered", { coveredCount, clauseCount: clauses.length });
  return (
    <Card gap="sm">
      <Text variant="title" role="heading">
        {subject}
      </Text>
      <Text variant="label">{label}</Text>
      <ProgressBar label={label} fraction={coveredCount / clauses.length} />
    </Card>
  );
}

export function StandardCoverageScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data, error, refetch } = useCacheQuery(["listClauseCoverage"], listClauseCoverage);
  const [selectedKey, setSelectedKey] = useState<string>();
  const standardKey = selectedKey ?? data?.[0]?.standard;
  const standard = STANDARDS.find(({ key }) => key === standardKey);
  const clauses = data?.filter((coverage) => coverage.standard === standardKey);
  return (
    <ListPage
      query={{ data: clauses, error, refetch }}
      getKey={({ clause }) => clause}
      renderItem={(coverage) => <ClauseCard coverage={coverage} />}
      filters={
        <ChipRow>
          {STANDARDS.map(({ key, name }) => (
            <Chip key={key} label={name} isSelected={key === standardKey} onPress={() => setSelectedKey(key)} />
          ))}
        </ChipRow>
      }
      header={
        standard && clauses?.length ? (
          <StandardCard subject={standard.subject[language]} clauses={clauses} />
        ) : undefined
      }
      footer={<Notice tone="neutral" messages={[t("modules.standards.scope"), t("modules.standards.unverified")]} />}
      emptyState={{ title: t("modules.standards.empty"), message: t("modules.standards.emptyHint") }}
    />
  );
}

import { STANDARDS } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListPage, RecordCard } from "../../components/layout";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useCacheQuery } from "../../hooks/useQueries";
import { useScreenTitle } from "../../hooks/useScreenTitle";
import { listClauseProcesses, type ProcessCoverage } from "../../services/modules/standards";
import type { ScreenProps } from "../routeTypes";
import { useCoverageFacts } from "./useCoverageFacts";

function ProcessCoverageCard({ coverage }: { coverage: ProcessCoverage }): ReactElement {
  const navigation = useAppNavigation();
  const { id, reference, title } = coverage.process;
  return (
    <RecordCard
      reference={reference}
      title={title}
      facts={useCoverageFacts(coverage)}
      onPress={() => navigation.navigate("ProcessDetail", { processId: id })}
    />
  );
}

export function StandardClauseScreen({ route }: ScreenProps<"StandardClause">): ReactElement {
  const { t } = useTranslation();
  const { standard, clause } = route.params;
  const query = useCacheQuery(["listClauseProcesses", route.params], (context) =>
    listClauseProcesses(context, route.params),
  );
  useScreenTitle(`${STANDARDS.find(({ key }) => key === standard)?.name} · ${clause}`);
  return (
    <ListPage
      query={query}
      getKey={({ process }) => process.id}
      renderItem={(coverage) => <ProcessCoverageCard coverage={coverage} />}
      emptyState={{ title: t("modules.standards.empty"), message: t("modules.standards.emptyHint") }}
    />
  );
}

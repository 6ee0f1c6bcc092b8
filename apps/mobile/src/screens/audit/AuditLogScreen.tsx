import type { AuditFilter } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AuditEventCard } from "../../components/audit/AuditEventCard";
import { ListPage } from "../../components/layout";
import { Button, Row } from "../../components/ui";
import { useServerCommand } from "../../hooks/useCommand";
import { useFilter } from "../../hooks/useFilter";
import { useLanguage } from "../../hooks/useFormatter";
import { usePagedServerQuery } from "../../hooks/useQueries";
import { useScreenTitle } from "../../hooks/useScreenTitle";
import { exportAuditEvents, fetchAuditEvents } from "../../services/audit";
import type { ScreenProps } from "../routeTypes";
import { AuditFilters } from "./AuditFilters";
import { VerificationButton } from "./VerificationButton";

export function AuditLogScreen({ route }: ScreenProps<"AuditLog">): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const entityId = route.params?.entityId;
  const { filter: chipFilter, updateFilter, listProps } = useFilter<AuditFilter & { search?: never }>(undefined);
  // Clearing the chips keeps a record's history on that record.
  const filter = { ...chipFilter, entityId };
  const query = usePagedServerQuery(["fetchAuditEvents", filter], (context, cursor) =>
    fetchAuditEvents(context, filter, cursor),
  );
  const exportAction = useServerCommand(exportAuditEvents);
  useScreenTitle(t(entityId ? "common.history" : "navigation.auditLog"));

  const header = (
    <Row isWrapping>
      <Button
        label={t("audit.export")}
        icon="ios-share"
        variant="secondary"
        isFlexible
        isLoading={exportAction.isRunning}
        onPress={() => exportAction.run(filter, language)}
      />
      {!entityId && <VerificationButton />}
    </Row>
  );
  return (
    <ListPage
      query={query}
      filters={<AuditFilters filter={filter} onChange={updateFilter} />}
      onClearFilters={listProps.onClearFilters}
      header={query.data?.length ? header : undefined}
      getKey={(event) => event.id}
      renderItem={(event) => <AuditEventCard event={event} />}
      emptyState={{ title: t("audit.empty"), message: t("audit.emptyHint") }}
    />
  );
}

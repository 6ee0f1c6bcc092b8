import { findModule, findObligation } from "@ottempera/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatIsoClauses } from "../../components/processes/isoClauseText";
import { Button, DetailRow, ListRow, Section, Text } from "../../components/ui";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useFormatter, useLanguage } from "../../hooks/useFormatter";
import type { ProcessDetail } from "../../services/processes/detail";

const MAX_COLLAPSED_LINKS = 6;

export function DetailsSection({
  detail: { process, owner, unit, template },
}: {
  detail: ProcessDetail;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const language = useLanguage();
  const { formatMoney } = useFormatter();
  const obligation = findObligation(process.obligationKey);
  return (
    <Section title={t("processes.details")}>
      {!!process.description && <Text>{process.description}</Text>}
      <DetailRow label={t("processes.owner")} value={owner?.displayName} />
      <DetailRow label={t("processes.unit")} value={unit?.name} />
      <DetailRow
        label={t("processes.amount")}
        value={process.amountCents !== null && formatMoney(process.amountCents)}
      />
      <DetailRow label={t("processes.counterparty")} value={process.counterparty} />
      <DetailRow label={t("processes.module")} value={findModule(process.moduleKey)?.name[language]} />
      <DetailRow label={t("processes.template")} value={template?.title} />
      <DetailRow label={t("processes.legalReference")} value={process.legalReference} />
      <DetailRow label={t("processes.isoClauses.title")} value={formatIsoClauses(process.isoClauses)} />
      {obligation && (
        <DetailRow
          label={t("processes.obligation")}
          value={obligation.title[language]}
          onPress={() => navigation.navigate("ObligationDetail", { obligationKey: obligation.key })}
        />
      )}
    </Section>
  );
}

export function LinksSection({ detail: { sites, assets } }: { detail: ProcessDetail }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = [
    ...sites.map(({ id, name, addressText }) => (
      <ListRow
        key={id}
        icon="place"
        title={name}
        description={addressText}
        onPress={() => navigation.navigate("SiteDetail", { siteId: id })}
      />
    )),
    ...assets.map(({ id, code, name }) => (
      <ListRow
        key={id}
        icon="inventory-2"
        title={code}
        description={name}
        onPress={() => navigation.navigate("AssetDetail", { assetId: id })}
      />
    )),
  ];
  const isCollapsed = !isExpanded && rows.length > MAX_COLLAPSED_LINKS;
  return rows.length === 0 ? null : (
    <Section title={t("processes.links")}>
      {isCollapsed ? rows.slice(0, MAX_COLLAPSED_LINKS) : rows}
      {isCollapsed && (
        <Button
          label={t("processes.showAllLinks", { count: rows.length })}
          variant="link"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}

import { formatSector } from "@ottempera/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { UnitSheet } from "./UnitSheet";
import { ListPage } from "../../components/layout";
import { Card, Column, Icon, ListRow, Row, SectionLabel } from "../../components/ui";
import { usePermission, useProfile } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useFilter } from "../../hooks/useFilter";
import { useLanguage } from "../../hooks/useFormatter";
import { useCacheQuery } from "../../hooks/useQueries";
import { listUnitTree, type UnitNode } from "../../services/units";
import { spacing } from "../../theme";

/** Deeper units state their level instead, because more indentation would leave no room for the name. */
const MAX_INDENTED_DEPTH = 5;

function OrganizationCard(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { organization } = useProfile();
  const canEdit = usePermission("organization.write");
  const facts = [
    formatSector(organization.sector, { language }),
    organization.timeZone,
    t(`values.language.${organization.language}`),
  ];
  return (
    <Column gap="lg">
      <Card style={{ paddingVertical: spacing.xs }}>
        <ListRow
          icon="business"
          title={t("organization.details.title")}
          description={facts.join(" · ")}
          onPress={canEdit ? () => navigation.navigate("OrganizationForm") : undefined}
        />
        <ListRow
          icon="euro"
          title={t("organization.limits.title")}
          onPress={() => navigation.navigate("ApprovalLimits")}
        />
      </Card>
      <SectionLabel title={t("organization.units.structure")} />
    </Column>
  );
}

function UnitRow({ node, onPress }: { node: UnitNode; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { unit, depth, memberCount, siteCount } = node;
  const facts = [
    depth > MAX_INDENTED_DEPTH && t("organization.units.level", { level: depth + 1 }),
    t("organization.units.memberCount", { count: memberCount }),
    siteCount > 0 && t("organization.units.siteCount", { count: siteCount }),
  ];
  const indentationSteps = Math.max(0, Math.min(depth, MAX_INDENTED_DEPTH) - 1);
  return (
    <Row gap="xs" style={{ marginLeft: indentationSteps * spacing.xxl }}>
      {depth > 0 && <Icon name="subdirectory-arrow-right" />}
      <Card onPress={onPress} style={{ flex: 1, paddingVertical: spacing.xs }}>
        <Row>
          <Column isFlexible>
            <ListRow title={unit.name} description={facts.filter(Boolean).join(" · ")} />
          </Column>
          <Icon name="more-horiz" />
        </Row>
      </Card>
    </Row>
  );
}

export function UnitsTab(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = usePermission("organization.write");
  const { filter, listProps } = useFilter<{ search?: string }>(undefined);
  const [selectedUnitId, setSelectedUnitId] = useState<string | null>(null);
  const query = useCacheQuery(["listUnitTree", filter.search], (context) => listUnitTree(context, filter.search));
  const selectedNode = query.data?.find(({ unit }) => unit.id === selectedUnitId);
  return (
    <>
      <ListPage
        {...listProps}
        query={query}
        header={filter.search ? undefined : <OrganizationCard />}
        getKey={({ unit }) => unit.id}
        renderItem={(node) => <UnitRow node={node} onPress={() => setSelectedUnitId(node.unit.id)} />}
        addAction={
          canEdit && { label: t("organization.units.new"), onPress: () => navigation.navigate("UnitForm", {}) }
        }
        emptyState={{ title: t("common.noMatch") }}
      />
      {selectedNode && <UnitSheet node={selectedNode} onClose={() => setSelectedUnitId(null)} />}
    </>
  );
}

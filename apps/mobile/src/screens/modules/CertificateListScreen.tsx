import { CERTIFICATE_STATUSES, isCertificateObligation, type ModuleManifest } from "@ottempera/domain";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OptionSheet } from "../../components/fields";
import { ListPage } from "../../components/layout";
import { Card, Chip, ChipRow, Column, Icon, ProgressBar, Row, Text, Touchable } from "../../components/ui";
import { usePermission } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useFilter } from "../../hooks/useFilter";
import { useFormatter, useLanguage } from "../../hooks/useFormatter";
import { useCacheQuery } from "../../hooks/useQueries";
import {
  groupCertificates,
  type CertificateGroup,
  type CertificateListFilter,
} from "../../services/certificates/grouping";
import { listCertificates, type CertificateSummary } from "../../services/certificates/series";
import type { ScreenProps } from "../routeTypes";
import { CertificateBadge } from "./CertificateBadge";
import { ModuleGuard } from "./ModuleGuard";

function CertificateRow({
  summary: { obligation, renewal, certificate, status },
}: {
  summary: CertificateSummary;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { formatDate } = useFormatter();
  return (
    <Touchable onPress={() => navigation.navigate("CertificateDetail", { seriesId: renewal.seriesId })}>
      <Row>
        <Column isFlexible gap="xs">
          <Text variant="small">{obligation.title[language]}</Text>
          <Row isWrapping>
            <CertificateBadge status={status} />
            {certificate && (
              <Text variant="small" color="textSecondary">
                {t("modules.certificates.expiryOnDate", { date: formatDate(certificate.expiryDate) })}
              </Text>
            )}
          </Row>
        </Column>
        <Icon name="chevron-right" />
      </Row>
    </Touchable>
  );
}

function SubjectCard({ group }: { group: CertificateGroup }): ReactElement {
  return (
    <Card gap="md">
      <Text variant="strong" role="heading">
        {group.subjectName}
      </Text>
      {group.certificates.map((summary) => (
        <CertificateRow key={summary.renewal.id} summary={summary} />
      ))}
    </Card>
  );
}

function ValidityCard({ summaries }: { summaries: CertificateSummary[] }): ReactElement {
  const { t } = useTranslation();
  const inForceCount = summaries.filter(({ status }) => status === "valid" || status === "expiring").length;
  const label = t("modules.certificates.inForce", { inForceCount, certificateCount: summaries.length });
  return (
    <Card gap="sm">
      <Text variant="strong">{label}</Text>
      <ProgressBar label={label} fraction={inForceCount / summaries.length} />
    </Card>
  );
}

function CertificateList({ manifest }: { manifest: ModuleManifest }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const canAdd = usePermission("processes.write");
  const [isChoosingObligation, setIsChoosingObligation] = useState(false);
  const { filter, updateFilter, listProps } = useFilter<CertificateListFilter>(undefined);
  const moduleFilter = { moduleKey: manifest.key };
  const query = useCacheQuery(["listCertificates", moduleFilter], (context) => listCertificates(context, moduleFilter));
  const groups = useMemo(() => query.data && groupCertificates(query.data, filter), [query.data, filter]);
  const summaries = query.data ?? [];
  const statusCounts = CERTIFICATE_STATUSES.map((status) => ({
    status,
    count: summaries.filter((summary) => summary.status === status).length,
  })).filter(({ status, count }) => count > 0 || status === filter.status);

  return (
    <>
      <ListPage
        {...listProps}
        query={{ ...query, data: groups }}
        getKey={({ key }) => key}
        renderItem={(group) => <SubjectCard group={group} />}
        filters={
          <ChipRow>
            {statusCounts.map(({ status, count }) => (
              <Chip
                key={status}
                label={`${t(`modules.certificates.status.${status}`)} · ${count}`}
                isSelected={status === filter.status}
                onPress={() => updateFilter({ status: status === filter.status ? undefined : status })}
              />
            ))}
          </ChipRow>
        }
        header={summaries.length > 0 ? <ValidityCard summaries={summaries} /> : undefined}
        addAction={canAdd && { label: t("modules.certificates.add"), onPress: () => setIsChoosingObligation(true) }}
        emptyState={{ title: t("modules.certificates.empty"), message: t("modules.certificates.emptyHint") }}
      />
      {isChoosingObligation && (
        <OptionSheet
          title={t("modules.certificates.add")}
          source={manifest.obligations.filter(isCertificateObligation).map(({ key, title, subjectType }) => ({
            value: key,
            label: title[language],
            description: t(`modules.subjectType.${subjectType}`),
          }))}
          selectedValues={[]}
          onSelect={(obligationKey) => navigation.navigate("AdoptionForm", { obligationKey })}
          onClose={() => setIsChoosingObligation(false)}
        />
      )}
    </>
  );
}

export function CertificateListScreen({ route }: ScreenProps<"CertificateList">): ReactElement {
  return (
    <ModuleGuard moduleKey={route.params.moduleKey}>
      {(manifest) => <CertificateList manifest={manifest} />}
    </ModuleGuard>
  );
}

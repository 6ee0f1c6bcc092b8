import { calculateFilingDeadline, canPerformActivity, isActivityFinished } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FileList } from "../../components/attachments/FileList";
import { EmptyState, Page, QueryView, RecordCard } from "../../components/layout";
import { Button, DetailRow, Notice, Section, Text } from "../../components/ui";
import { useProfile } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useFormatter, useLanguage } from "../../hooks/useFormatter";
import { useCacheQuery, useServerQuery } from "../../hooks/useQueries";
import { getAttachmentUri } from "../../services/attachments";
import {
  fetchCertificateDocuments,
  listCertificates,
  type CertificateSummary,
} from "../../services/certificates/series";
import type { ScreenProps } from "../routeTypes";
import { CertificateBadge } from "./CertificateBadge";

function DocumentSection({ activityId }: { activityId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useServerQuery(["fetchCertificateDocuments", activityId], (context) =>
    fetchCertificateDocuments(context, activityId),
  );
  return (
    <Section title={t("modules.certificates.documents")}>
      <QueryView query={query}>
        {(attachments) =>
          attachments.length > 0 ? (
            <FileList
              files={attachments.map((attachment) => ({
                ...attachment,
                key: attachment.id,
                getUri: (context) => getAttachmentUri(context, attachment),
              }))}
            />
          ) : (
            <Text variant="small" color="textSecondary">
              {t("common.files.empty")}
            </Text>
          )
        }
      </QueryView>
    </Section>
  );
}

function CertificateDetailView({ summary }: { summary: CertificateSummary }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { member } = useProfile();
  const { formatDate } = useFormatter();
  const { obligation, subjectName, renewal, certificate, status } = summary;
  const isRenewalOpen = !isActivityFinished(renewal);
  const openRenewal = (): void => navigation.navigate("ActivityDetail", { activityId: renewal.id });
  return (
    <Page
      footer={
        isRenewalOpen &&
        canPerformActivity(member, renewal) && <Button label={t("modules.certificates.record")} onPress={openRenewal} />
      }
    >
      <RecordCard
        reference={subjectName}
        title={obligation.title[language]}
        badges={<CertificateBadge status={status} />}
      />
      {status === "missing" && <Notice tone="warning" messages={[t("modules.certificates.missingHint")]} />}
      {certificate?.completion === null && <Notice tone="info" messages={[t("modules.certificates.declaredHint")]} />}
      <Section title={t("activities.details")}>
        <DetailRow
          label={t("modules.certificates.recordedOn")}
          value={certificate?.completion && formatDate(certificate.completion.date)}
        />
        <DetailRow
          label={t("modules.certificates.expiryDate")}
          value={certificate && formatDate(certificate.expiryDate)}
        />
        <DetailRow
          label={t("modules.filingDeadline")}
          value={
            renewal.filingLeadMonths !== null &&
            certificate &&
            formatDate(calculateFilingDeadline(certificate.expiryDate, renewal.filingLeadMonths))
          }
        />
        <DetailRow
          label={t("modules.certificates.nextActivity")}
          value={isRenewalOpen && formatDate(renewal.dueDate)}
          onPress={openRenewal}
        />
        <DetailRow
          label={t("modules.obligation.title")}
          value={obligation.legalReference}
          onPress={() => navigation.navigate("ObligationDetail", { obligationKey: obligation.key })}
        />
        {certificate?.completion && obligation.recurrenceAnchor !== "document_expiry" && (
          <Text variant="small" color="textSecondary">
            {t("modules.certificates.calculatedHint")}
          </Text>
        )}
      </Section>
      {certificate?.completion && <DocumentSection activityId={certificate.completion.activityId} />}
      {obligation.subjectType === "person" && (
        <Notice tone="neutral" messages={[t("modules.certificates.noMedicalDetail")]} />
      )}
    </Page>
  );
}

export function CertificateDetailScreen({ route }: ScreenProps<"CertificateDetail">): ReactElement {
  const { t } = useTranslation();
  const filter = { seriesId: route.params.seriesId };
  const query = useCacheQuery(["listCertificates", filter], (context) => listCertificates(context, filter));
  return (
    <QueryView query={query}>
      {([summary]) =>
        summary ? <CertificateDetailView summary={summary} /> : <EmptyState title={t("modules.certificates.ended")} />
      }
    </QueryView>
  );
}

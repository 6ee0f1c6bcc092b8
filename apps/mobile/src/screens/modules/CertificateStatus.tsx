import type { CertificateStatus } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge, Notice } from "../../components/ui";
import type { CertificateQuery } from "../../hooks/useCertificates";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import type { Tone } from "../../theme";

const TONE_BY_CERTIFICATE_STATUS: Record<CertificateStatus, Tone> = {
  expired: "danger",
  missing: "danger",
  expiring: "warning",
  unknown: "neutral",
  valid: "success",
};

export function CertificateBadge({ status }: { status: CertificateStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`modules.certificates.status.${status}`)} tone={TONE_BY_CERTIFICATE_STATUS[status]} />;
}

/** Explains the status `unknown` after the older history failed to load. */
export function HistoryErrorNotice({ query }: { query: CertificateQuery }): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    query.historyError && (
      <Notice
        tone="warning"
        title={t("modules.certificates.historyFailed")}
        messages={[getErrorMessage(query.historyError)]}
        action={{ label: t("common.retry"), onPress: query.refetch }}
      />
    )
  );
}

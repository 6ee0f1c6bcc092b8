import type { CertificateStatus } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "../../components/ui";
import type { Tone } from "../../theme";

const TONE_BY_CERTIFICATE_STATUS: Record<CertificateStatus, Tone> = {
  expired: "danger",
  missing: "danger",
  expiring: "warning",
  valid: "success",
};

export function CertificateBadge({ status }: { status: CertificateStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`modules.certificates.status.${status}`)} tone={TONE_BY_CERTIFICATE_STATUS[status]} />;
}

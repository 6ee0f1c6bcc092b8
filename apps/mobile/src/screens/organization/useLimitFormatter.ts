import type { Member } from "@ottempera/domain";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../hooks/useFormatter";

export function useLimitFormatter(): (member: Member) => string {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  return ({ approvalLimitCents }) =>
    approvalLimitCents === 0 ? t("organization.limits.none") : formatMoney(approvalLimitCents);
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAccountState } from "../../hooks/useAccount";
import { Notice } from "../ui";

export function OfflineNotice(): ReactElement {
  const { t } = useTranslation();
  const isOffline = useAccountState((state) => state.isOffline);
  return <Notice tone="warning" messages={isOffline ? [t("approvals.offline")] : []} />;
}

import { CATALOG_COMPILED_ON } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../components/ui";
import { useFormatter } from "../../hooks/useFormatter";

export function CatalogNotice(): ReactElement {
  const { t } = useTranslation();
  const date = useFormatter().formatDate(CATALOG_COMPILED_ON);
  return <Notice tone="neutral" messages={[t("modules.catalogNotice", { date })]} />;
}

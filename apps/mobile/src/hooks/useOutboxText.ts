import { ENTITY_TYPE_BY_COLLECTION, formatAuditAction, formatEntityLabel } from "@ottempera/domain";
import { useTranslation } from "react-i18next";

import { useLanguage } from "./useFormatter";
import type { OutboxItem, Rejection } from "../database/schema";

interface OutboxText {
  /** Such as "Activity · Completion". */
  getItemKind: (item: OutboxItem) => string;
  getItemLabel: (item: OutboxItem) => string;
  getRejectionMessage: (rejection: Rejection) => string;
}

export function useOutboxText(): OutboxText {
  const { t } = useTranslation();
  const language = useLanguage();
  return {
    getItemKind: ({ collection, action }) =>
      [t(`values.entityType.${ENTITY_TYPE_BY_COLLECTION[collection]}`), formatAuditAction(action, { language })].join(
        " · ",
      ),
    getItemLabel: ({ collection, label }) =>
      formatEntityLabel({ language }, { entityType: ENTITY_TYPE_BY_COLLECTION[collection], entityLabel: label }),
    getRejectionMessage: ({ code, details }) =>
      code === "not_found" ? t("settings.pending.noAccess") : t(`errors.${code}`, { replace: details }),
  };
}

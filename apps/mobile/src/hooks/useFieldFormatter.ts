import { findFieldLabel, formatFieldValue, type EntityType, type FormatContext } from "@ottempera/domain";
import { useTranslation } from "react-i18next";

import { useProfile } from "./useAccount";
import { useLanguage } from "./useFormatter";
import { useCacheQuery } from "./useQueries";
import { collectReferences, getReferenceNames } from "../services/references";

interface FieldFormatter {
  /** Returns undefined for a field that users never see. */
  findFieldLabel: (fieldName: string) => string | undefined;
  formatFieldValue: (fieldName: string, value: unknown) => string;
  formatContext: FormatContext;
}

/** `fieldSets` holds the records, or parts of records, to be formatted; the names that they refer to are loaded. */
export function useFieldFormatter(entityType: EntityType, fieldSets: object[]): FieldFormatter {
  const { t } = useTranslation();
  const language = useLanguage();
  const { timeZone } = useProfile().organization;
  const references = collectReferences({ language, timeZone }, entityType, fieldSets);
  const query = useCacheQuery(["getReferenceNames", references], (context) => getReferenceNames(context, references));
  const namesById = query.data;
  const missingName = query.isPending ? "…" : t("records.notOnDevice");
  const formatContext: FormatContext = {
    language,
    timeZone,
    getReferenceName: (_collection, id) => namesById?.[id] ?? missingName,
  };
  return {
    formatContext,
    findFieldLabel: (fieldName) => findFieldLabel(language, entityType, fieldName),
    formatFieldValue: (fieldName, value) => formatFieldValue(formatContext, entityType, fieldName, value),
  };
}

import { ASSET_CATEGORIES, conditionSchema, processTypeSchema, roleSchema, type ImportField } from "@ottempera/domain";
import { useTranslation } from "react-i18next";

import type { OptionSource } from "../../components/fields";
import { useCategoryOptions } from "../../hooks/useCategoryOptions";
import { useFormatter } from "../../hooks/useFormatter";

const COMMON_INTERVAL_MONTHS = [1, 2, 3, 4, 6, 12, 24, 36, 48, 60, 120];

/** Returns the choices of each field that has a closed or known set of values. An option's value is valid cell text. */
export function useValueSources(): Partial<Record<ImportField, OptionSource>> {
  const { t } = useTranslation();
  const { formatInterval } = useFormatter();
  const booleanOptions = [
    { value: "true", label: t("common.yes") },
    { value: "false", label: t("common.no") },
  ];
  return {
    category: useCategoryOptions(ASSET_CATEGORIES.map(({ key }) => key)),
    condition: conditionSchema.options.map((value) => ({ value, label: t(`values.status.${value}`) })),
    role: roleSchema.options.map((value) => ({ value, label: t(`values.role.${value}`) })),
    processType: processTypeSchema.options.map((value) => ({ value, label: t(`values.processType.${value}`) })),
    recurrence: [
      { value: "none", label: t("values.recurrence.none") },
      ...COMMON_INTERVAL_MONTHS.map((monthCount) => ({
        value: `${monthCount} months`,
        label: formatInterval(monthCount),
      })),
    ],
    active: booleanOptions,
    requiresEvidence: booleanOptions,
    siteId: { collection: "sites" },
    unitId: { collection: "units" },
    processId: { collection: "processes" },
    assigneeId: { collection: "members", permission: "activities.perform" },
  };
}

import { processTypeSchema, riskLevelSchema } from "@ottempera/domain";
import { useTranslation } from "react-i18next";

import type { Option } from "../../services/options";

export function useProcessOptions(): { typeOptions: Option[]; riskOptions: Option[] } {
  const { t } = useTranslation();
  return {
    typeOptions: processTypeSchema.options.map((value) => ({ value, label: t(`values.processType.${value}`) })),
    riskOptions: riskLevelSchema.options.map((value) => ({ value, label: t(`processes.riskOption.${value}`) })),
  };
}

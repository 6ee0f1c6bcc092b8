import type { ChecklistOutcome, Condition } from "@ottempera/domain";
import { useTranslation } from "react-i18next";

import type { Option } from "../services/options";

export function useStatusOptions(statuses: readonly (Condition | ChecklistOutcome)[]): Option[] {
  const { t } = useTranslation();
  return statuses.map((value) => ({ value, label: t(`values.status.${value}`) }));
}

import { MODULES } from "@ottempera/domain";

import { useProfile } from "./useAccount";
import { useLanguage } from "./useFormatter";
import type { Option } from "../services/options";

/** The enabled modules, in catalog order. */
export function useModuleOptions(): Option[] {
  const language = useLanguage();
  const { enabledModuleKeys } = useProfile();
  return MODULES.filter(({ key }) => enabledModuleKeys.includes(key)).map(({ key, name }) => ({
    value: key,
    label: name[language],
  }));
}

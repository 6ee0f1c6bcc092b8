import { roleSchema } from "@ottempera/domain";
import type { TFunction } from "i18next";

import type { Option } from "../../services/options";

export function listRoleOptions(t: TFunction): Option[] {
  return roleSchema.options.map((role) => ({
    value: role,
    label: t(`values.role.${role}`),
    description: t(`organization.roleDescriptions.${role}`),
  }));
}

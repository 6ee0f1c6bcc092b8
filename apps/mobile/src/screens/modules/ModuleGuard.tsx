import { findModule, type ModuleManifest } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../components/layout";
import { useProfile } from "../../hooks/useAccount";

interface ModuleGuardProps {
  moduleKey: string;
  children: (manifest: ModuleManifest) => ReactElement;
}

/** A disabled module's records leave the cache, so a screen that is still open would misstate its obligations. */
export function ModuleGuard({ moduleKey, children }: ModuleGuardProps): ReactElement {
  const { t } = useTranslation();
  const isEnabled = useProfile().enabledModuleKeys.includes(moduleKey);
  const manifest = findModule(moduleKey);
  return manifest && isEnabled ? (
    children(manifest)
  ) : (
    <EmptyState title={t("modules.disabled")} message={t("modules.disabledHint")} />
  );
}

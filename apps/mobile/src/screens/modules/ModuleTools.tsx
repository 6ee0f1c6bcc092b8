import type { ModuleManifest, ModuleTool } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, Section, type IconName } from "../../components/ui";
import { usePermission } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";

/** These report on the whole organization, which an operator's cache does not hold. */
const FULL_SCOPE_TOOLS: ModuleTool[] = ["certificates", "standards"];

export function ModuleTools({
  manifest,
  processCount,
}: {
  manifest: ModuleManifest;
  processCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasFullScope = usePermission("records.readAll");
  const params = { moduleKey: manifest.key };
  const rowPropsByTool: Record<ModuleTool, { icon: IconName; onPress: () => void }> = {
    inspection_rounds: { icon: "qr-code-scanner", onPress: () => navigation.navigate("RoundList", params) },
    certificates: { icon: "workspace-premium", onPress: () => navigation.navigate("CertificateList", params) },
    controls_231: { icon: "gavel", onPress: () => navigation.navigate("Controls", undefined, { pop: true }) },
    standards: { icon: "rule", onPress: () => navigation.navigate("StandardCoverage") },
  };
  return (
    <Section title={t("modules.tools")}>
      {manifest.tools
        .filter((tool) => hasFullScope || !FULL_SCOPE_TOOLS.includes(tool))
        .map((tool) => (
          <ListRow
            key={tool}
            title={t(`modules.tool.${tool}`)}
            description={t(`modules.toolHint.${tool}`)}
            {...rowPropsByTool[tool]}
          />
        ))}
      <ListRow
        icon="account-tree"
        title={t("navigation.processes")}
        description={t("modules.processCount", { count: processCount })}
        onPress={() => navigation.push("ProcessList", params)}
      />
    </Section>
  );
}

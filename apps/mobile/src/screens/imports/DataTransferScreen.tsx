import { hasPermission, IMPORT_PERMISSIONS, type ImportEntityType } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { Page } from "../../components/layout";
import { ListRow, Section, Text, useNamedColor, type IconName } from "../../components/ui";
import { usePermission, useProfile } from "../../hooks/useAccount";
import { useAsyncAction, useServerCommand } from "../../hooks/useCommand";
import { useLanguage } from "../../hooks/useFormatter";
import { useAdapters } from "../../hooks/useRuntime";
import { shareListExport } from "../../services/imports/exports";
import type { ScreenProps } from "../routeTypes";

/** In the order in which a new customer imports them: each list can refer to the earlier ones. */
const ENTITY_TYPES: ImportEntityType[] = ["members", "sites", "assets", "activities"];
const ICON_BY_ENTITY_TYPE: Record<ImportEntityType, IconName> = {
  members: "people",
  sites: "place",
  assets: "inventory-2",
  activities: "task-alt",
};

// File providers disagree on the media type of CSV, and a workbook must be selectable to get its explanation.
const ANY_MIME_TYPE = "*/*";

function ExportRow({ entityType }: { entityType: ImportEntityType }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const spinnerColor = useNamedColor("primary");
  const exportAction = useServerCommand(shareListExport);
  return (
    <ListRow
      title={t(`imports.exportTitle.${entityType}`)}
      icon="ios-share"
      hasChevron={false}
      accessory={exportAction.isRunning && <ActivityIndicator color={spinnerColor} />}
      onPress={() => exportAction.run(entityType, language, t(`imports.fileNames.${entityType}`))}
    />
  );
}

export function DataTransferScreen({ navigation }: ScreenProps<"DataTransfer">): ReactElement {
  const { t } = useTranslation();
  const { mediaPicker } = useAdapters();
  const { role } = useProfile().member;
  const canImport = usePermission("imports.run");
  const pickAction = useAsyncAction(async (entityType: ImportEntityType) => {
    const [file] = await mediaPicker.pickDocument([ANY_MIME_TYPE]);
    if (file) {
      navigation.navigate("Import", { entityType, file });
    }
  });
  return (
    <Page>
      {canImport && (
        <Section title={t("imports.import")} gap="xs">
          <Text variant="small" color="textSecondary">
            {t("imports.importHint")}
          </Text>
          {ENTITY_TYPES.filter((entityType) => hasPermission(role, IMPORT_PERMISSIONS[entityType])).map(
            (entityType) => (
              <ListRow
                key={entityType}
                title={t(`imports.importTitle.${entityType}`)}
                description={t(`imports.importColumns.${entityType}`)}
                icon={ICON_BY_ENTITY_TYPE[entityType]}
                onPress={() => pickAction.run(entityType)}
              />
            ),
          )}
        </Section>
      )}
      <Section title={t("imports.export")} gap="xs">
        <Text variant="small" color="textSecondary">
          {t("imports.exportHint")}
        </Text>
        {ENTITY_TYPES.map((entityType) => (
          <ExportRow key={entityType} entityType={entityType} />
        ))}
      </Section>
    </Page>
  );
}

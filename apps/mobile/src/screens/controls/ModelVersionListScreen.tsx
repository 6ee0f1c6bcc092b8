import { findVersionInForce, versionInForceQuerySchema, type ModelVersion } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ModelVersionCard } from "./ModelVersionCard";
import { DateField } from "../../components/fields";
import { EmptyState, Page, QueryView } from "../../components/layout";
import { Button, Column, Section, Text } from "../../components/ui";
import { usePermission, useProfile } from "../../hooks/useAccount";
import { useCacheQuery } from "../../hooks/useQueries";
import { useRefresh } from "../../hooks/useRefresh";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { listModelVersions } from "../../services/controls/model";
import type { ScreenProps } from "../routeTypes";

function VersionList({ versions }: { versions: ModelVersion[] }): ReactElement {
  const { t } = useTranslation();
  const { today } = useProfile();
  const { control } = useSchemaForm(versionInForceQuerySchema, { date: today });
  const date = useWatch({ control, name: "date" });
  const currentVersion = findVersionInForce(versions, today);
  return (
    <>
      <Column gap="sm">
        {versions.map((version) => (
          <ModelVersionCard key={version.id} modelVersion={version} isInForce={version === currentVersion} />
        ))}
      </Column>
      <Section title={t("controls.model.lookup")} gap="md">
        <DateField control={control} name="date" label={t("controls.model.lookupDate")} isRequired />
        <Text variant="strong" aria-live="polite">
          {findVersionInForce(versions, date)?.title ?? t("controls.model.noneInForce")}
        </Text>
      </Section>
    </>
  );
}

export function ModelVersionListScreen({ navigation }: ScreenProps<"ModelVersionList">): ReactElement {
  const { t } = useTranslation();
  const canWrite = usePermission("controls.write");
  const query = useCacheQuery(["listModelVersions"], listModelVersions);
  const refresh = useRefresh();
  const addAction = canWrite && {
    label: t("controls.model.new"),
    onPress: () => navigation.navigate("ModelVersionForm"),
  };
  return (
    <QueryView query={query}>
      {(versions) => (
        <Page footer={versions.length > 0 && addAction && <Button {...addAction} icon="add" />} refresh={refresh}>
          {versions.length > 0 ? (
            <VersionList versions={versions} />
          ) : (
            <EmptyState title={t("controls.model.empty")} message={t("controls.model.emptyHint")} action={addAction} />
          )}
        </Page>
      )}
    </QueryView>
  );
}

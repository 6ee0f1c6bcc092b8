import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListPage } from "../../components/layout";
import { usePermission } from "../../hooks/useAccount";
import { useFilter } from "../../hooks/useFilter";
import { useCacheQuery } from "../../hooks/useQueries";
import { listTemplates } from "../../services/processes/templates";
import type { ScreenProps } from "../routeTypes";
import { TemplateCard } from "./TemplateCard";

export function TemplateListScreen({ navigation }: ScreenProps<"TemplateList">): ReactElement {
  const { t } = useTranslation();
  const canCreate = usePermission("organization.write");
  const { filter, listProps } = useFilter<{ search?: string }>(undefined);
  const query = useCacheQuery(["listTemplates", filter.search], (context) => listTemplates(context, filter.search));
  const openForm = (templateId?: string): void => navigation.navigate("TemplateForm", { templateId });
  return (
    <ListPage
      {...listProps}
      query={query}
      getKey={(template) => template.id}
      renderItem={(template) => <TemplateCard template={template} onPress={() => openForm(template.id)} />}
      addAction={canCreate && { label: t("processes.templates.new"), onPress: () => openForm() }}
      emptyState={{ title: t("processes.templates.empty"), message: t("processes.templates.emptyHint") }}
    />
  );
}

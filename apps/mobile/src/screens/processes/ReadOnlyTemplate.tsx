import type { ProcessTemplate } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TemplateCard } from "./TemplateCard";
import { HeaderMenu, Page } from "../../components/layout";
import { StepList } from "../../components/processes/StepList";
import { ListRow, Section, Text } from "../../components/ui";
import { useFormatter } from "../../hooks/useFormatter";
import { useScreenTitle } from "../../hooks/useScreenTitle";
import type { NameById } from "../../services/approvals/state";

export function ReadOnlyTemplate({
  template,
  nameById,
}: {
  template: ProcessTemplate;
  nameById: NameById;
}): ReactElement {
  const { t } = useTranslation();
  const { formatRecurrence } = useFormatter();
  useScreenTitle(t("values.entityType.process_template"));
  return (
    <Page>
      <HeaderMenu historyRecordId={template.id} actions={[]} />
      <TemplateCard template={template} />
      {template.description !== "" && (
        <Section title={t("processes.description")}>
          <Text>{template.description}</Text>
        </Section>
      )}
      <StepList steps={template.steps} nameById={nameById} />
      {template.activities.length > 0 && (
        <Section title={t("processes.templates.activities")}>
          {template.activities.map((activity, index) => (
            <ListRow key={index} icon="task-alt" title={activity.title} description={formatRecurrence(activity)} />
          ))}
        </Section>
      )}
    </Page>
  );
}

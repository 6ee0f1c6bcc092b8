import { findModule, isApprovalStep, type ProcessTemplate } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RecordCard } from "../../components/layout";
import { StatusBadge, TONE_BY_LEVEL } from "../../components/ui";
import { useLanguage } from "../../hooks/useFormatter";

export function TemplateCard({ template, onPress }: { template: ProcessTemplate; onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { title, type, riskLevel, moduleKey, steps, activities } = template;
  return (
    <RecordCard
      reference={t(`values.processType.${type}`)}
      badges={template.archivedAt !== null && <StatusBadge status="archived" />}
      title={title}
      facts={[
        { icon: "flag", text: t(`values.riskLevel.${riskLevel}`), color: TONE_BY_LEVEL[riskLevel] },
        {
          icon: "approval",
          text: t("processes.templates.approvalCount", { count: steps.filter(isApprovalStep).length }),
        },
        { icon: "task-alt", text: t("processes.templates.activityCount", { count: activities.length }) },
        { icon: "extension", text: findModule(moduleKey)?.name[language] },
      ]}
      onPress={onPress}
    />
  );
}

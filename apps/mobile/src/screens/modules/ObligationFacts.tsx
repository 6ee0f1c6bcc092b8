import { getAssetCategoryName, type Obligation } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OffenseSection } from "../../components/controls/OffenseSection";
import { formatIsoClauses } from "../../components/processes/isoClauseText";
import { DetailRow, Icon, Row, Section, Text } from "../../components/ui";
import { useFormatter, useLanguage } from "../../hooks/useFormatter";
import { useObligationFormatter } from "../../hooks/useObligationFormatter";

function RequirementSection({ obligation }: { obligation: Obligation }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatBasis } = useObligationFormatter();
  const { assetCategory, filingLeadMonths, nextStatutoryDueDate } = obligation;
  const { formatDate } = useFormatter();
  return (
    <Section title={t("modules.obligation.requirement")}>
      <DetailRow label={t("processes.legalReference")} value={obligation.legalReference} />
      <DetailRow label={t("modules.obligation.basis")} value={formatBasis(obligation)} />
      <DetailRow
        label={t("activities.recurrenceAnchor")}
        value={t(`values.recurrenceAnchor.${obligation.recurrenceAnchor}`)}
      />
      <DetailRow
        label={t("modules.filingDeadline")}
        value={filingLeadMonths !== null && t("modules.obligation.monthsBeforeExpiry", { count: filingLeadMonths })}
      />
      <DetailRow
        label={t("modules.obligation.statutoryDueDate")}
        value={nextStatutoryDueDate && formatDate(nextStatutoryDueDate)}
      />
      <DetailRow label={t("modules.obligation.appliesTo")} value={t(`modules.subjectType.${obligation.subjectType}`)} />
      <DetailRow
        label={t("modules.obligation.assetCategory")}
        value={assetCategory && getAssetCategoryName(assetCategory, language)}
      />
      <DetailRow label={t("activities.evidence")} value={obligation.evidence[language]} />
    </Section>
  );
}

/** What the catalog says about an obligation. */
export function ObligationFacts({ obligation }: { obligation: Obligation }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatInterval } = useFormatter();
  const { note, intervalVariants, checklist, offenseKeys, isoClauses } = obligation;
  return (
    <>
      {note && (
        <Section title={t("modules.obligation.note")}>
          <Text variant="small">{note[language]}</Text>
        </Section>
      )}
      <RequirementSection obligation={obligation} />
      {intervalVariants.length > 0 && (
        <Section title={t("modules.obligation.variableInterval")}>
          {intervalVariants.map(({ intervalMonths, appliesWhen }, index) => (
            <DetailRow key={index} label={formatInterval(intervalMonths)} value={appliesWhen[language]} />
          ))}
        </Section>
      )}
      <Section title={t("activities.checklist.title")} gap="sm">
        {checklist.map((text, index) => (
          <Row key={index} align="flex-start">
            <Icon name="arrow-right" />
            <Text variant="small">{text[language]}</Text>
          </Row>
        ))}
      </Section>
      <OffenseSection offenseKeys={offenseKeys} />
      {isoClauses.length > 0 && (
        <Section title={t("processes.isoClauses.title")} gap="xs">
          <Text variant="small">{formatIsoClauses(isoClauses)}</Text>
          <Text variant="small" color="textSecondary">
            {t("modules.standards.unverified")}
          </Text>
        </Section>
      )}
    </>
  );
}

import { getAssetCategoryName, OFFENSE_FAMILIES, STANDARDS, type Obligation } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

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
      <DetailRow label={t("modules.obligation.legalReference")} value={obligation.legalReference} />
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

function LinkSection({ obligation: { offenseKeys, isoClauses } }: { obligation: Obligation }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  if (offenseKeys.length === 0 && isoClauses.length === 0) {
    return null;
  }
  return (
    <Section title={t("modules.obligation.links")}>
      {OFFENSE_FAMILIES.filter(({ key }) => offenseKeys.includes(key)).map(({ key, article, name }) => (
        <DetailRow key={key} label={t("modules.obligation.offenseArticle", { article })} value={name[language]} />
      ))}
      {STANDARDS.map(({ key, name }) => (
        <DetailRow
          key={key}
          label={name}
          value={isoClauses
            .filter(({ standard }) => standard === key)
            .map(({ clause }) => clause)
            .join(", ")}
        />
      ))}
      {isoClauses.length > 0 && (
        <Text variant="small" color="textSecondary">
          {t("modules.standards.unverified")}
        </Text>
      )}
    </Section>
  );
}

/** What the catalog says about an obligation. */
export function ObligationFacts({ obligation }: { obligation: Obligation }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatInterval } = useFormatter();
  const { note, intervalVariants, checklist } = obligation;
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
      <LinkSection obligation={obligation} />
    </>
  );
}

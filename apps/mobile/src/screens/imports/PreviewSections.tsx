import type { ImportField, ImportResult } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TONE_BY_OUTCOME } from "./OutcomeCounts";
import { Badge, Card, Column, DetailRow, Row, Section, SectionLabel, Text } from "../../components/ui";
import { useFormatter } from "../../hooks/useFormatter";

const REFERENCED_COLLECTIONS = ["units", "sites", "processes"] as const;

export function NewRecordSections({ newRecords }: Pick<ImportResult, "newRecords">): ReactElement[] {
  const { t } = useTranslation();
  return REFERENCED_COLLECTIONS.filter((collection) => newRecords[collection].count > 0).map((collection) => {
    const { count, names } = newRecords[collection];
    return (
      <Section key={collection} title={t(`imports.preview.newRecords.${collection}`)} detail={String(count)} gap="xs">
        {names.map((name) => (
          <Text key={name}>{name}</Text>
        ))}
        {count > names.length && (
          <Text color="textSecondary">{t("imports.preview.moreNames", { count: count - names.length })}</Text>
        )}
      </Section>
    );
  });
}

export function SampleRowSection({ sampleRows }: Pick<ImportResult, "sampleRows">): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  if (sampleRows.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      <SectionLabel title={t("imports.preview.sampleRows")} />
      {sampleRows.map(({ row, outcome, values }) => (
        <Card key={row}>
          <Row justify="space-between">
            <Text variant="label">{t("imports.rowNumber", { row })}</Text>
            <Badge label={t(`imports.preview.${outcome}`)} tone={TONE_BY_OUTCOME[outcome]} />
          </Row>
          {(Object.entries(values) as [ImportField, string][]).map(([field, value]) => (
            <DetailRow
              key={field}
              label={t(`imports.fields.${field}`)}
              value={field === "dueDate" ? formatDate(value) : value}
            />
          ))}
        </Card>
      ))}
    </Column>
  );
}

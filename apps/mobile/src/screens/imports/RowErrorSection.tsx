import type { ImportResult, ImportRowError } from "@ottempera/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Column, Section, Text } from "../../components/ui";

const INITIAL_ERROR_COUNT = 5;
const ERROR_PAGE_SIZE = 50;

function RowErrorItem({ error }: { error: ImportRowError }): ReactElement {
  const { t } = useTranslation();
  const columnName = error.column ?? (error.field && t(`imports.fields.${error.field}`));
  return (
    <Column accessible>
      <Text variant="label">
        {[t("imports.rowNumber", { row: error.row }), columnName].filter(Boolean).join(" · ")}
      </Text>
      {error.value !== "" && (
        <Text variant="small" color="textSecondary" numberOfLines={2}>
          {error.value}
        </Text>
      )}
      <Text variant="small" color="danger">
        {t(`errors.${error.code}`, { replace: error.details })}
      </Text>
    </Column>
  );
}

export function RowErrorSection({ result }: { result: ImportResult }): ReactElement | null {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ERROR_COUNT);
  const { rowErrors, invalidRowCount } = result;
  if (invalidRowCount === 0) {
    return null;
  }
  const hasMore = visibleCount < rowErrors.length;
  const hasUnlistedRows = new Set(rowErrors.map(({ row }) => row)).size < invalidRowCount;
  return (
    <Section
      title={t("imports.rowErrors.title")}
      detail={t("imports.mapping.rowCount", { count: invalidRowCount })}
      gap="md"
    >
      {rowErrors.slice(0, visibleCount).map((error) => (
        <RowErrorItem key={`${error.row}-${error.field}`} error={error} />
      ))}
      {hasMore && (
        <Button
          label={t("imports.rowErrors.showMore")}
          variant="link"
          onPress={() => setVisibleCount(visibleCount + ERROR_PAGE_SIZE)}
        />
      )}
      {!hasMore && hasUnlistedRows && (
        <Text variant="small" color="textSecondary">
          {t("imports.rowErrors.unlisted")}
        </Text>
      )}
    </Section>
  );
}

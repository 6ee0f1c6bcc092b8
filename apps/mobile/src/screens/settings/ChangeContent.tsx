import { ENTITY_TYPE_BY_COLLECTION, listFieldChanges, type AuditDiff, type FieldChange } from "@ottempera/domain";
import type { ReactElement } from "react";

import { DetailRow, Section } from "../../components/ui";
import type { OutboxItem } from "../../database/schema";
import { useFieldFormatter } from "../../hooks/useFieldFormatter";

/** Returns the readable form of `diff`, which concerns the record of `item`. */
export function useFieldChanges({ collection, action }: OutboxItem, diff: AuditDiff): FieldChange[] {
  const entityType = ENTITY_TYPE_BY_COLLECTION[collection];
  const fieldSets = Object.entries(diff).flatMap(([fieldName, { from, to }]) => [
    { [fieldName]: from },
    { [fieldName]: to },
  ]);
  return listFieldChanges(useFieldFormatter(entityType, fieldSets).formatContext, { entityType, action, diff });
}

interface ChangeContentProps {
  title: string;
  item: OutboxItem;
  diff: AuditDiff;
}

/** The new value of each field in `diff`. */
export function ChangeContent({ title, item, diff }: ChangeContentProps): ReactElement | null {
  const changes = useFieldChanges(item, diff);
  if (changes.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      {changes.map(({ label, to }, index) => (
        <DetailRow key={index} label={label} value={to} />
      ))}
    </Section>
  );
}

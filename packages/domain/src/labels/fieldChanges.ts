import isEqual from "fast-deep-equal";

import { findFieldDefinition, type FieldDefinition } from "./fields";
import type { ItemText } from "./itemFormatters";
import type { FormatContext } from "./valueFormatters";
import type { AuditEvent, EntityType, Language } from "../schemas";

const EMPTY_VALUE = "—";

const TEXTS = {
  en: { added: "added", removed: "removed", order: "order" },
  it: { added: "aggiunta", removed: "rimozione", order: "ordine" },
};

export interface FieldChange {
  label: string;
  /** Null when there was no earlier value. */
  from: string | null;
  to: string;
}

interface FormattedItem extends ItemText {
  /** Identifies the item across versions of its array. */
  key: unknown;
}

function isEmptyValue(value: unknown): boolean {
  return value === null || value === undefined || value === "" || isEqual(value, []);
}

function getItemKey(item: unknown): unknown {
  return typeof item === "object" && item !== null && "id" in item ? item.id : JSON.stringify(item);
}

function formatItems(context: FormatContext, field: FieldDefinition, items: unknown[]): FormattedItem[] {
  return items.map((item) => {
    const text = field.formatValue(item, context);
    return { key: getItemKey(item), ...(typeof text === "string" ? { name: text, state: "" } : text) };
  });
}

function joinItems(items: ItemText[]): string {
  return items.map(({ name, state }) => (state ? `${name} (${state})` : name)).join(", ");
}

function formatWholeValue(context: FormatContext, field: FieldDefinition, value: unknown): string {
  return isEmptyValue(value) ? EMPTY_VALUE : joinItems(formatItems(context, field, [value].flat()));
}

function describeItemEdit(fieldLabel: string, previousItem: ItemText, item: ItemText): FieldChange {
  return previousItem.name === item.name
    ? { label: item.name, from: previousItem.state || EMPTY_VALUE, to: item.state || EMPTY_VALUE }
    : { label: fieldLabel, from: joinItems([previousItem]), to: joinItems([item]) };
}

function listItemChanges(
  language: Language,
  label: string,
  previousItems: FormattedItem[],
  items: FormattedItem[],
): FieldChange[] {
  const previousItemsByKey = new Map(previousItems.map((item) => [item.key, item]));
  const keys = new Set(items.map((item) => item.key));
  const addedItems = items.filter(({ key }) => !previousItemsByKey.has(key));
  const removedItems = previousItems.filter(({ key }) => !keys.has(key));
  const isReordered = !isEqual(
    [...previousItemsByKey.keys()].filter((key) => keys.has(key)),
    [...keys].filter((key) => previousItemsByKey.has(key)),
  );
  const edits = items.flatMap((item) => {
    const previousItem = previousItemsByKey.get(item.key);
    return previousItem && !isEqual(previousItem, item) ? [describeItemEdit(label, previousItem, item)] : [];
  });
  const texts = TEXTS[language];
  return [
    ...edits,
    removedItems.length > 0 && { label: `${label} (${texts.removed})`, from: null, to: joinItems(removedItems) },
    addedItems.length > 0 && { label: `${label} (${texts.added})`, from: null, to: joinItems(addedItems) },
    isReordered && { label: `${label} (${texts.order})`, from: joinItems(previousItems), to: joinItems(items) },
  ].filter((change) => change !== false);
}

/** Returns undefined for a field that users never see. */
export function findFieldLabel(language: Language, entityType: EntityType, fieldName: string): string | undefined {
  return findFieldDefinition(entityType, fieldName)?.[language];
}

export function formatFieldValue(
  context: FormatContext,
  entityType: EntityType,
  fieldName: string,
  value: unknown,
): string {
  const field = findFieldDefinition(entityType, fieldName);
  return field ? formatWholeValue(context, field, value) : EMPTY_VALUE;
}

/** Returns the readable changes of an event. For an edited array, they are the items that differ. */
export function listFieldChanges(
  context: FormatContext,
  { entityType, action, diff }: Pick<AuditEvent, "entityType" | "action" | "diff">,
): FieldChange[] {
  return Object.entries(diff).flatMap(([fieldName, { from, to }]) => {
    const field = findFieldDefinition(entityType, fieldName);
    if (!field || (action === "create" && isEmptyValue(to))) {
      return [];
    }
    const label = field[context.language];
    if (Array.isArray(from) && Array.isArray(to)) {
      return listItemChanges(
        context.language,
        label,
        formatItems(context, field, from),
        formatItems(context, field, to),
      );
    }
    return {
      label,
      from: isEmptyValue(from) ? null : formatWholeValue(context, field, from),
      to: formatWholeValue(context, field, to),
    };
  });
}

/** Such as "Due date: 31 Jan → 15 Feb". */
export function formatFieldChange({ label, from, to }: FieldChange): string {
  return from === null ? `${label}: ${to}` : `${label}: ${from} → ${to}`;
}

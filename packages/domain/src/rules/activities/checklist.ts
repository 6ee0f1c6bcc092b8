import type { ChecklistItem } from "../../schemas";

export function buildUncheckedItem(id: string, definition: Pick<ChecklistItem, "text" | "mandatory">): ChecklistItem {
  return { id, ...definition, checked: false, outcome: null };
}

/** Gives a checked item its default outcome and clears the outcome of an unchecked one. */
export function normalizeChecklist(items: ChecklistItem[]): ChecklistItem[] {
  return items.map((item) => ({ ...item, outcome: item.checked ? (item.outcome ?? "passed") : null }));
}

/** Returns the checklist's definition: the same items, unanswered. */
export function clearChecklist(items: ChecklistItem[]): ChecklistItem[] {
  return items.map((item) => buildUncheckedItem(item.id, item));
}

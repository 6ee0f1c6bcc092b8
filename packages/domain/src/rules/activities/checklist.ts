import type { ChecklistItem } from "../../schemas";

/** Gives a checked item its default outcome and clears the outcome of an unchecked one. */
export function normalizeChecklist(items: ChecklistItem[]): ChecklistItem[] {
  return items.map((item) => ({ ...item, outcome: item.checked ? (item.outcome ?? "passed") : null }));
}

/** Returns the checklist's definition: the same items, unanswered. */
export function clearChecklist(items: ChecklistItem[]): ChecklistItem[] {
  return items.map((item) => ({ ...item, checked: false, outcome: null }));
}

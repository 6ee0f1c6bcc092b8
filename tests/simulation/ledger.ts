// The record of what a user did, kept apart from the outbox so that it can tell when the outbox lost something.
import { getItemDiff } from "../../apps/mobile/src/services/pendingChanges/diff";
import { listPendingChanges } from "../../apps/mobile/src/services/pendingChanges/list";

/** A change that gives a field a `value` that no other change uses. */
export function describeFieldChange(recordId, fieldName, value) {
  return { recordId, fieldName, value, countInDiff: (diff) => Number(diff[fieldName]?.to === value) };
}

/** A write that unchecks the item counts as -1, so an answer that a merge overwrote counts as lost. */
export function describeChecklistAnswer(recordId, itemId) {
  const countChecked = (items) => Number(items?.some((item) => item.id === itemId && item.checked) ?? false);
  return {
    recordId,
    fieldName: "checklistItems",
    value: itemId,
    countInDiff: ({ checklistItems }) => countChecked(checklistItems?.to) - countChecked(checklistItems?.from),
  };
}

export function isInItems(change, items) {
  return items.some((item) => item.recordId === change.recordId && change.countInDiff(getItemDiff(item)) > 0);
}

export function createLedger(device) {
  const changes = [];

  /** The items that the Pending changes screen shows as rejected or as held behind a rejection. */
  async function listAttentionItems() {
    const pendingChanges = await device.runQuery(listPendingChanges);
    return pendingChanges.filter(({ status }) => status !== "waiting").flatMap(({ items }) => items);
  }

  /** Marks the matching changes in `items` as given up by the user: they must never be stored. */
  function withdrawChanges(items, matchesChange = (_change) => true) {
    for (const change of changes.filter(matchesChange)) {
      change.isWithdrawn ||= isInItems(change, items);
    }
  }

  function isReplaced(change) {
    const laterChanges = changes.slice(changes.indexOf(change) + 1);
    return laterChanges.some(
      ({ recordId, fieldName }) => recordId === change.recordId && fieldName === change.fieldName,
    );
  }

  /** Runs `performAction`, which returns its change. Correcting a rejected item drops the values that the user replaced. */
  async function recordChange(performAction) {
    const previousItems = await listAttentionItems();
    const change = await performAction();
    if (!change) {
      return;
    }
    const items = (await device.runQuery(listPendingChanges)).flatMap((pendingChange) => pendingChange.items);
    changes.push({ ...change, isWithdrawn: false });
    withdrawChanges(previousItems, (earlierChange) => isReplaced(earlierChange) && !isInItems(earlierChange, items));
  }

  return { changes, listAttentionItems, withdrawChanges, recordChange };
}

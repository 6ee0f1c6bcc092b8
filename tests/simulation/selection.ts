import { listRecords } from "../../apps/mobile/src/services/records";

/** Returns undefined for an empty list. */
export function selectEntry(entries, choice) {
  return entries[choice % entries.length];
}

/** Ids are random, so the order uses names and dates alone: a seed then replays the same schedule. */
export function selectRecord(records, choice) {
  const getSortKey = ({ code, name, title, dueDate }) => [code, name, title, dueDate].join();
  return selectEntry(
    [...records].sort((first, second) => getSortKey(first).localeCompare(getSortKey(second))),
    choice,
  );
}

export async function selectCachedRecord({ device, choice }, collection) {
  return selectRecord(await device.runQuery(listRecords, collection), choice);
}

import { getRecordName, type FormatContext, type Language } from "@ottempera/domain";

import type { OrganizationContext } from "../../core/context";
import { getLinkedRecord } from "../../core/recordQueries";

const MAX_CACHED_NAME_COUNT = 5000;

/** Returns the context for formatting stored values. It caches names, so it should not outlive one export. */
export function createFormatContext(context: OrganizationContext, language: Language): FormatContext {
  const namesByReference = new Map<string, string>();
  return {
    language,
    timeZone: context.organization.timeZone,
    getReferenceName(collection, id) {
      if (namesByReference.size > MAX_CACHED_NAME_COUNT) {
        namesByReference.clear();
      }
      const name = namesByReference.get(collection + id) ?? getRecordName(getLinkedRecord(context, collection, id));
      namesByReference.set(collection + id, name);
      return name;
    },
  };
}

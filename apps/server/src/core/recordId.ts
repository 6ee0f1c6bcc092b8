import { v7 as generateUuidV7 } from "uuid";

/** The ids are ordered by time, so consecutive inserts share their index pages instead of writing one each. */
export function generateRecordId(): string {
  return generateUuidV7();
}

import type { Timestamp } from "@ottempera/domain";

import { defineSetting } from "../database/settings";

export interface PullState {
  cursor: string | null;
  /** The collections that the app knew when it received `cursor`. It skipped any others that the server sent. */
  collectionNames: string[];
  /** Increases with each cache reset. */
  generation: number;
  /** True from the first page of a reset until its last. */
  isResetting: boolean;
  /** True from a possible server restore until the device has asked the server which of its writes are missing. */
  isRestoreUnchecked: boolean;
  /** When a pull last reached the end of the feed. */
  lastSyncedAt: Timestamp | null;
}

export const pullStateSetting = defineSetting<PullState>("pullState", {
  cursor: null,
  collectionNames: [],
  generation: 0,
  isResetting: false,
  isRestoreUnchecked: false,
  lastSyncedAt: null,
});

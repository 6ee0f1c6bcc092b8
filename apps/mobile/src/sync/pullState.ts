import type { Timestamp } from "@ottempera/domain";

import { defineSetting } from "../database/settings";

export interface PullState {
  cursor: string | null;
  /** Increases with each cache reset. */
  generation: number;
  /** True from the first page of a reset until its last. */
  isResetting: boolean;
  /** True from a `database_restored` reset until the device has asked the server which of its writes are missing. */
  isRestoreUnchecked: boolean;
  /** When a pull last reached the end of the feed. */
  lastSyncedAt: Timestamp | null;
}

export const pullStateSetting = defineSetting<PullState>("pullState", {
  cursor: null,
  generation: 0,
  isResetting: false,
  isRestoreUnchecked: false,
  lastSyncedAt: null,
});

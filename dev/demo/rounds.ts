import type { Activity } from "@ottempera/domain";

import type { WriteContext } from "../../apps/server/src/core/context";

export function recordRoundResults(_context: WriteContext, _round: Activity): void {}

import type { z } from "zod";

import { baseRecordSchema, calendarDateSchema, idSchema } from "./common";

/** Both dates are inclusive. A revoked delegation is archived. */
export const delegationSchema = baseRecordSchema.extend({
  delegatorId: idSchema,
  delegateId: idSchema,
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
});
export type Delegation = z.infer<typeof delegationSchema>;

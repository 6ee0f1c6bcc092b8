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

/** The delegator is always the caller. Strict, so a `delegatorId` is refused, not ignored. */
export const createDelegationSchema = delegationSchema
  .pick({ id: true, delegateId: true, startDate: true, endDate: true })
  .strict();
export type CreateDelegationRequest = z.infer<typeof createDelegationSchema>;

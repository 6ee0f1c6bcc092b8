// The error catalog: every code with its HTTP status. The app picks the user's message by code.
import { z } from "zod";

import { baseRecordSchema, type BaseRecord } from "../common";
import { activityErrorStatuses } from "./activities";
import { commonErrorStatuses } from "./common";
import { controlErrorStatuses } from "./controls";
import { fieldErrorStatuses } from "./field";
import { importErrorStatuses } from "./imports";
import { moduleErrorStatuses } from "./modules";
import { organizationErrorStatuses } from "./organization";
import { processErrorStatuses } from "./processes";

export const STATUS_BY_ERROR_CODE = {
  ...commonErrorStatuses,
  ...activityErrorStatuses,
  ...organizationErrorStatuses,
  ...processErrorStatuses,
  ...fieldErrorStatuses,
  ...moduleErrorStatuses,
  ...controlErrorStatuses,
  ...importErrorStatuses,
};
export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

const errorDetailsSchema = z.record(z.string(), z.union([z.string(), z.number()]));

/** Values that the user's message interpolates, such as `{ memberCount: 3 }`. */
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]),
  message: z.string(),
  details: errorDetailsSchema.optional(),
  serverRecord: baseRecordSchema.loose().optional(),
});

/** A refusal from the catalog. Rules throw it on the server and on the device alike. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: ErrorDetails,
    readonly serverRecord?: BaseRecord,
  ) {
    super(message);
    this.name = "ApiError";
  }
}

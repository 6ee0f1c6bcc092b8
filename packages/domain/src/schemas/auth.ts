import { z } from "zod";

import { emailSchema, idSchema, roleSchema } from "./common";
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from "./limits";

const tokenSchema = z.string().min(1).max(200);
const enteredPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export const loginSchema = z.object({ email: emailSchema, password: enteredPasswordSchema });
export type LoginRequest = z.infer<typeof loginSchema>;

export const refreshSchema = z.object({ refreshToken: tokenSchema });
export const resetPasswordSchema = z.object({ email: emailSchema });

export const setPasswordSchema = z.object({ token: tokenSchema, password: newPasswordSchema });
export type SetPasswordRequest = z.infer<typeof setPasswordSchema>;

export const changePasswordSchema = z.object({
  currentPassword: enteredPasswordSchema,
  newPassword: newPasswordSchema,
});
export type ChangePasswordRequest = z.infer<typeof changePasswordSchema>;

const membershipSchema = z.object({
  memberId: idSchema,
  orgId: idSchema,
  organizationName: z.string(),
  role: roleSchema,
});
export type Membership = z.infer<typeof membershipSchema>;

export const loginResponseSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  memberships: z.array(membershipSchema),
});
export type LoginResponse = z.infer<typeof loginResponseSchema>;

import { ApiError } from "@ottempera/domain";
import { addHours } from "date-fns";
import { and, eq, gt } from "drizzle-orm";

import { generateToken, hashToken } from "./tokens";
import type { Transaction } from "../../core/context";
import type { Database } from "../../core/database";
import { passwordTokens } from "../../models";

const LIFETIME_HOURS_BY_PURPOSE = { invitation: 7 * 24, reset: 1 };

export interface PasswordLinkRequest {
  userId: string;
  purpose: keyof typeof LIFETIME_HOURS_BY_PURPOSE;
}

export function createPasswordLink(
  { database, now }: Transaction,
  publicUrl: string,
  { userId, purpose }: PasswordLinkRequest,
): string {
  const token = generateToken();
  const expiresAt = addHours(now, LIFETIME_HOURS_BY_PURPOSE[purpose]).toISOString();
  database
    .insert(passwordTokens)
    .values({ tokenHash: hashToken(token), userId, expiresAt })
    .run();
  return `${publicUrl}/set-password?token=${token}`;
}

export function findLinkUserId(database: Database, token: string, now: Date): string | undefined {
  const isValid = and(eq(passwordTokens.tokenHash, hashToken(token)), gt(passwordTokens.expiresAt, now.toISOString()));
  return database.select().from(passwordTokens).where(isValid).get()?.userId;
}

export function getLinkUserId(database: Database, token: string, now: Date): string {
  const userId = findLinkUserId(database, token, now);
  if (userId === undefined) {
    throw new ApiError("invalid_link", "token is unknown, used or expired");
  }
  return userId;
}

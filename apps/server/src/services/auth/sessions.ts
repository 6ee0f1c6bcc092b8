import { randomUUID } from "node:crypto";

import { ApiError, type LoginRequest, type LoginResponse } from "@ottempera/domain";
import { addDays, addMinutes } from "date-fns";
import { and, eq, lte, ne } from "drizzle-orm";

import { verifyPassword } from "./passwordHash";
import { generateToken, hashToken } from "./tokens";
import { findUserByEmail, listUserMemberships } from "./users";
import type { Dependencies, Transaction } from "../../core/context";
import { runTransaction } from "../../core/transaction";
import { sessionTokens } from "../../models";

const ACCESS_TOKEN_LIFETIME_MINUTES = 15;
const REFRESH_TOKEN_LIFETIME_DAYS = 90;

type TokenPair = typeof sessionTokens.$inferSelect;

function issueTokens(
  { database, now }: Transaction,
  session: Pick<TokenPair, "userId" | "sessionId" | "generation">,
): LoginResponse {
  const memberships = listUserMemberships(database, session.userId)
    .filter(({ member }) => member.active)
    .map(({ member, organization }) => ({
      memberId: member.id,
      orgId: organization.id,
      organizationName: organization.name,
      role: member.role,
    }));
  if (memberships.length === 0) {
    throw new ApiError("member_deactivated", `userId=${session.userId} has no active membership`);
  }
  const accessToken = generateToken();
  const refreshToken = generateToken();
  const tokenPair = {
    ...session,
    accessTokenHash: hashToken(accessToken),
    accessExpiresAt: addMinutes(now, ACCESS_TOKEN_LIFETIME_MINUTES).toISOString(),
    refreshTokenHash: hashToken(refreshToken),
    refreshExpiresAt: addDays(now, REFRESH_TOKEN_LIFETIME_DAYS).toISOString(),
  };
  database.insert(sessionTokens).values(tokenPair).run();
  return { accessToken, refreshToken, memberships };
}

function findTokenPair({ database }: Transaction, refreshToken: string): TokenPair | undefined {
  return database
    .select()
    .from(sessionTokens)
    .where(eq(sessionTokens.refreshTokenHash, hashToken(refreshToken)))
    .get();
}

export function createSession(transaction: Transaction, userId: string): LoginResponse {
  return issueTokens(transaction, { userId, sessionId: randomUUID(), generation: 0 });
}

export async function signIn(dependencies: Dependencies, { email, password }: LoginRequest): Promise<LoginResponse> {
  const passwordHash = findUserByEmail(dependencies.database, email)?.passwordHash;
  const isPasswordCorrect = await verifyPassword(passwordHash, password);
  return runTransaction(dependencies, (transaction) => {
    // The user is read again, because a reset can replace the password while it is being verified.
    const user = findUserByEmail(transaction.database, email);
    if (!isPasswordCorrect || !user || user.passwordHash !== passwordHash) {
      throw new ApiError("invalid_credentials", "email or password is incorrect");
    }
    return createSession(transaction, user.id);
  });
}

/** `refreshToken` stays valid until one of its successors is used, so a lost response signs nobody out. */
export function refreshSession(transaction: Transaction, refreshToken: string): LoginResponse {
  const tokenPair = findTokenPair(transaction, refreshToken);
  if (!tokenPair || tokenPair.refreshExpiresAt <= transaction.now.toISOString()) {
    throw new ApiError("unauthenticated", "refreshToken is unknown or expired");
  }
  const { userId, sessionId, generation, refreshTokenHash } = tokenPair;
  const isSuperseded = and(
    eq(sessionTokens.sessionId, sessionId),
    lte(sessionTokens.generation, generation),
    ne(sessionTokens.refreshTokenHash, refreshTokenHash),
  );
  transaction.database.delete(sessionTokens).where(isSuperseded).run();
  return issueTokens(transaction, { userId, sessionId, generation: generation + 1 });
}

export function endSession(transaction: Transaction, refreshToken: string): void {
  const tokenPair = findTokenPair(transaction, refreshToken);
  if (tokenPair) {
    transaction.database.delete(sessionTokens).where(eq(sessionTokens.sessionId, tokenPair.sessionId)).run();
  }
}

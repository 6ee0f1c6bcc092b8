import { ApiError, type ChangePasswordRequest, type SetPasswordRequest } from "@ottempera/domain";
import { and, eq, ne } from "drizzle-orm";

import type { Session } from "./authentication";
import { hashPassword, verifyPassword } from "./passwordHash";
import { getLinkUserId } from "./passwordLinks";
import { findUserByEmail, findUserById, listUserMemberships } from "./users";
import type { Dependencies, Transaction } from "../../core/context";
import { updateRecord } from "../../core/recordWrites";
import { runTransaction } from "../../core/transaction";
import { passwordTokens, sessionTokens, users } from "../../models";
import { buildResetMail } from "../mail/accountMails";
import { queueMail } from "../mail/queue";

/** Stores `passwordHash`, and revokes the user's links and every session except `retainedSessionId`. */
export function storePasswordHash(
  transaction: Transaction,
  userId: string,
  passwordHash: string,
  retainedSessionId?: string,
): void {
  const { database } = transaction;
  const isOtherSession = retainedSessionId === undefined ? undefined : ne(sessionTokens.sessionId, retainedSessionId);
  database.update(users).set({ passwordHash }).where(eq(users.id, userId)).run();
  database.delete(passwordTokens).where(eq(passwordTokens.userId, userId)).run();
  database
    .delete(sessionTokens)
    .where(and(eq(sessionTokens.userId, userId), isOtherSession))
    .run();
  for (const membership of listUserMemberships(database, userId)) {
    updateRecord(
      { ...transaction, ...membership },
      "members",
      membership.member,
      { hasPassword: true },
      { raisesVersion: false },
    );
  }
}

/** Does nothing for an unknown or fully deactivated `email`; the response is the same either way. */
export function requestPasswordReset(transaction: Transaction, email: string): void {
  const user = findUserByEmail(transaction.database, email);
  const membership = user && listUserMemberships(transaction.database, user.id).find(({ member }) => member.active);
  if (membership) {
    queueMail(transaction, membership.member, buildResetMail(), "reset");
  }
}

export async function setPassword(dependencies: Dependencies, { token, password }: SetPasswordRequest): Promise<void> {
  // Checked before hashing as well, so that an invalid token costs no Argon2 work.
  getLinkUserId(dependencies.database, token, dependencies.clock.getCurrentTime());
  const passwordHash = await hashPassword(password);
  await runTransaction(dependencies, (transaction) => {
    storePasswordHash(transaction, getLinkUserId(transaction.database, token, transaction.now), passwordHash);
  });
}

export async function changePassword(
  dependencies: Dependencies,
  { userId, sessionId }: Session,
  request: ChangePasswordRequest,
): Promise<void> {
  const currentHash = findUserById(dependencies.database, userId)?.passwordHash;
  const isPasswordCorrect = await verifyPassword(currentHash, request.currentPassword);
  const newHash = await hashPassword(request.newPassword);
  await runTransaction(dependencies, (transaction) => {
    // The user is read again, so that this request cannot undo a reset that committed during the hashing.
    if (!isPasswordCorrect || findUserById(transaction.database, userId)?.passwordHash !== currentHash) {
      throw new ApiError("current_password_incorrect", `currentPassword is incorrect for userId=${userId}`);
    }
    storePasswordHash(transaction, userId, newHash, sessionId);
  });
}

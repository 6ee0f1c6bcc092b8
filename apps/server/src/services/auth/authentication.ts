import { ApiError, type Member, type Organization, type Timestamp } from "@ottempera/domain";
import { and, eq, gt, sql } from "drizzle-orm";

import { hashToken } from "./tokens";
import { cacheStatement, type Database } from "../../core/database";
import { selectRecord } from "../../core/recordTables";
import { members, organizations, sessionTokens } from "../../models";

export interface Session {
  sessionId: string;
  userId: string;
  expiresAt: Timestamp;
}

export interface Membership {
  member: Member;
  organization: Organization;
}

const getSessionStatement = cacheStatement((database) =>
  database
    .select({
      sessionId: sessionTokens.sessionId,
      userId: sessionTokens.userId,
      expiresAt: sessionTokens.accessExpiresAt,
    })
    .from(sessionTokens)
    .where(
      and(
        eq(sessionTokens.accessTokenHash, sql.placeholder("tokenHash")),
        gt(sessionTokens.accessExpiresAt, sql.placeholder("now")),
      ),
    )
    .prepare(),
);

const getMembershipStatement = cacheStatement((database) =>
  database
    .select({ member: selectRecord(members), organization: selectRecord(organizations) })
    .from(members)
    .innerJoin(organizations, eq(organizations.id, members.orgId))
    .where(and(eq(members.userId, sql.placeholder("userId")), eq(members.orgId, sql.placeholder("orgId"))))
    .prepare(),
);

export function getSession(database: Database, accessToken: string, now: Date): Session {
  const session = getSessionStatement(database).get({ tokenHash: hashToken(accessToken), now: now.toISOString() });
  if (!session) {
    throw new ApiError("unauthenticated", "Authorization header has no valid bearer token");
  }
  return session;
}

export function getActiveMembership(database: Database, userId: string, orgId: string): Membership {
  const membership = getMembershipStatement(database).get({ userId, orgId });
  if (!membership) {
    throw new ApiError("forbidden", `userId=${userId} is not a member of the organization in X-Organization-Id`);
  }
  if (!membership.member.active) {
    throw new ApiError("member_deactivated", `memberId=${membership.member.id} is deactivated`);
  }
  return membership;
}

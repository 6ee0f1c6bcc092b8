import { getActiveMembership, getSession, type Membership, type Session } from "./authentication";
import type { Database } from "../../core/database";
import { createReadCache, type DataVersion } from "../../core/readCache";

interface Authenticator {
  getSession(dataVersion: DataVersion, accessToken: string, now: Date): Session;
  getActiveMembership(dataVersion: DataVersion, userId: string, orgId: string): Membership;
}

/** Repeats no query while the database is unchanged. A refusal is never cached, so a client cannot fill the caches. */
export function createCachingAuthenticator(database: Database): Authenticator {
  const getCachedSessions = createReadCache<Session>();
  const getCachedMemberships = createReadCache<Membership>();
  return {
    getSession(dataVersion, accessToken, now) {
      const sessionByToken = getCachedSessions(dataVersion);
      let session = sessionByToken.get(accessToken);
      if (!session || Date.parse(session.expiresAt) <= now.getTime()) {
        session = getSession(database, accessToken, now);
        sessionByToken.set(accessToken, session);
      }
      return session;
    },

    getActiveMembership(dataVersion, userId, orgId) {
      const membershipByKey = getCachedMemberships(dataVersion);
      const key = `${userId} ${orgId}`;
      let membership = membershipByKey.get(key);
      if (!membership) {
        membership = getActiveMembership(database, userId, orgId);
        membershipByKey.set(key, membership);
      }
      return membership;
    },
  };
}

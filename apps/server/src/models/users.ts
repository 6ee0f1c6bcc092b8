import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** A sign-in identity, shared by the person's memberships. */
export const users = sqliteTable("users", {
  id: text().primaryKey(),
  email: text().notNull().unique(),
  passwordHash: text(),
});

/** One access and refresh token pair. Each refresh adds a row of the next generation to the session. */
export const sessionTokens = sqliteTable(
  "session_tokens",
  {
    accessTokenHash: text().primaryKey(),
    accessExpiresAt: text().notNull(),
    refreshTokenHash: text().notNull().unique("session_tokens_refresh"),
    refreshExpiresAt: text().notNull(),
    sessionId: text().notNull(),
    generation: integer().notNull(),
    userId: text()
      .notNull()
      .references(() => users.id),
  },
  (table) => [index("session_tokens_session").on(table.sessionId)],
);

/** The token of an invitation or reset link. */
export const passwordTokens = sqliteTable("password_tokens", {
  tokenHash: text().primaryKey(),
  userId: text()
    .notNull()
    .references(() => users.id),
  expiresAt: text().notNull(),
});

import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { users } from "./users";

/** Mail that waits for delivery. A row is deleted once the SMTP server accepts it. */
export const queuedMails = sqliteTable("queued_mails", {
  id: integer().primaryKey({ autoIncrement: true }),
  recipient: text().notNull(),
  subject: text().notNull(),
  body: text().notNull(),
  /** When set, delivery creates a set-password link and appends it, so no token is stored in clear text. */
  linkUserId: text().references(() => users.id),
  linkPurpose: text({ enum: ["invitation", "reset"] }),
  attempts: integer().notNull().default(0),
  /** Number of attempts that the SMTP server refused with a permanent reply. */
  rejectionCount: integer().notNull().default(0),
  nextAttemptAt: text().notNull(),
});

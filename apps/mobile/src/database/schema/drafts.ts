import { sqliteTable, text } from "drizzle-orm/sqlite-core";

export interface DraftRoute {
  name: string;
  params?: object;
}

/** Unsaved work on a screen, stored so that it survives the death of the process. */
export const drafts = sqliteTable("drafts", {
  key: text().primaryKey(),
  route: text({ mode: "json" }).$type<DraftRoute>().notNull(),
  content: text({ mode: "json" }).notNull(),
  updatedAt: text().notNull(),
});

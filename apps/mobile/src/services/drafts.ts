import { desc, eq } from "drizzle-orm";

import type { QueryContext } from "./context";
import { drafts, type DraftRoute } from "../database/schema";

/** `purpose` separates the drafts of one screen, such as its form and its open photo picker. */
export interface DraftLocation {
  route: DraftRoute;
  purpose: "form" | "picker";
}

function getDraftKey({ route, purpose }: DraftLocation): string {
  return JSON.stringify([purpose, route.name, route.params ?? {}]);
}

export async function findDraft<Content>({ database }: QueryContext, location: DraftLocation): Promise<Content | null> {
  const draft = await database
    .select()
    .from(drafts)
    .where(eq(drafts.key, getDraftKey(location)))
    .get();
  return (draft?.content ?? null) as Content | null;
}

export async function saveDraft(
  { database, now }: QueryContext,
  location: DraftLocation,
  content: object,
): Promise<void> {
  const values = {
    route: { name: location.route.name, params: location.route.params },
    content,
    updatedAt: now.toISOString(),
  };
  await database
    .insert(drafts)
    .values({ ...values, key: getDraftKey(location) })
    .onConflictDoUpdate({ target: drafts.key, set: values });
}

export async function deleteDraft({ database }: QueryContext, location: DraftLocation): Promise<void> {
  await database.delete(drafts).where(eq(drafts.key, getDraftKey(location)));
}

/** Leaving a form deletes its draft, so one that exists at start belongs to a screen that was open when the app died. */
export async function findInterruptedRoute({ database }: QueryContext): Promise<DraftRoute | null> {
  const draft = await database
    .select({ route: drafts.route })
    .from(drafts)
    .orderBy(desc(drafts.updatedAt))
    .limit(1)
    .get();
  return draft?.route ?? null;
}

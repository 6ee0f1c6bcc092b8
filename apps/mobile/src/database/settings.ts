import { eq } from "drizzle-orm";

import type { Database } from "./connection";
import { settings } from "./schema";

interface Setting<Value> {
  read(database: Database): Promise<Value>;
  write(database: Database, value: Value): Promise<void>;
  reset(database: Database): Promise<void>;
}

/** Declares a stored object. A field that the stored value lacks, such as one added later, takes its default. */
export function defineSetting<Value extends object>(key: string, defaultValue: Value): Setting<Value> {
  return {
    async read(database) {
      const row = await database.select().from(settings).where(eq(settings.key, key)).get();
      return { ...defaultValue, ...(row?.value as Value | undefined) };
    },
    async write(database, value) {
      await database
        .insert(settings)
        .values({ key, value })
        .onConflictDoUpdate({ target: settings.key, set: { value } });
    },
    async reset(database) {
      await database.delete(settings).where(eq(settings.key, key));
    },
  };
}

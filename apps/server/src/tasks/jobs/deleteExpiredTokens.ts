import { lte } from "drizzle-orm";

import type { Dependencies } from "../../core/context";
import { runTransaction } from "../../core/transaction";
import { passwordTokens, sessionTokens } from "../../models";

export function deleteExpiredTokens(dependencies: Dependencies): Promise<void> {
  return runTransaction(dependencies, ({ database, now }) => {
    database.delete(sessionTokens).where(lte(sessionTokens.refreshExpiresAt, now.toISOString())).run();
    database.delete(passwordTokens).where(lte(passwordTokens.expiresAt, now.toISOString())).run();
  });
}

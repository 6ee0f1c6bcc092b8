// Reuses what a query returned for as long as nothing at all has been written to the database.
import { cacheStatement, type Database } from "./database";

/** Undefined inside a transaction, whose rollback would change the data and not the version. */
export type DataVersion = number | undefined;

const getStatements = cacheStatement(({ $client }) => ({
  otherConnectionsVersion: $client.prepare("pragma data_version").pluck(),
  ownChangeCount: $client.prepare("select total_changes()").pluck(),
}));

/** Returns a number that increases with every write, by this process or by another such as the command line. */
export function getDataVersion(database: Database): DataVersion {
  if (database.$client.inTransaction) {
    return undefined;
  }
  const { otherConnectionsVersion, ownChangeCount } = getStatements(database);
  return (otherConnectionsVersion.get() as number) + (ownChangeCount.get() as number);
}

/** Returns a getter of the entries for a data version. Each new version starts with none. */
export function createReadCache<Value>(): (dataVersion: DataVersion) => Map<string, Value> {
  let cachedVersion: DataVersion;
  let entries = new Map<string, Value>();
  return (dataVersion) => {
    if (dataVersion === undefined || dataVersion !== cachedVersion) {
      cachedVersion = dataVersion;
      entries = new Map();
    }
    return entries;
  };
}

// The phone cannot read the generated .sql files at run time, so they are collected into a JSON module.
import { writeFileSync } from "node:fs";
import { join } from "node:path";

import { readMigrationFiles } from "drizzle-orm/migrator";

const mobileDirectory = join(import.meta.dirname, "../apps/mobile");
const migrations = readMigrationFiles({ migrationsFolder: join(mobileDirectory, "migrations") });
const statementLists = migrations.map((migration) => migration.sql.map((statement) => statement.trim()));
writeFileSync(join(mobileDirectory, "src/database/migrations.json"), `${JSON.stringify(statementLists, null, 2)}\n`);

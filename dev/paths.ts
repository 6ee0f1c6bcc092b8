import { resolve } from "node:path";

// Every command runs from the repository root. Jest has no `import.meta.dirname` to resolve against.
export const SERVER_MIGRATIONS_DIRECTORY = resolve("apps/server/migrations");

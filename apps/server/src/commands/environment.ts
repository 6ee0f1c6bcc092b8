/** What the command line entry point hands to each command. */
export interface CommandEnvironment {
  dataDirectory: string;
  migrationsDirectory: string;
}

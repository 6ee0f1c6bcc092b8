export * from "./cache";
export * from "./drafts";
export * from "./outbox";
export * from "./search";
export * from "./settings";
export * from "./summaries";

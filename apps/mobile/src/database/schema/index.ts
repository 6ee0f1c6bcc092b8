export * from "./cache";
export * from "./drafts";
export * from "./outbox";
export * from "./settings";

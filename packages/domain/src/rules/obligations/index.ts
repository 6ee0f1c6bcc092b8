export * from "./adoption";
export * from "./certificates";
export * from "./notice";
export * from "./schedule";
export * from "./status";
export * from "./subjects";

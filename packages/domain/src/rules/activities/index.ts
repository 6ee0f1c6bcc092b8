export * from "./assignment";
export * from "./checklist";
export * from "./completion";
export * from "./creation";
export * from "./recurrence";
export * from "./status";
export * from "./update";

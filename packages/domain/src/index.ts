export * from "./labels";
export * from "./modules";
export * from "./rules";
export * from "./schemas";

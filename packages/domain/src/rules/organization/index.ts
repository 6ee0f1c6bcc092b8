export * from "./members";
export * from "./unitTree";

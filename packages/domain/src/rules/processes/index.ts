export * from "./access";
export * from "./creation";
export * from "./steps";

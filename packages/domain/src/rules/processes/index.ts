export * from "./creation";
export * from "./steps";

export * from "./assets";
export * from "./codes";
export * from "./rounds";
export * from "./sites";
export * from "./surveys";

export * from "./members";
export * from "./unitTree";
export * from "../../labels";

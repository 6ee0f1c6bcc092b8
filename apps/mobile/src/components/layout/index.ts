export * from "./ErrorBoundary";
export * from "./HeaderMenu";
export * from "./ListPage";
export * from "./Page";
export * from "./RecordCard";
export * from "./States";
export * from "./SyncBanner";

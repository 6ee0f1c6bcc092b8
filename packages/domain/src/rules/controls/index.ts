export * from "./model";
export * from "./nonConformityAssignment";
export * from "./nonConformityClosing";
export * from "./nonConformityEditing";
export * from "./nonConformityOpening";
export * from "./riskMap";
export * from "./supervisoryKindNames";
export * from "./supervisoryKinds";

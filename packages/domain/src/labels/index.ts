export * from "./auditSentence";
export * from "./fieldChanges";
export { isInternalField } from "./fields";
export { formatMoney, formatSector, getRecordName, type FormatContext, type NamedCollection } from "./valueFormatters";
export * from "./values";

export * from "./auditSentence";
export * from "./fieldChanges";
export { isInternalField } from "./fields";
export {
  formatDate,
  formatMoney,
  formatMonth,
  formatTimestamp,
  formatSector,
  getRecordName,
  type FormatContext,
  type NamedCollection,
} from "./valueFormatters";
export * from "./values";

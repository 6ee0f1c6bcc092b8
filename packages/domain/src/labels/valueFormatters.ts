import { format, parseISO } from "date-fns";
import { enGB } from "date-fns/locale/en-GB";
import { it } from "date-fns/locale/it";
import { formatInTimeZone } from "date-fns-tz";

import { VALUE_LABELS } from "./values";
import { getAssetCategoryName } from "../modules/assetCategories";
import { findModule, findObligation } from "../modules/catalog";
import { findOffenseFamily } from "../modules/offenseFamilies";
import { SECTORS } from "../modules/sectors";
import { UNSCHEDULED_REVIEW_KEY } from "../rules/controls/model";
import {
  COLLECTION_BY_OWNER_TYPE,
  ENTITY_TYPE_BY_COLLECTION,
  type AttachmentOwnerType,
  type CalendarDate,
  type CollectionName,
  type Language,
  type RecordByCollection,
  type Timestamp,
} from "../schemas";

const LOCALE_BY_LANGUAGE = { en: enGB, it };

/** The collections whose records are shown by name where a field refers to them. */
export type NamedCollection = Extract<
  CollectionName,
  "members" | "units" | "sites" | "assets" | "processes" | "processTemplates" | "activities" | "modelVersions"
>;

export interface FormatContext {
  language: Language;
  timeZone: string;
  /** Calendar dates in this year are written without it. */
  impliedYear?: string;
  getReferenceName: (collection: NamedCollection, id: string) => string;
}

type LanguageContext = Pick<FormatContext, "language">;
type TextFormatter = (value: string, context: FormatContext) => string;

export function getRecordName(record: RecordByCollection[NamedCollection]): string {
  if ("displayName" in record) {
    return record.displayName;
  }
  if ("code" in record) {
    return record.code;
  }
  return "title" in record ? record.title : record.name;
}

export function createReferenceFormatter(collection: NamedCollection): TextFormatter {
  return (id, context) => context.getReferenceName(collection, id);
}

export const formatMemberId = createReferenceFormatter("members");

export function createEnumFormatter(enumName: keyof typeof VALUE_LABELS.en): TextFormatter {
  return (value, { language }) => {
    const labels: Record<string, string> = VALUE_LABELS[language][enumName];
    return labels[value] ?? value;
  };
}

export function formatBoolean(value: boolean, { language }: LanguageContext): string {
  return value ? { en: "Yes", it: "Sì" }[language] : "No";
}

const NUMBER_FORMAT_BY_LANGUAGE = {
  en: new Intl.NumberFormat(enGB.code, { maximumFractionDigits: 6 }),
  it: new Intl.NumberFormat(it.code, { maximumFractionDigits: 6 }),
};

export function formatNumber(value: number, { language }: LanguageContext): string {
  return NUMBER_FORMAT_BY_LANGUAGE[language].format(value);
}

/** Italian groups a four-digit amount only when `useGrouping` is explicit. */
export function formatMoney(cents: number, { language }: LanguageContext): string {
  return (cents / 100).toLocaleString(LOCALE_BY_LANGUAGE[language].code, {
    style: "currency",
    currency: "EUR",
    useGrouping: true,
  });
}

export function formatFileSize(byteCount: number, context: LanguageContext): string {
  return `${formatNumber(Math.ceil(byteCount / 1024), context)} KB`;
}

export function formatDate(
  date: CalendarDate,
  { language, impliedYear }: Pick<FormatContext, "language" | "impliedYear">,
): string {
  const pattern = date.slice(0, 4) === impliedYear ? "d MMM" : "d MMM yyyy";
  return format(parseISO(date), pattern, { locale: LOCALE_BY_LANGUAGE[language] });
}

export function formatMonth(date: CalendarDate, { language }: LanguageContext): string {
  return format(parseISO(date), "MMM", { locale: LOCALE_BY_LANGUAGE[language] });
}

export function formatTimestamp(
  timestamp: Timestamp,
  { language, timeZone }: Pick<FormatContext, "language" | "timeZone">,
): string {
  return formatInTimeZone(timestamp, timeZone, "d MMM yyyy, HH:mm", { locale: LOCALE_BY_LANGUAGE[language] });
}

export function formatOwnerType(ownerType: AttachmentOwnerType, { language }: LanguageContext): string {
  return VALUE_LABELS[language].entityType[ENTITY_TYPE_BY_COLLECTION[COLLECTION_BY_OWNER_TYPE[ownerType]]];
}

export function formatAssetCategory(category: string, { language }: LanguageContext): string {
  return getAssetCategoryName(category, language);
}

export function formatSector(sector: string, { language }: LanguageContext): string {
  return SECTORS.find(({ key }) => key === sector)?.name[language] ?? sector;
}

export function formatModuleKey(key: string, { language }: LanguageContext): string {
  return findModule(key)?.name[language] ?? key;
}

export function formatObligationKey(key: string, { language }: LanguageContext): string {
  if (key === UNSCHEDULED_REVIEW_KEY) {
    return { en: "Unscheduled review of the model", it: "Riesame straordinario del Modello" }[language];
  }
  return findObligation(key)?.title[language] ?? key;
}

export function formatOffenseKey(key: string, { language }: LanguageContext): string {
  return findOffenseFamily(key)?.name[language] ?? key;
}

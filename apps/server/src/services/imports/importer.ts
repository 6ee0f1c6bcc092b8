import type { BaseRecord, ImportField, ImportMapping, ImportResult, Language } from "@ottempera/domain";

import type { RowValues } from "./cells/values";
import type { IndexKey, RecordIndex } from "./references/recordIndex";
import type { OrganizationContext, WriteContext } from "../../core/context";

/** What a row adds besides its own record. It counts only once the row has succeeded. */
export interface RowEffects {
  indexEntries: { id: string; keys: IndexKey[] }[];
  newRecords: { collection: keyof ImportResult["newRecords"]; name: string }[];
  customCategory?: string;
}

export interface RowContext extends WriteContext {
  fileName: string;
  mapping: ImportMapping;
  index: Pick<RecordIndex, "listIds">;
  effects: RowEffects;
}

export type RecordCells = Partial<Record<ImportField, string | number | null>>;

export interface SavedRow<StoredRecord> {
  /** The record that the row matched, before any change; undefined when the row created `record`. */
  matchedRecord?: StoredRecord;
  record: StoredRecord;
}

/** Converts between the rows and the records of one list. */
export interface Importer<StoredRecord extends BaseRecord = BaseRecord> {
  /** The field on which a repeated row is reported. */
  keyField: ImportField;
  /** Adds the stored records that a row can name to `index`. */
  fillIndex(context: OrganizationContext, index: RecordIndex): Promise<void>;
  saveRow(context: RowContext, values: RowValues): SavedRow<StoredRecord>;
  /** Returns the cells that `saveRow` reads back as `record`, unchanged. */
  formatRecord(context: OrganizationContext, record: StoredRecord, language: Language): RecordCells;
}

import {
  ApiError,
  latitudeSchema,
  longitudeSchema,
  siteSchema,
  titleSchema,
  type ErrorCode,
  type ErrorDetails,
  type ImportField,
} from "@ottempera/domain";

import { parseDate } from "./dates";
import { parseBoolean, parseCategory, parseCondition, parseInterval, parseProcessType, parseRole } from "./keywords";
import { createCoordinateParser, createTextParser, parseCode, parseEmail, parseName } from "./scalars";
import { isReadableText } from "./text";

const parseTitle = createTextParser(titleSchema);
const parseAddress = createTextParser(siteSchema.shape.addressText);

const PARSER_BY_FIELD = {
  name: parseName,
  addressText: parseAddress,
  lat: createCoordinateParser(latitudeSchema),
  lon: createCoordinateParser(longitudeSchema),
  unitId: (text: string) => text.split(" > ").map((name) => parseName(name.trim())),
  code: parseCode,
  category: (text: string) => parseCategory(parseName(text)),
  siteId: parseName,
  siteAddress: parseAddress,
  condition: parseCondition,
  position: parseName,
  serialNumber: parseCode,
  displayName: parseName,
  email: parseEmail,
  role: parseRole,
  active: parseBoolean,
  processId: parseTitle,
  title: parseTitle,
  dueDate: parseDate,
  recurrence: parseInterval,
  assigneeId: parseName,
  assetId: parseCode,
  subjectName: parseName,
  requiresEvidence: parseBoolean,
  processType: parseProcessType,
  processReference: parseName,
} satisfies Record<ImportField, (text: string) => unknown>;

/** A field is undefined when its cell is blank or it has no column. */
export type RowValues = { [Field in ImportField]?: ReturnType<(typeof PARSER_BY_FIELD)[Field]> };

/** A refusal of one cell. */
export class CellError extends ApiError {
  constructor(
    readonly field: ImportField,
    code: ErrorCode,
    message: string,
    details?: ErrorDetails,
  ) {
    super(code, message, details);
  }
}

function parseCell(field: ImportField, text: string): unknown {
  if (!isReadableText(text)) {
    throw new ApiError("import_text_unreadable", "value has a control character or a byte that could not be decoded");
  }
  return PARSER_BY_FIELD[field](text);
}

/** Reads every cell, so that one pass reports all of a row's invalid values. */
export function parseRow(textByField: Map<ImportField, string>): { values: RowValues; errors: CellError[] } {
  const values: Record<string, unknown> = {};
  const errors: CellError[] = [];
  for (const [field, text] of textByField) {
    try {
      values[field] = text === "" ? undefined : parseCell(field, text);
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      errors.push(new CellError(field, error.code, error.message, error.details));
    }
  }
  return { values, errors };
}

export function requireValue<Field extends ImportField>(
  values: RowValues,
  field: Field,
): NonNullable<RowValues[Field]> {
  const value = values[field];
  if (value === undefined || value === null) {
    throw new CellError(field, "import_value_required", `field=${field} needs a value, from a column or a fixed value`);
  }
  return value;
}

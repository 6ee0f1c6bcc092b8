import {
  ApiError,
  IMPORT_FIELDS,
  type ImportEntityType,
  type ImportField,
  type ImportMapping,
  type ImportRequest,
} from "@ottempera/domain";

import { cleanCellText, normalizeKeyword, normalizeName } from "./cells/text";
import { EXPORT_HEADERS, HEADER_SYNONYMS, JOINED_HEADERS } from "./headers";

interface NamedColumn {
  name: string;
  index: number;
}

export interface RowMapper {
  mapping: ImportMapping;
  /** Returns the text of each field that has a column or a fixed value. */
  mapCells: (cells: string[]) => Map<ImportField, string>;
}

export function suggestMapping(entityType: ImportEntityType, headers: string[]): ImportMapping {
  // Reversed, so that the first of two equal headers is the one that stays in the map.
  const unusedHeaders = new Map(headers.toReversed().map((header) => [normalizeKeyword(header), header]));
  const mapping: ImportMapping = {};
  for (const field of IMPORT_FIELDS[entityType]) {
    const synonyms = [...Object.values(EXPORT_HEADERS[field]), field, ...(HEADER_SYNONYMS[entityType][field] ?? [])];
    const matchedHeaders = [...(JOINED_HEADERS[field] ?? []), ...synonyms.map((synonym) => [synonym])]
      .map((group) => group.map((synonym) => unusedHeaders.get(normalizeKeyword(synonym))))
      .find((group) => group.every((header) => header !== undefined));
    if (matchedHeaders) {
      mapping[field] = matchedHeaders;
      matchedHeaders.forEach((header) => unusedHeaders.delete(normalizeKeyword(header)));
    }
  }
  return mapping;
}

function assertFieldsExist({ entityType, mapping, fixedValues, valueMappings }: ImportRequest): void {
  const fields: readonly string[] = IMPORT_FIELDS[entityType];
  const unknownField = Object.keys({ ...mapping, ...fixedValues, ...valueMappings }).find(
    (field) => !fields.includes(field),
  );
  if (unknownField) {
    throw new ApiError("invalid_request", `field=${unknownField} is not one of ${fields.join(", ")}`);
  }
}

function getColumn(columns: NamedColumn[], header: string): NamedColumn {
  const column =
    columns.find(({ name }) => name === header) ??
    columns.find(({ name }) => normalizeName(name) === normalizeName(header));
  if (!column) {
    const message = `column="${header}" is not one of ${columns.map(({ name }) => name).join(", ")}`;
    throw new ApiError("import_column_unknown", message, { column: header });
  }
  return column;
}

/** The reader joins the cells of `columns` and applies `valueMapping` to the text. */
function createColumnReader(
  columns: NamedColumn[],
  valueMapping: Record<string, string> = {},
): (cells: string[]) => string {
  const replacements = new Map(
    Object.entries(valueMapping).map(([from, to]) => [normalizeName(from), cleanCellText(to)]),
  );
  return (cells) => {
    const text = columns
      .map(({ index }) => cleanCellText(cells[index] ?? ""))
      .filter(Boolean)
      .join(" ");
    return replacements.size === 0 ? text : (replacements.get(normalizeName(text)) ?? text);
  };
}

export function createRowMapper(columns: NamedColumn[], request: ImportRequest): RowMapper {
  assertFieldsExist(request);
  const headers = columns.map(({ name }) => name);
  const requestedMapping = request.mapping ?? suggestMapping(request.entityType, headers);
  const mapping: ImportMapping = {};
  const readers: [ImportField, (cells: string[]) => string][] = [];
  for (const field of IMPORT_FIELDS[request.entityType]) {
    const fixedValue = cleanCellText(request.fixedValues?.[field] ?? "");
    const fieldColumns = (requestedMapping[field] ?? []).map((header) => getColumn(columns, header));
    if (fixedValue !== "") {
      readers.push([field, () => fixedValue]);
    } else if (fieldColumns.length > 0) {
      mapping[field] = fieldColumns.map(({ name }) => name);
      readers.push([field, createColumnReader(fieldColumns, request.valueMappings?.[field])]);
    }
  }
  return { mapping, mapCells: (cells) => new Map(readers.map(([field, readText]) => [field, readText(cells)])) };
}

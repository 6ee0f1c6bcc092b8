import type { ImportResult, ImportRowError } from "@ottempera/domain";

// Cells are printed as JSON strings, so that a file's control characters do not reach the terminal.
function formatRowError({ row, column, value, code, message }: ImportRowError): string {
  const location = column === null ? `Row ${row}` : `Row ${row}, column ${JSON.stringify(column)}`;
  return `${location}: ${value === "" ? "" : `${JSON.stringify(value)}: `}${message} (${code})`;
}

export function formatImportSummary(result: ImportResult): string {
  const { columns, mapping, rowErrors, invalidRowCount } = result;
  const ignoredColumns = columns.filter((column) => !Object.values(mapping).flat().includes(column));
  const unlistedRowCount = invalidRowCount - new Set(rowErrors.map(({ row }) => row)).size;
  const lines = [
    `Header: row ${result.headerRow}`,
    ...Object.entries(mapping).map(([field, headers]) => `  ${field} = ${headers.join(" + ")}`),
    ignoredColumns.length > 0 && `Ignored columns: ${ignoredColumns.join(", ")}`,
    ...result.sampleRows.map(({ row, outcome, values }) => `Row ${row}, ${outcome}: ${JSON.stringify(values)}`),
    ...Object.entries(result.newRecords).map(
      ([collection, { count, names }]) =>
        count > 0 && `New ${collection} (${count}): ${names.join("; ")}${count > names.length ? "; …" : ""}`,
    ),
    result.customCategories.length > 0 && `Categories outside the catalog: ${result.customCategories.join("; ")}`,
    ...rowErrors.map(formatRowError),
    unlistedRowCount > 0 && `${unlistedRowCount} more invalid rows are not listed.`,
    `${result.createdCount} created, ${result.updatedCount} updated, ${result.unchangedCount} unchanged, ${invalidRowCount} invalid.`,
    !result.isApplied && "Nothing was written.",
  ];
  return lines.filter(Boolean).join("\n");
}

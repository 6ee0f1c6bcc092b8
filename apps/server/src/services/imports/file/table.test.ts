import { parse } from "csv-parse/sync";
import { stringify } from "csv-stringify/sync";
import iconv from "iconv-lite";
import { beforeAll, describe, expect, it } from "vitest";

import { createCompany } from "../../../../../../tests/support/company";
import { postImport, readSample, runImport } from "../../../../../../tests/support/imports";

const SAMPLE_FORMATS = [
  { entityType: "sites", encoding: "windows-1252", delimiter: ";", headerLine: 3 },
  { entityType: "assets", encoding: "utf-8", delimiter: ",", headerLine: 1 },
  { entityType: "members", encoding: "utf-16", delimiter: "\t", headerLine: 1 },
  { entityType: "activities", encoding: "utf-8", delimiter: ";", headerLine: 2 },
];

function saveRows(rows, { encoding = "utf-8", addBOM = false, ...options } = {}) {
  return iconv.encode(stringify(rows, { delimiter: ";", quoted_match: /[\r\n]/, ...options }), encoding, { addBOM });
}

const SAVERS_BY_DESCRIPTION = {
  commas: (rows) => saveRows(rows, { delimiter: "," }),
  semicolons: (rows) => saveRows(rows),
  tabs: (rows) => saveRows(rows, { delimiter: "\t" }),
  "a UTF-8 BOM": (rows) => saveRows(rows, { addBOM: true }),
  "UTF-16LE": (rows) => saveRows(rows, { encoding: "utf-16le", addBOM: true }),
  "UTF-16BE": (rows) => saveRows(rows, { encoding: "utf-16be", addBOM: true }),
  "UTF-16LE without a BOM": (rows) => saveRows(rows, { encoding: "utf-16le" }),
  "Windows-1252": (rows) => saveRows(rows, { encoding: "windows-1252" }),
  CRLF: (rows) => saveRows(rows, { record_delimiter: "\r\n" }),
  CR: (rows) => saveRows(rows, { record_delimiter: "\r" }),
  "quoted cells after a space": (rows) => saveRows(rows, { delimiter: "; ", quoted: true }),
  "title rows": (rows) => saveRows([["Elenco, aggiornato al 31/12/2026"], ["Sede", "Milano"], [""], ...rows]),
  "empty rows": (rows) => saveRows(rows.flatMap((cells) => [cells, [""], cells.map(() => "")])),
  "empty columns": (rows) => saveRows(rows.map(([first, ...others]) => ["", first, "", ...others, ""])),
  "stray spaces": (rows) => saveRows(rows.map((cells) => cells.map((cell) => ` ${cell}\u00a0`))),
  "upper-case headers": ([header, ...rows]) => saveRows([header.map((cell) => cell.toUpperCase()), ...rows]),
  "decomposed accents": (rows) => saveRows(rows.map((cells) => cells.map((cell) => cell.normalize("NFD")))),
  "a repeated header": ([header, first, ...rows]) => saveRows([header, first, header, ...rows]),
};

let company;

beforeAll(async () => {
  company = await createCompany();
  await company.addMember("operator", { email: "operatore.uno@example.com" });
  await company.addMember("officer", { email: "responsabile.due@example.com" });
});

function previewSites(content) {
  return runImport(company.admin, "sites", content, { dryRun: true });
}

/** Returns what a preview read, without the row numbers that added rows change. */
async function readValues(entityType, content) {
  const { sampleRows, rowErrors, rowCount } = await runImport(company.admin, entityType, content, { dryRun: true });
  return { rowCount, values: sampleRows.map((row) => row.values), errorCodes: rowErrors.map((error) => error.code) };
}

describe.each(SAMPLE_FORMATS)("the $entityType sample", ({ entityType, encoding, delimiter, headerLine }) => {
  const rows = parse(iconv.decode(readSample(entityType), encoding), {
    delimiter,
    from_line: headerLine,
    relax_quotes: true,
  });

  it.each(Object.entries(SAVERS_BY_DESCRIPTION))("gives the same result with %s", async (_description, saveSample) => {
    expect(await readValues(entityType, saveSample(rows))).toEqual(
      await readValues(entityType, readSample(entityType)),
    );
  });
});

it.each(["windows-1252", "utf-8"])("reads %s whose only accent is far from the start", async (encoding) => {
  const result = await previewSites(iconv.encode(`Nome;Indirizzo${"\n;".repeat(20_000)}\nForlì;Via Po`, encoding));

  expect(result.sampleRows).toMatchObject([{ row: 20_002, values: { name: "Forlì" } }]);
});

it("reads a cell that starts with a quoted word, and the rows after it", async () => {
  const result = await previewSites(["Nome;Indirizzo", '"Stella" di Nord srl;Via Po', "Depot;Via Roma"]);

  expect(result.sampleRows).toMatchObject([
    { values: { name: '"Stella" di Nord srl' } },
    { values: { name: "Depot" } },
  ]);
});

it("refuses a file with a quote that is never closed, and names its row", async () => {
  const response = await postImport(company.admin, "sites", ["Nome;Indirizzo", "", '"Stella;Via Po', "Depot;Via Roma"]);

  expect(response.body).toMatchObject({ code: "import_quote_unclosed", details: { row: 3 } });
});

it.each([
  ["a quote that the next quoted cell closes", ['"Stella;Via Po;', 'Depot;"Via Roma";'], "import_quote_unclosed"],
  ["a quote that an inch mark closes", ['"Stella;Via Po;', 'Pipe 3";Via Roma;'], "import_quote_unclosed"],
  ["an unquoted delimiter", ["Stella;Via Po; 12;Acme Srl"], "import_cell_count_mismatch"],
  ["a note below the table", ["Fonte: ufficio tecnico"], "import_cell_count_mismatch"],
  ["a total", ["Totale;3;"], "import_total_row"],
  ["a control character", ["Stella\u001b[0m;Via Po;"], "import_text_unreadable"],
])("reports %s on its row", async (_description, lines, code) => {
  const result = await previewSites(["Nome;Indirizzo;Unità", "Sede;Via Dante;", ...lines]);

  expect(result).toMatchObject({ createdCount: 1, rowErrors: [{ row: 3, code }] });
});

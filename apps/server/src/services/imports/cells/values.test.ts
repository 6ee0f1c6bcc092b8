import { expect, it } from "vitest";

import { parseRow } from "./values";

it.each([
  ["dueDate", "03/04/2027", "2027-04-03"],
  ["dueDate", "3-4-27", "2027-04-03"],
  ["dueDate", "2027-04-03", "2027-04-03"],
  ["dueDate", "3 aprile 2027", "2027-04-03"],
  ["dueDate", "03.04.2027 00:00", "2027-04-03"],
  ["dueDate", "3-mag-27", "2027-05-03"],
  ["dueDate", "April 3, 2027", "2027-04-03"],
  ["lat", "45,464", 45.464],
  ["lat", "45.464", 45.464],
  ["lat", "", undefined],
  ["lon", "−9,19", -9.19],
  ["recurrence", "Semestrale", 6],
  ["recurrence", "ogni 2 anni", 24],
  ["recurrence", "una tantum", null],
  ["active", "SÌ", true],
  ["code", "12E3", "12E3"],
  ["category", "ESTINTORE.", "fire_extinguisher"],
  ["category", "Idrante", "fire_hydrant"],
  ["category", "NASPO", "fire_hydrant"],
])("reads %s %j as %j", (field, text, expectedValue) => {
  expect(parseRow(new Map([[field, text]]))).toEqual({ values: { [field]: expectedValue }, errors: [] });
});

it.each([
  ["dueDate", "31/02/2027", "import_date_invalid"],
  ["dueDate", "04/13/2027", "import_date_invalid"],
  ["dueDate", "3/4/99", "import_date_invalid"],
  ["dueDate", "46480", "import_date_invalid"],
  ["dueDate", "2027-04-02T22:00:00Z", "import_date_invalid"],
  ["lat", "4485711.39", "import_number_out_of_range"],
  ["lat", "45°27'", "import_number_invalid"],
  ["recurrence", "6", "import_value_unknown"],
  ["recurrence", "bimensile", "import_value_unknown"],
  ["recurrence", "1,5 anni", "import_value_unknown"],
  ["recurrence", "0 mesi", "import_value_unknown"],
  ["code", "8,00123E+12", "import_code_rounded"],
  ["title", "ab", "import_text_length_invalid"],
])("refuses %s %j with %s", (field, text, code) => {
  expect(parseRow(new Map([[field, text]])).errors).toMatchObject([{ field, code }]);
});

it("reports every invalid cell of a row", () => {
  const { errors } = parseRow(
    new Map([
      ["lat", "north"],
      ["lon", "east"],
    ]),
  );

  expect(errors.map((error) => error.field)).toEqual(["lat", "lon"]);
});

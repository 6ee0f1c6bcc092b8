// Arbitraries that change a valid request in few fields, so that many of the results get past validation.
import fc from "fast-check";

import { listFields, replaceField } from "./requests";
import { REQUEST_BUILDERS } from "./validRequests";
import { encodeCursor } from "../../../apps/server/src/core/paging";

const MAX_MUTATION_COUNT = 3;

const dateArbitrary = fc.constantFrom(
  "0000-01-01",
  "1899-12-31",
  "1900-01-01",
  "1970-01-01",
  "2027-01-14",
  "2027-01-15",
  "2027-02-31",
  "2028-02-29",
  "2199-12-31",
  "9999-12-31",
);

const timestampArbitrary = fc
  .tuple(dateArbitrary, fc.constantFrom("00:00:00+23:59", "23:59:59.999999-23:59", "24:00:00Z", "23:59:60Z", "12:00Z"))
  .map((parts) => parts.join("T"));

const numberArbitrary = fc.constantFrom(
  -1,
  0,
  0.5,
  1,
  2,
  90,
  200,
  240,
  3650,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  1e308,
  5e-324,
);

const textArbitrary = fc.oneof(
  fc.constantFrom(
    "",
    "   ",
    "...",
    "__proto__",
    "constructor",
    "a\u0000b",
    "a\ud800b",
    "a\r\nb",
    "'\"%_\\",
    "../../a",
    "=1+1",
    "<b>a</b>",
    "漢字 🧯 \u202e",
  ),
  fc.constantFrom(120, 200, 255, 10_000, 10_001).map((length) => "W".repeat(length)),
  fc.string({ unit: "binary" }),
);

const anyValueArbitrary = fc.oneof(
  fc.constantFrom(undefined, null),
  fc.constantFrom(true, [], {}, [null]),
  fc.jsonValue({ maxDepth: 2 }),
  fc.jsonValue({ maxDepth: 1 }).map(encodeCursor),
  textArbitrary,
);

/** Returns the values that the route's OpenAPI operation enumerates for `fieldName`. */
function listEnumValues({ openApiPaths }, requestName, fieldName) {
  const [method, routePath] = requestName.split(" ");
  const { requestBody, parameters = [] } = openApiPaths[routePath][method.toLowerCase()];
  const schemas = { requestBody, ...Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])) };
  return listFields(schemas).flatMap(({ path, value }) =>
    path.at(-1) === "enum" && path.includes(fieldName) ? value : [],
  );
}

/** Generates values of the same kind as `value`. */
function createSimilarArbitrary({ foreignIdById }, value, enumValues) {
  if (Array.isArray(value)) {
    return fc.constantFrom([], [...value, ...value]);
  }
  if (enumValues.length > 0) {
    return fc.constantFrom(...enumValues);
  }
  if (typeof value !== "string") {
    return typeof value === "boolean" ? fc.constant(!value) : numberArbitrary;
  }
  if (/^[\da-f-]{36}$/.test(value)) {
    return fc.constantFrom(value.toUpperCase(), ...foreignIdById.keys());
  }
  if (/^\d{4}-\d\d-\d\d/.test(value)) {
    return value.includes("T") ? timestampArbitrary : dateArbitrary;
  }
  const insertionArbitrary = fc
    .tuple(fc.nat(value.length), textArbitrary)
    .map(([index, text]) => value.slice(0, index) + text + value.slice(index));
  return fc.oneof(textArbitrary, insertionArbitrary);
}

export function createMutatedRequestArbitrary(fixture, requestName) {
  function mutateRequest(request, mutationCount) {
    const fields = listFields(request).filter(({ path }) => path.length > 1 || path[0] === "body");
    if (mutationCount === 0 || fields.length === 0) {
      return fc.constant(request);
    }
    return fc.constantFrom(...fields).chain(({ path, value }) => {
      const similarArbitrary = createSimilarArbitrary(
        fixture,
        value,
        listEnumValues(fixture, requestName, path.at(-1)),
      );
      return fc
        .oneof({ arbitrary: similarArbitrary, weight: 2 }, anyValueArbitrary)
        .chain((newValue) => mutateRequest(replaceField(request, path, newValue), mutationCount - 1));
    });
  }

  const validRequest = REQUEST_BUILDERS[requestName](fixture.company);
  return fc.noBias(
    fc
      .integer({ min: 1, max: MAX_MUTATION_COUNT })
      .chain((mutationCount) => mutateRequest(validRequest, mutationCount)),
  );
}

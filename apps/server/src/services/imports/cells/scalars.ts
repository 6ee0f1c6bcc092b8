import { ApiError, emailSchema, nameSchema } from "@ottempera/domain";
import { z } from "zod";

const DECIMAL_PATTERN = /^[+-]?\d+(\.\d+)?(e[+-]\d+)?$/i;
/** What a spreadsheet makes of a long number, such as `8,00123E+12`. */
const ROUNDED_NUMBER_PATTERN = /^\d([.,]\d+)?E\+\d+$/;

export function createTextParser(schema: z.ZodString): (text: string) => string {
  const details = { minLength: schema.minLength ?? 1, maxLength: schema.maxLength ?? Infinity };
  return (text) => {
    if (!schema.safeParse(text).success) {
      const message = `length=${text.length} is outside ${details.minLength} to ${details.maxLength}`;
      throw new ApiError("import_text_length_invalid", message, details);
    }
    return text;
  };
}

export const parseName = createTextParser(nameSchema);

export function parseCode(text: string): string {
  if (ROUNDED_NUMBER_PATTERN.test(text)) {
    throw new ApiError("import_code_rounded", "value is a number that a spreadsheet rounded to scientific notation");
  }
  return parseName(text);
}

export function parseEmail(text: string): string {
  const result = emailSchema.safeParse(text);
  if (!result.success) {
    throw new ApiError("import_email_invalid", "value is not an e-mail address");
  }
  return result.data;
}

/** The parser reads decimal degrees with a point or a comma. A coordinate is too small for a thousands separator. */
export function createCoordinateParser(schema: z.ZodNumber): (text: string) => number {
  const details = { min: schema.minValue ?? -Infinity, max: schema.maxValue ?? Infinity };
  return (text) => {
    const numberText = text.replace(",", ".").replace("−", "-").replace(/°$/, "");
    if (!DECIMAL_PATTERN.test(numberText)) {
      throw new ApiError("import_number_invalid", "value is not a decimal number");
    }
    const result = schema.safeParse(Number(numberText));
    if (!result.success) {
      throw new ApiError(
        "import_number_out_of_range",
        `value is outside the range ${details.min} to ${details.max}`,
        details,
      );
    }
    return result.data;
  };
}

/** The app sends the id of a record that the user picks as a fixed or replacement value. */
export function isRecordId(text: string): boolean {
  return z.regexes.guid.test(text);
}

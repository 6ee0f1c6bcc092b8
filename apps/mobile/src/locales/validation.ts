import type { ParseKeys, TFunction } from "i18next";
import type { z } from "zod";

/** Options for a form schema's `refine`, which name the message that the user sees. */
export function withMessage(messageKey: ParseKeys, fieldName?: string): z.core.$ZodCustomParams {
  return { params: { messageKey }, path: fieldName === undefined ? [] : [fieldName] };
}

/** Returns the user's message for a zod issue, so forms can use the schemas that the server uses. */
export function translateIssue(t: TFunction, issue: z.core.$ZodRawIssue): string {
  if (issue.code === "custom" && issue.params?.messageKey) {
    return t(issue.params.messageKey as ParseKeys);
  }
  if (issue.input === undefined || issue.input === null || issue.input === "") {
    return t("common.validation.required");
  }
  if (issue.code === "too_small") {
    const keyByOrigin: Record<string, ParseKeys> = {
      string: "common.validation.minLength",
      array: "common.validation.required",
    };
    return t(keyByOrigin[issue.origin] ?? "common.validation.minValue", { count: Number(issue.minimum) });
  }
  if (issue.code === "too_big") {
    const keyByOrigin: Record<string, ParseKeys> = {
      string: "common.validation.maxLength",
      array: "common.validation.maxItems",
    };
    return t(keyByOrigin[issue.origin] ?? "common.validation.maxValue", { count: Number(issue.maximum) });
  }
  return t(
    issue.code === "invalid_format" && issue.format === "email"
      ? "common.validation.email"
      : "common.validation.invalid",
  );
}

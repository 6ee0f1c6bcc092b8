import type { SystemAdapter } from "../../adapters/system";

/** Returns one spelling for each server, because the address identifies the outbox. The scheme defaults to HTTPS. */
export function normalizeServerUrl(text: string): string {
  const url = text.trim().replace(/\/+$/, "");
  return (url.includes("://") ? url : `https://${url}`).replace(/^[^/]*\/\/[^/]*/, (origin) => origin.toLowerCase());
}

export function isValidServerUrl(
  url: string,
  { allowsCleartextHttp }: Pick<SystemAdapter, "allowsCleartextHttp">,
): boolean {
  return /^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/.test(url) && (allowsCleartextHttp || url.startsWith("https:"));
}

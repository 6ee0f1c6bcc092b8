const LABEL_PREFIX = "ottempera:asset:";

/** Returns `code` in the form that uniqueness and scanning compare. Leading zeros stay. */
export function normalizeAssetCode(code: string): string {
  return code.trim().normalize("NFC").toLowerCase();
}

/** Returns the text of an asset's QR label. It holds the id, so the label outlives a change of code or site. */
export function buildAssetLabelPayload(assetId: string): string {
  return `${LABEL_PREFIX}${assetId}`;
}

/** Returns the asset id in `text`, or null when `text` is not the payload of a QR label. */
export function parseAssetLabelPayload(text: string): string | null {
  return text.startsWith(LABEL_PREFIX) ? text.slice(LABEL_PREFIX.length) : null;
}

/** Returns both readings of a retail barcode: UPC-A is EAN-13 with a leading zero, which some scanners omit. */
export function listRetailCodeVariants(code: string): string[] {
  if (/^\d{12}$/.test(code)) {
    return [code, `0${code}`];
  }
  return /^0\d{12}$/.test(code) ? [code, code.slice(1)] : [code];
}

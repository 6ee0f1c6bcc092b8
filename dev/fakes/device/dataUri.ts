export function decodeBase64(base64: string): Uint8Array {
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

/** The MIME type is generic, because a browser detects an image's format from its content. */
export function encodeDataUri(bytes: Uint8Array): string {
  const binaryText = Array.from(bytes, (byte) => String.fromCharCode(byte)).join("");
  return `data:application/octet-stream;base64,${btoa(binaryText)}`;
}

// Streams an A4 PDF while it is drawn, so that neither memory nor the event loop is held for a whole document.
import { Readable } from "node:stream";
import { setImmediate } from "node:timers/promises";

import type { Language } from "@ottempera/domain";
import { create as createFont, type Font } from "fontkit";
import PDFDocument from "pdfkit";
import fontFiles from "pdfmake/build/vfs_fonts.js";

export const PDF_CONTENT_TYPE = "application/pdf";
export const PAGE_MARGIN = 40;
// The font layout cache keeps every distinct word until the document ends, at about 7 kB each.
export const MAX_CACHED_WORD_COUNT = 3000;

export interface PdfOptions {
  title: string;
  language: Language;
  /** With true, the caller must keep the distinct words that it caches near `MAX_CACHED_WORD_COUNT`. */
  hasLayoutCache?: boolean;
  isLandscape?: boolean;
}

// Roboto covers the Latin, Greek and Cyrillic scripts. The standard PDF fonts cover Windows-1252 only.
const regularFontFile = Buffer.from(String(fontFiles["Roboto-Regular.ttf"]), "base64");
const boldFontFile = Buffer.from(String(fontFiles["Roboto-Medium.ttf"]), "base64");
const regularFont = createFont(regularFontFile) as Font;

/** Returns `text` with each character that the font lacks written as its code point, such as `[U+4E2D]`. */
export function escapeMissingGlyphs(text: string): string {
  return text
    .normalize()
    .replace(/[^\S\n]/g, " ")
    .replace(/[^\n -~]/gu, (character) => {
      const codePoint = character.codePointAt(0) ?? 0;
      const hexadecimalCode = codePoint.toString(16).toUpperCase().padStart(4, "0");
      return regularFont.hasGlyphForCodePoint(codePoint) ? character : `[U+${hexadecimalCode}]`;
    });
}

/** `drawPages` adds the pages, with the fonts `regular` and `bold`, and yields wherever other requests can run. */
export function createPdfStream(
  { title, language, hasLayoutCache = false, isLandscape }: PdfOptions,
  drawPages: (pdf: PDFKit.PDFDocument) => AsyncIterator<void>,
): Readable {
  async function* generateChunks(): AsyncGenerator<Buffer | string> {
    const pdf = new PDFDocument({
      size: "A4",
      layout: isLandscape ? "landscape" : "portrait",
      margin: PAGE_MARGIN,
      autoFirstPage: false,
      lang: language,
      fontLayoutCache: hasLayoutCache,
      info: { Title: title, Creator: "Ottempera" },
    });
    pdf.registerFont("regular", regularFontFile).registerFont("bold", boldFontFile);
    const drawingSteps = drawPages(pdf);
    while (!(await drawingSteps.next()).done) {
      const chunk = pdf.read();
      if (chunk) {
        yield chunk;
      }
      await setImmediate();
    }
    pdf.end();
    yield* pdf;
  }
  return Readable.from(generateChunks(), { objectMode: false });
}

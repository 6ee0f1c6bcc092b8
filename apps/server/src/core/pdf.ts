// Lays out a report of headings, paragraphs and tables.
import type { Readable } from "node:stream";

import { createPdfStream, escapeMissingGlyphs, MAX_CACHED_WORD_COUNT, PAGE_MARGIN, type PdfOptions } from "./pdfStream";

interface PdfTable {
  type: "table";
  /** A column's width is proportional to its `weight`. */
  columns: { header: string; weight: number }[];
  rows: Iterable<string[]> | AsyncIterable<string[]>;
  /** Replaces a table that has no rows. */
  emptyText: string;
}

export type PdfBlock = { type: "heading" | "paragraph"; text: string } | PdfTable;

export interface PdfReport extends PdfOptions {
  /** Printed on every page, beside the page number. */
  footerText: string;
  blocks: PdfBlock[];
}

const TEXT_STYLES = {
  title: { font: "bold", size: 18, color: "#1e3a5f", spaceBefore: 0 },
  heading: { font: "bold", size: 12, color: "#1e3a5f", spaceBefore: 12 },
  paragraph: { font: "regular", size: 10, color: "#1e293b", spaceBefore: 0 },
  headerCell: { font: "bold", size: 8.5, color: "#1e3a5f", spaceBefore: 0 },
  cell: { font: "regular", size: 8.5, color: "#1e293b", spaceBefore: 0 },
  footer: { font: "regular", size: 8, color: "#475569", spaceBefore: 0 },
};
type StyleName = keyof typeof TEXT_STYLES;
type LayoutOptions = Pick<PDFKit.Mixins.TextOptions, "features">;

const PADDING = 4;
/** Text starts a new page when less than this remains, so that a heading stays with its content. */
const MIN_BLOCK_HEIGHT = 70;
/** A taller cell ends with an ellipsis. A row of this height fits a landscape page below its table's header. */
const MAX_CELL_HEIGHT = 460;
const PAGE_NUMBER_WIDTH = 40;

function applyStyle(pdf: PDFKit.PDFDocument, styleName: StyleName): PDFKit.PDFDocument {
  const { font, size, color } = TEXT_STYLES[styleName];
  return pdf.font(font).fontSize(size).fillColor(color);
}

function getContentWidth(pdf: PDFKit.PDFDocument): number {
  return pdf.page.width - 2 * PAGE_MARGIN;
}

function drawFooter(pdf: PDFKit.PDFDocument, text: string, pageNumber: number): void {
  const top = pdf.page.maxY() + 3 * PADDING;
  const options = { width: getContentWidth(pdf), height: 3 * PADDING, ellipsis: true };
  applyStyle(pdf, "footer")
    .text(escapeMissingGlyphs(text), PAGE_MARGIN, top, { ...options, width: options.width - PAGE_NUMBER_WIDTH })
    .text(String(pageNumber), PAGE_MARGIN, top, { ...options, align: "right" });
  // A paragraph that overflowed the previous page continues from here.
  applyStyle(pdf, "paragraph").y = PAGE_MARGIN;
}

function drawText(pdf: PDFKit.PDFDocument, styleName: StyleName, text: string): void {
  if (pdf.y + MIN_BLOCK_HEIGHT > pdf.page.maxY()) {
    pdf.addPage();
  }
  applyStyle(pdf, styleName).text(escapeMissingGlyphs(text), PAGE_MARGIN, pdf.y + TEXT_STYLES[styleName].spaceBefore);
  pdf.y += PADDING;
}

/** Adds the words of `cells` to `cachedWords` until it is full. PDFKit does not cache a text that has `features`. */
export function selectLayoutOptions(cachedWords: Set<string>, cells: string[]): LayoutOptions {
  if (cachedWords.size >= MAX_CACHED_WORD_COUNT) {
    return { features: [] };
  }
  cells.flatMap((cell) => cell.split(/\s/)).forEach((word) => cachedWords.add(word));
  return {};
}

function measureRow(
  pdf: PDFKit.PDFDocument,
  styleName: StyleName,
  cells: string[],
  widths: number[],
  layoutOptions: LayoutOptions = {},
): number {
  applyStyle(pdf, styleName);
  const heights = widths.map((width, index) =>
    pdf.heightOfString(cells[index] ?? "", { ...layoutOptions, width: width - 2 * PADDING }),
  );
  return Math.min(Math.max(...heights), MAX_CELL_HEIGHT) + 2 * PADDING;
}

function drawRow(
  pdf: PDFKit.PDFDocument,
  styleName: StyleName,
  cells: string[],
  widths: number[],
  height: number,
  layoutOptions: LayoutOptions = {},
): void {
  const top = pdf.y;
  let left = PAGE_MARGIN;
  applyStyle(pdf, styleName);
  for (const [index, width] of widths.entries()) {
    const options = { ...layoutOptions, width: width - 2 * PADDING, height: MAX_CELL_HEIGHT, ellipsis: true };
    pdf.text(cells[index] ?? "", left + PADDING, top + PADDING, options);
    left += width;
  }
  pdf.y = top + height;
  pdf.moveTo(PAGE_MARGIN, pdf.y).lineTo(left, pdf.y).lineWidth(0.5).stroke("#cbd5e1");
}

async function* drawTable(pdf: PDFKit.PDFDocument, { columns, rows, emptyText }: PdfTable): AsyncGenerator<void> {
  const totalWeight = columns.reduce((sum, column) => sum + column.weight, 0);
  const widths = columns.map((column) => (getContentWidth(pdf) * column.weight) / totalWeight);
  const headers = columns.map((column) => escapeMissingGlyphs(column.header));
  const headerHeight = measureRow(pdf, "headerCell", headers, widths);
  const cachedWords = new Set<string>();
  let isFirstRow = true;
  for await (const row of rows) {
    const cells = row.map(escapeMissingGlyphs);
    const layoutOptions = selectLayoutOptions(cachedWords, cells);
    const height = measureRow(pdf, "cell", cells, widths, layoutOptions);
    const isPageFull = pdf.y + height + (isFirstRow ? headerHeight : 0) > pdf.page.maxY();
    if (isPageFull) {
      pdf.addPage();
    }
    if (isFirstRow || isPageFull) {
      pdf.rect(PAGE_MARGIN, pdf.y, getContentWidth(pdf), headerHeight).fill("#f1f5f9");
      drawRow(pdf, "headerCell", headers, widths, headerHeight);
    }
    drawRow(pdf, "cell", cells, widths, height, layoutOptions);
    isFirstRow = false;
    yield;
  }
  if (isFirstRow) {
    drawText(pdf, "paragraph", emptyText);
  }
  pdf.y += 2 * PADDING;
}

export function createReportStream(report: PdfReport): Readable {
  return createPdfStream({ ...report, hasLayoutCache: true }, async function* drawReport(pdf) {
    let pageCount = 0;
    pdf.on("pageAdded", () => drawFooter(pdf, report.footerText, ++pageCount));
    pdf.addPage();
    drawText(pdf, "title", report.title);
    for (const block of report.blocks) {
      if (block.type === "table") {
        yield* drawTable(pdf, block);
      } else {
        drawText(pdf, block.type, block.text);
        yield;
      }
    }
  });
}

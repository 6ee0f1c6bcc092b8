// Draws the common adhesive A4 sheet of 24 labels, each 70 × 37 mm, which has no margins or gaps.
import { toQR } from "toqr";

import { escapeMissingGlyphs } from "../../core/pdfStream";

const COLUMN_COUNT = 3;
const ROW_COUNT = 8;
/** In points. It keeps the outer labels within a printer's area, and is the QR code's quiet zone. */
const LABEL_PADDING = 15;
const QR_CODE_SIZE = 70;
const QR_CODE_GAP = 9;
const CODE_FONT_SIZES = [14, 12, 10];
const SMALL_FONT_SIZE = 7.5;

export interface Label {
  payload: string;
  code: string;
  /** Each takes one line and ends with an ellipsis when it is longer. */
  details: string[];
}

function drawQrCode(pdf: PDFKit.PDFDocument, payload: string, left: number, top: number): void {
  const modules = toQR(payload);
  const sideLength = Math.sqrt(modules.length);
  pdf
    .save()
    .translate(left, top)
    .scale(QR_CODE_SIZE / sideLength);
  for (let row = 0; row < sideLength; row += 1) {
    const rowDigits = modules.subarray(row * sideLength, (row + 1) * sideLength).join("");
    for (const darkRun of rowDigits.matchAll(/1+/g)) {
      pdf.rect(darkRun.index, row, darkRun[0].length, 1);
    }
  }
  pdf.fill("black").restore();
}

function drawLabel(pdf: PDFKit.PDFDocument, label: Label, indexOnPage: number): void {
  const labelWidth = pdf.page.width / COLUMN_COUNT;
  const labelHeight = pdf.page.height / ROW_COUNT;
  const left = (indexOnPage % COLUMN_COUNT) * labelWidth + LABEL_PADDING;
  const top = Math.floor(indexOnPage / COLUMN_COUNT) * labelHeight + (labelHeight - QR_CODE_SIZE) / 2;
  drawQrCode(pdf, label.payload, left, top);

  const textLeft = left + QR_CODE_SIZE + QR_CODE_GAP;
  const width = labelWidth - 2 * LABEL_PADDING - QR_CODE_SIZE - QR_CODE_GAP;
  const code = escapeMissingGlyphs(label.code);
  const codeFontSize = CODE_FONT_SIZES.find((size) => pdf.font("bold").fontSize(size).widthOfString(code) <= width);
  pdf
    .fontSize(codeFontSize ?? SMALL_FONT_SIZE)
    .text(code, textLeft, top, { width, height: QR_CODE_SIZE / 2, ellipsis: true });
  pdf.font("regular").fontSize(SMALL_FONT_SIZE);
  for (const detail of label.details) {
    pdf.text(escapeMissingGlyphs(detail.replaceAll("\n", " ")), textLeft, pdf.y + 2, {
      width,
      height: 2 * SMALL_FONT_SIZE,
      ellipsis: true,
    });
  }
}

export async function* drawLabelSheets(pdf: PDFKit.PDFDocument, labels: AsyncIterable<Label>): AsyncGenerator<void> {
  let indexOnPage = 0;
  for await (const label of labels) {
    if (indexOnPage === 0) {
      pdf.addPage({ size: "A4", margin: 0 });
    }
    drawLabel(pdf, label, indexOnPage);
    indexOnPage = (indexOnPage + 1) % (COLUMN_COUNT * ROW_COUNT);
    yield;
  }
}

import { COLORS, MARGINS, TEXT_STYLES } from './pdfStyles.js';
import { convertToPrintableText } from './printableText.js';

const LINE_GAP = 2.5;

function applyTextStyle(pdf, style, color) {
  const { font, fontSize, color: defaultColor } = TEXT_STYLES[style];
  return pdf
    .font(font)
    .fontSize(fontSize)
    .fillColor(color ?? defaultColor);
}

export function getContentWidth(pdf) {
  return pdf.page.width - MARGINS.left - MARGINS.right;
}

export function measureTextHeight(pdf, text, { style, width = getContentWidth(pdf) }) {
  const options = { width, lineGap: LINE_GAP };
  return applyTextStyle(pdf, style).heightOfString(convertToPrintableText(text), options);
}

/** Draws wrapped text, at the cursor by default, and moves the cursor `pdf.y` below it. */
export function drawText(pdf, text, options) {
  const { style, color, align, link } = options;
  const { x = MARGINS.left, y = pdf.y, width = getContentWidth(pdf) } = options;
  // An unbounded `height` disables pdfkit's own page breaks, which would split a row.
  const textOptions = { width, height: Infinity, lineGap: LINE_GAP, align, link };
  applyTextStyle(pdf, style, color).text(convertToPrintableText(text), x, y, textOptions);
}

export function drawRule(pdf, y, { color = COLORS.border, thickness = 0.5 } = {}) {
  pdf.rect(MARGINS.left, y, getContentWidth(pdf), thickness).fill(color);
}

export function drawPanel(pdf, y, height) {
  pdf.roundedRect(MARGINS.left, y, getContentWidth(pdf), height, 8);
  pdf.lineWidth(0.5).fillAndStroke(COLORS.panel, COLORS.border);
}

export function fitsOnPage(pdf, height) {
  return pdf.y + height <= pdf.page.height - MARGINS.bottom;
}

import QRCode from 'qrcode';
import { drawPanel, drawText, getContentWidth, measureTextHeight } from './pdfPrimitives.js';
import { COLORS, MARGINS } from './pdfStyles.js';

const PANEL_GAP = 12;
const PANEL_PADDING = 12;
const LABEL_HEIGHT = 14;
const QR_CODE_SIZE = 78;

/** @param {{ label: string, value: string, variant?: keyof COLORS }[]} highlights */
export function drawHighlights(pdf, highlights) {
  const top = pdf.y + PANEL_GAP;
  const columnWidth = (getContentWidth(pdf) - PANEL_PADDING) / highlights.length;
  const width = columnWidth - PANEL_PADDING;
  const valueHeights = highlights.map(({ value }) =>
    measureTextHeight(pdf, value, { style: 'highlight', width }),
  );
  const height = LABEL_HEIGHT + Math.max(...valueHeights) + 2 * PANEL_PADDING;

  drawPanel(pdf, top, height);
  for (const [index, { label, value, variant = 'navy' }] of highlights.entries()) {
    const x = MARGINS.left + PANEL_PADDING + index * columnWidth;
    const y = top + PANEL_PADDING;
    const color = COLORS[variant];
    drawText(pdf, label, { style: 'label', x, y, width });
    drawText(pdf, value, { style: 'highlight', color, x, y: y + LABEL_HEIGHT, width });
  }
  pdf.y = top + height;
}

function drawQrCode(pdf, url, { x, y }) {
  const { modules } = QRCode.create(url);
  pdf.save().translate(x, y);
  pdf.scale(QR_CODE_SIZE / modules.size);
  for (let row = 0; row < modules.size; row += 1) {
    for (let column = 0; column < modules.size; column += 1) {
      if (modules.get(row, column)) pdf.rect(column, row, 1, 1);
    }
  }
  pdf.fill(COLORS.navy).restore();
}

/** Draws `url` as a QR code and as a link, with an explanation. */
export function drawLinkPanel(pdf, { title, text, url }) {
  const top = pdf.y + PANEL_GAP;
  const height = QR_CODE_SIZE + 2 * PANEL_PADDING;
  const x = MARGINS.left + QR_CODE_SIZE + 2 * PANEL_PADDING;
  const width = getContentWidth(pdf) - QR_CODE_SIZE - 3 * PANEL_PADDING;

  drawPanel(pdf, top, height);
  drawQrCode(pdf, url, { x: MARGINS.left + PANEL_PADDING, y: top + PANEL_PADDING });
  drawText(pdf, title, { style: 'strong', x, y: top + PANEL_PADDING, width });
  drawText(pdf, text, { style: 'paragraph', x, y: pdf.y + 3, width });
  drawText(pdf, url, { style: 'link', link: url, x, y: pdf.y + 6, width });
  pdf.y = top + height;
}

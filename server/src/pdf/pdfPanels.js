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

/** Draws `url` as a QR code and as a link, with an explanation. */
export async function drawLinkPanel(pdf, { title, text, url }) {
  const top = pdf.y + PANEL_GAP;
  const height = QR_CODE_SIZE + 2 * PANEL_PADDING;
  const x = MARGINS.left + QR_CODE_SIZE + 2 * PANEL_PADDING;
  const width = getContentWidth(pdf) - QR_CODE_SIZE - 3 * PANEL_PADDING;
  const qrCode = await QRCode.toBuffer(url, {
    margin: 0,
    scale: 8,
    color: { dark: COLORS.navy, light: COLORS.panel },
  });

  drawPanel(pdf, top, height);
  pdf.image(qrCode, MARGINS.left + PANEL_PADDING, top + PANEL_PADDING, { width: QR_CODE_SIZE });
  drawText(pdf, title, { style: 'strong', x, y: top + PANEL_PADDING, width });
  drawText(pdf, text, { style: 'paragraph', x, y: pdf.y + 3, width });
  drawText(pdf, url, { style: 'link', link: url, x, y: pdf.y + 6, width });
  pdf.y = top + height;
}

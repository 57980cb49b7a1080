import { formatPhoneNumber } from '../utils/phoneNumbers.js';
import { drawRule, drawText, getContentWidth } from './pdfPrimitives.js';
import { COLORS, MARGINS } from './pdfStyles.js';

const LETTERHEAD_TOP = 46;
const MARK_SIZE = 42;
const MARK_PADDING = 6;
const MARK_VIEW_BOX_SIZE = 100;
const REFERENCE_WIDTH = 130;
const PAGE_NUMBER_WIDTH = 70;

function drawBrandMark(pdf, x, y) {
  pdf.roundedRect(x, y, MARK_SIZE, MARK_SIZE, 10).fill(COLORS.navy);
  pdf.save().translate(x + MARK_PADDING, y + MARK_PADDING);
  pdf.scale((MARK_SIZE - 2 * MARK_PADDING) / MARK_VIEW_BOX_SIZE);
  pdf.lineWidth(9).lineCap('round').lineJoin('round');
  pdf.path('M21.7 80.3A40 40 0 1 1 78.3 80.3').stroke(COLORS.onDarkTrack);
  pdf.path('M21.7 80.3A40 40 0 0 1 78.3 23.7').stroke(COLORS.accent);
  pdf.path('M35 54L46 65L66 42').stroke(COLORS.onDark);
  pdf.restore();
}

export function drawLetterhead(pdf, settings, reference) {
  const y = LETTERHEAD_TOP;
  const x = MARGINS.left + MARK_SIZE + 12;
  const width = pdf.page.width - MARGINS.right - REFERENCE_WIDTH - x;
  const contactLine = `${formatPhoneNumber(settings.supportPhone)} · ${settings.supportEmail}`;

  drawBrandMark(pdf, MARGINS.left, y);
  drawText(pdf, reference.label, { style: 'label', y: y + 3, align: 'right' });
  drawText(pdf, reference.value, { style: 'strong', align: 'right' });
  drawText(pdf, settings.name, { style: 'highlight', x, y, width });
  drawText(pdf, `${settings.postalAddress}\n${contactLine}`, { style: 'caption', x, width });
  drawRule(pdf, pdf.y + 12, { color: COLORS.accent, thickness: 2 });
  pdf.y += 32;
}

/** Identifies every page, so that a missing or substituted sheet is evident. */
export function drawPageFooters(pdf, footerText) {
  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    pdf.switchToPage(pageIndex);
    const y = pdf.page.height - MARGINS.bottom + 24;
    const width = getContentWidth(pdf) - PAGE_NUMBER_WIDTH;
    drawText(pdf, footerText, { style: 'caption', y, width });
    drawText(pdf, `Page ${pageIndex + 1} of ${pageCount}`, { style: 'caption', y, align: 'right' });
  }
}

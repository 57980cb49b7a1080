import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { drawLetterhead, drawPageFooters } from './pdfLetterhead.js';
import { drawHighlights, drawLinkPanel } from './pdfPanels.js';
import { drawText } from './pdfPrimitives.js';
import { drawSection } from './pdfSection.js';
import { FONT_PATHS, MARGINS } from './pdfStyles.js';
import { hasMissingGlyphs } from './printableText.js';

/**
 * @typedef {object} PdfContent
 * @property {string} title
 * @property {{ label: string, value: string }} reference The document's number.
 * @property {string} clientName
 * @property {string} introduction
 * @property {{ label: string, value: string, variant?: string }[]} highlights
 * @property {{ title: string, text: string, url: string }} [linkPanel]
 * @property {import('./pdfSection.js').PdfSection[]} sections
 */

export const PDF_CONTENT_TYPE = 'application/pdf';

const LETTER_SIZE_COUNTRIES = ['US', 'CA', 'MX'];
const MISSING_GLYPH_NOTE =
  'A character that this document cannot print is given as its Unicode number, in square brackets.';

/**
 * Resolves to the bytes of a PDF on the program's letterhead.
 * @param {PdfContent} content
 */
export function renderPdf(settings, content) {
  const { title, reference, clientName } = content;
  const documentName = `${title} ${reference.value}`;
  const pdf = new PDFDocument({
    size: LETTER_SIZE_COUNTRIES.includes(settings.country) ? 'LETTER' : 'A4',
    margins: MARGINS,
    font: FONT_PATHS.regular,
    bufferPages: true,
    lang: 'en',
    displayTitle: true,
    info: { Title: documentName, Subject: clientName, Author: settings.name, Creator: 'Pacewell' },
  });

  drawLetterhead(pdf, settings, reference);
  drawText(pdf, title, { style: 'title' });
  drawText(pdf, content.introduction, { style: 'paragraph', y: pdf.y + 3 });
  if (hasMissingGlyphs(JSON.stringify([settings, content]))) {
    drawText(pdf, MISSING_GLYPH_NOTE, { style: 'caption', y: pdf.y + 3 });
  }
  drawHighlights(pdf, content.highlights);
  if (content.linkPanel) drawLinkPanel(pdf, content.linkPanel);
  for (const section of content.sections) drawSection(pdf, section);
  drawPageFooters(pdf, `${documentName} · ${clientName}`);

  pdf.end();
  return buffer(pdf);
}

import PDFDocument from 'pdfkit';
import { vi } from 'vitest';

/**
 * Resolves to the text that `renderFile` draws on each page, one line per string. A finished PDF
 * holds compressed glyph ids, so the text is read from the calls to pdfkit.
 */
export async function capturePdfPages(renderFile) {
  const linesByPage = new Map();
  const drawText = PDFDocument.prototype.text;
  const spy = vi.spyOn(PDFDocument.prototype, 'text').mockImplementation(function (...args) {
    linesByPage.set(this.page, [...(linesByPage.get(this.page) ?? []), args[0]]);
    return drawText.apply(this, args);
  });
  try {
    await renderFile();
  } finally {
    spy.mockRestore();
  }
  return [...linesByPage.values()].map((lines) => lines.join('\n'));
}

export async function capturePdfText(renderFile) {
  return (await capturePdfPages(renderFile)).join('\n');
}

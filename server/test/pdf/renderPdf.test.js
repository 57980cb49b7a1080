import { expect, it } from 'vitest';
import { PROGRAM_SETTINGS } from '../../dev/seed/programSettings.js';
import { convertToPrintableText } from '../../src/pdf/printableText.js';
import { renderPdf } from '../../src/pdf/renderPdf.js';
import { capturePdfPages } from '../support/pdfText.js';

function createSection(title, rowCount) {
  return {
    title,
    columns: [{ label: 'Description', weight: 1 }],
    rows: Array.from({ length: rowCount }, (_, index) => [`${title} row ${index}`]),
    totalRow: [`${title} total`],
  };
}

function renderPages(overrides) {
  return capturePdfPages(() =>
    renderPdf(PROGRAM_SETTINGS, {
      title: 'Statement',
      reference: { label: 'No.', value: 'S-1' },
      clientName: 'Dana Okafor',
      introduction: 'Introduction',
      highlights: [{ label: 'Status', value: 'Paid' }],
      sections: [],
      ...overrides,
    }),
  );
}

it.each(['Łukasz Nguyễn', 'Олена Шевченко', 'Νίκος Παππάς'])('prints %s unchanged', (name) => {
  expect(convertToPrintableText(name.normalize('NFD'))).toBe(name);
});

it('prints the code point of each character that the fonts lack', () => {
  expect(convertToPrintableText('Wei 王𠮷')).toBe('Wei [U+738B][U+20BB7]');
});

it('joins right-to-left words, so that they are shaped in reading order', () => {
  expect(convertToPrintableText('محمد علي')).toBe('محمد\u00A0علي');
});

it.each([
  ['王伟', true],
  ['Łukasz Nguyễn', false],
])('explains code points for clientName=%s: %s', async (clientName, expected) => {
  const [page] = await renderPages({ clientName });

  expect(page.includes('Unicode number')).toBe(expected);
});

it('prints each row of a long table once, in order', async () => {
  const section = createSection('Payments', 100);

  const pages = await renderPages({ sections: [section] });

  expect(pages.join('\n').match(/Payments row \d+/g)).toEqual(section.rows.flat());
});

it('repeats the heading and the column labels after a page break', async () => {
  const pages = await renderPages({ sections: [createSection('Payments', 40)] });

  expect(pages[1]).toMatch(/^Payments, continued\nDescription\nPayments row/);
});

it('numbers every page', async () => {
  const pages = await renderPages({ sections: [createSection('Payments', 40)] });

  expect(pages.map((page) => page.split('\n').at(-1))).toEqual(['Page 1 of 2', 'Page 2 of 2']);
});

// These row counts move the end of the first table across the first page break.
const BOUNDARY_ROW_COUNTS = [17, 18, 19, 20, 21, 22, 23];

it.each(BOUNDARY_ROW_COUNTS)('keeps the total with the last of %i rows', async (rowCount) => {
  const pages = await renderPages({ sections: [createSection('Payments', rowCount)] });

  expect(pages).toContainEqual(expect.stringContaining(`row ${rowCount - 1}\nPayments total`));
});

it.each(BOUNDARY_ROW_COUNTS)('keeps a heading with its rows after %i rows', async (rowCount) => {
  const sections = [createSection('Payments', rowCount), createSection('Visits', 5)];

  const pages = await renderPages({ sections });

  expect(pages).toContainEqual(expect.stringContaining('Visits\nDescription\nVisits row 0'));
});

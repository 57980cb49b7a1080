import {
  drawRule,
  drawText,
  fitsOnPage,
  getContentWidth,
  measureTextHeight,
} from './pdfPrimitives.js';
import { COLORS, MARGINS } from './pdfStyles.js';

/**
 * A titled table.
 *
 * @typedef {object} PdfSection
 * @property {string} title
 * @property {{ label?: string, weight: number, align?: 'right', style?: string }[]} columns
 *   Widths are proportional to `weight`. Columns without labels have no header row.
 * @property {string[][]} rows
 * @property {string[]} [totalRow]
 * @property {string} [emptyText] Replaces the table when `rows` is empty.
 * @property {string} [note]
 */

const SECTION_GAP = 22;
const HEADING_HEIGHT = 20;
const COLUMN_GAP = 10;
const MIN_OPENING_ROW_COUNT = 4;
const CELL_PADDING = { top: 5.5, bottom: 3 };

/** A section of `{ label, value }` pairs. */
export function createDetailSection({ title, details, note }) {
  return {
    title,
    columns: [{ weight: 1, style: 'paragraph' }, { weight: 3 }],
    rows: details.map(({ label, value }) => [label, value]),
    note,
  };
}

function layOutRow(pdf, columns, texts, { style, hasRule = true } = {}) {
  const totalWeight = columns.reduce((sum, column) => sum + column.weight, 0);
  const availableWidth = getContentWidth(pdf) - COLUMN_GAP * (columns.length - 1);
  const cells = [];
  let x = MARGINS.left;
  for (const [index, { weight, align, style: columnStyle = 'body' }] of columns.entries()) {
    const width = (availableWidth * weight) / totalWeight;
    cells.push({ text: texts[index], x, width, align, style: style ?? columnStyle });
    x += width + COLUMN_GAP;
  }
  const textHeight = Math.max(...cells.map((cell) => measureTextHeight(pdf, cell.text, cell)));
  return { cells, hasRule, height: CELL_PADDING.top + textHeight + CELL_PADDING.bottom };
}

function layOutFullWidthRow(pdf, text, style) {
  return layOutRow(pdf, [{ weight: 1 }], [text], { style, hasRule: false });
}

/** Returns the rows that repeat on each page, and the groups of rows that a page never splits. */
function layOutSection(pdf, { columns, rows, totalRow, emptyText, note }) {
  if (rows.length === 0) {
    return { headerRows: [], rowGroups: [[layOutFullWidthRow(pdf, emptyText, 'paragraph')]] };
  }
  const labels = columns.map((column) => column.label);
  const headerRows = labels[0] ? [layOutRow(pdf, columns, labels, { style: 'label' })] : [];
  const rowGroups = rows.map((texts) => [layOutRow(pdf, columns, texts)]);
  const lastGroup = rowGroups.at(-1);
  if (totalRow) lastGroup.push(layOutRow(pdf, columns, totalRow, { style: 'strong' }));
  if (note) lastGroup.push(layOutFullWidthRow(pdf, note, 'caption'));
  return { headerRows, rowGroups };
}

function sumHeights(rows) {
  return rows.reduce((sum, row) => sum + row.height, 0);
}

function drawRows(pdf, rows) {
  for (const { cells, height, hasRule } of rows) {
    const top = pdf.y;
    for (const cell of cells) drawText(pdf, cell.text, { ...cell, y: top + CELL_PADDING.top });
    pdf.y = top + height;
    if (hasRule) drawRule(pdf, pdf.y);
  }
}

function drawHeading(pdf, title, headerRows) {
  const top = pdf.y;
  drawText(pdf, title, { style: 'heading' });
  pdf.y = top + HEADING_HEIGHT;
  drawRule(pdf, pdf.y, { color: COLORS.navy, thickness: 0.75 });
  drawRows(pdf, headerRows);
}

/** @param {PdfSection} section */
export function drawSection(pdf, section) {
  const { headerRows, rowGroups } = layOutSection(pdf, section);
  const openingRows = [...headerRows, ...rowGroups.slice(0, MIN_OPENING_ROW_COUNT).flat()];
  pdf.y += SECTION_GAP;
  if (!fitsOnPage(pdf, HEADING_HEIGHT + sumHeights(openingRows))) pdf.addPage();
  drawHeading(pdf, section.title, headerRows);

  for (const rows of rowGroups) {
    if (!fitsOnPage(pdf, sumHeights(rows))) {
      pdf.addPage();
      drawHeading(pdf, `${section.title}, continued`, headerRows);
    }
    drawRows(pdf, rows);
  }
}

import { readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import PDFDocument from 'pdfkit';
import { UnprocessableError } from '../../http/errors.js';

// The height of US Letter.
const LONG_EDGE_POINTS = 792;
// EXIF orientations 5 to 8 exchange the width and the height.
const FIRST_TRANSPOSED_ORIENTATION = 5;
const START_OF_SCAN_MARKER = Buffer.from([0xff, 0xda]);
const END_OF_IMAGE_MARKER = Buffer.from([0xff, 0xd9]);

let previousJoin = Promise.resolve();

function hasCompleteScan(jpegBytes) {
  const scanOffset = jpegBytes.indexOf(START_OF_SCAN_MARKER);
  return scanOffset !== -1 && jpegBytes.includes(END_OF_IMAGE_MARKER, scanOffset);
}

/** Returns null for a JPEG that is truncated or has no valid frame header. */
function openJpeg(pdf, jpegBytes) {
  if (!hasCompleteScan(jpegBytes)) return null;
  try {
    const image = pdf.openImage(jpegBytes);
    return image.width > 0 && image.height > 0 ? image : null;
  } catch {
    return null;
  }
}

function getUprightPageSize({ width, height, orientation }) {
  const scale = LONG_EDGE_POINTS / Math.max(width, height);
  const edges = orientation >= FIRST_TRANSPOSED_ORIENTATION ? [height, width] : [width, height];
  return edges.map((edge) => edge * scale);
}

async function writePdf(pageFiles) {
  const pdf = new PDFDocument({ autoFirstPage: false });
  for (const [index, pageFile] of pageFiles.entries()) {
    const image = openJpeg(pdf, await readFile(pageFile.path));
    if (!image) {
      const pageNumber = index + 1;
      const detail = `pageNumber=${pageNumber} is not a valid JPEG`;
      throw new UnprocessableError('PAGE_CORRUPT', detail, { pageNumber });
    }
    const size = getUprightPageSize(image);
    pdf.addPage({ size, margin: 0 }).image(image, 0, 0, { fit: size });
  }
  pdf.end();

  const outputPath = path.join(pageFiles[0].destination, 'pages.pdf');
  await writeFile(outputPath, pdf);
  return { path: outputPath, size: (await stat(outputPath)).size };
}

/**
 * Writes uploaded JPEG files as one PDF in their temporary directory, and resolves to its
 * `{ path, size }`. pdfkit buffers the images, so a process runs one join at a time.
 */
export function joinPages(pageFiles) {
  const join = previousJoin.then(() => writePdf(pageFiles));
  previousJoin = Promise.allSettled([join]);
  return join;
}

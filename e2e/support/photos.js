import { addExifRotation } from '../../server/test/factories/documents.js';

/** Runs in the page. Draws a printed page sideways, as a camera held upright stores it. */
function drawSensorImage() {
  const canvas = Object.assign(document.createElement('canvas'), { width: 4032, height: 3024 });
  const context = canvas.getContext('2d');
  context.translate(0, canvas.height);
  context.rotate(-Math.PI / 2);
  context.fillStyle = 'saddlebrown';
  context.fillRect(0, 0, 3024, 4032);
  context.fillStyle = 'gainsboro';
  context.fillRect(150, 250, 2720, 3520);
  context.fillStyle = 'black';
  // At this scale, 40 pixels are 9 points on US Letter.
  context.font = '40px serif';
  const sentence = 'Policy BH-541207 covers VIN 2HGFC2F59MH541207 from 01/07/2027 to 01/07/2028.';
  for (let lineIndex = 0; lineIndex < 52; lineIndex += 1) {
    context.fillText(
      `${lineIndex + 1}. ${sentence} Keep this card in the vehicle.`,
      300,
      450 + lineIndex * 60,
    );
  }

  // Without sensor noise, the image would compress far better than a real photo.
  const pixels = context.getImageData(0, 0, canvas.width, canvas.height);
  const { data: channelValues } = pixels;
  for (let index = 0; index < channelValues.length; index += 1) {
    const isAlpha = index % 4 === 3;
    if (!isAlpha) channelValues[index] += (Math.random() - 0.5) * 30;
  }
  context.putImageData(pixels, 0, 0);
  return canvas.toDataURL('image/jpeg', 0.95).split(',')[1];
}

/** Resolves to a 12-megapixel JPEG with EXIF orientation 6. */
export async function createCameraPhoto(page) {
  return addExifRotation(Buffer.from(await page.evaluate(drawSensorImage), 'base64'));
}

/** The size of a baseline JPEG's pixels, whatever its EXIF orientation. */
export function readJpegSize(jpegBytes) {
  const frameOffset = jpegBytes.indexOf(Buffer.from([0xff, 0xc0]));
  return {
    width: jpegBytes.readUInt16BE(frameOffset + 7),
    height: jpegBytes.readUInt16BE(frameOffset + 5),
  };
}

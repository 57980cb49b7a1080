// Regenerates the MP4 files in this directory from videoSlides.js. It needs ffmpeg, Chromium and
// the app's packages: node server/dev/seed/training/renderVideos.js
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import escapeHtml from 'escape-html';
import { findChromium } from '../../../../e2e/support/chromium.js';
import { SLIDE_DURATION_SEC, TRAINING_VIDEOS } from './videoSlides.js';

const FRAME_SIZE = { width: 1280, height: 720 };
const FRAME_RATE = 5;

const requireFromApp = createRequire(new URL('../../../../package.json', import.meta.url));
const { chromium } = requireFromApp('@playwright/test');
const ICON_DIRECTORY = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const FONT_DIRECTORY = '@expo-google-fonts/plus-jakarta-sans';
const iconCodePoints = requireFromApp(`${ICON_DIRECTORY}/glyphmaps/Ionicons.json`);

function createFontFace(family, modulePath) {
  const data = readFileSync(requireFromApp.resolve(modulePath), 'base64');
  return `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${data}); }`;
}

const styleSheet = [
  createFontFace('Icons', `${ICON_DIRECTORY}/Fonts/Ionicons.ttf`),
  createFontFace('Body', `${FONT_DIRECTORY}/500Medium/PlusJakartaSans_500Medium.ttf`),
  createFontFace('Heading', `${FONT_DIRECTORY}/800ExtraBold/PlusJakartaSans_800ExtraBold.ttf`),
  readFileSync(path.join(import.meta.dirname, 'slide.css'), 'utf8'),
].join('\n');

function renderSlideHtml(slides, index) {
  const [iconName, heading, text] = slides[index];
  return `<!doctype html><style>${styleSheet}</style>
    <main>
      <small>${index + 1} of ${slides.length}</small>
      <h1>${escapeHtml(heading)}</h1>
      <p>${escapeHtml(text)}</p>
    </main>
    <figure>&#${iconCodePoints[iconName]};</figure>`;
}

async function captureSlides(page, slides) {
  const images = [];
  for (const index of slides.keys()) {
    await page.setContent(renderSlideHtml(slides, index));
    images.push(await page.screenshot());
  }
  return images;
}

function encodeVideo(images, { fileName, durationSec }) {
  const options = [
    ['-y', '-loglevel', 'error'],
    ['-f', 'image2pipe', '-framerate', `1/${SLIDE_DURATION_SEC}`, '-i', '-'],
    ['-vf', `fps=${FRAME_RATE},scale=out_color_matrix=bt709,format=yuv420p`, '-t', durationSec],
    ['-c:v', 'libx264', '-profile:v', 'main', '-crf', 30, '-colorspace', 'bt709'],
    ['-g', FRAME_RATE * SLIDE_DURATION_SEC, '-movflags', '+faststart'],
    path.join(import.meta.dirname, fileName),
  ];
  execFileSync('ffmpeg', options.flat().map(String), { input: Buffer.concat(images) });
}

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: FRAME_SIZE });
for (const video of TRAINING_VIDEOS) encodeVideo(await captureSlides(page, video.slides), video);
await browser.close();

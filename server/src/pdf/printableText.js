import { openSync } from 'fontkit';
import { FONT_PATHS } from './pdfStyles.js';

const TEXT_FONTS = [FONT_PATHS.regular, FONT_PATHS.bold].map((path) => openSync(path));
const RIGHT_TO_LEFT_RUN =
  /([\p{scx=Arabic}\p{scx=Hebrew}]+(?: [\p{scx=Arabic}\p{scx=Hebrew}]+)*)( ?)/gu;
const NO_BREAK_SPACE = '\u00A0';

function isPrintable(character) {
  return (
    character === '\n' ||
    TEXT_FONTS.every((font) => font.hasGlyphForCodePoint(character.codePointAt(0)))
  );
}

function formatCodePoint(character) {
  return `[U+${character.codePointAt(0).toString(16).toUpperCase().padStart(4, '0')}]`;
}

function listCharacters(text) {
  return [...text.normalize('NFC').replace(/[^\S\n]+/g, ' ')];
}

// pdfkit shapes each word together with its trailing space, and places words from left to right.
// No-break spaces make a right-to-left run one word. Its trailing space is rendered on its left,
// so a second space separates it from the next word.
function joinRightToLeftRuns(text) {
  return text.replace(
    RIGHT_TO_LEFT_RUN,
    (match, run, trailingSpace) => run.replaceAll(' ', NO_BREAK_SPACE) + trailingSpace.repeat(2),
  );
}

export function hasMissingGlyphs(text) {
  return !listCharacters(text).every(isPrintable);
}

/** Replaces each character that the fonts lack with its code point, such as `[U+738B]`. */
export function convertToPrintableText(text) {
  const characters = listCharacters(text).map((character) =>
    isPrintable(character) ? character : formatCodePoint(character),
  );
  return joinRightToLeftRuns(characters.join(''));
}

import { describe, expect, it } from 'vitest';
import { PROGRAM_SETTINGS } from '../../dev/seed/programSettings.js';
import { renderEmail } from '../../src/features/emails/emails.layout.js';
import { renderHtmlPage } from '../../src/http/htmlPage.js';
import { ESCAPED_MARKUP_TEXT, MARKUP_TEXT } from '../factories/messages.js';

const SHARED_FIELDS = [
  ['paragraphs', [MARKUP_TEXT]],
  ['details', [{ label: MARKUP_TEXT, value: MARKUP_TEXT }]],
  ['footnote', MARKUP_TEXT],
];

function expectEscapedMarkup(html) {
  expect(html).toContain(ESCAPED_MARKUP_TEXT);
  expect(html).not.toContain('<script>');
}

describe('email', () => {
  const CONTENT = { subject: 'Payment received', paragraphs: ['Thank you.'] };
  const unsubscribeUrl = 'https://api.example.org/unsubscribe/token';

  it.each([['subject', MARKUP_TEXT], ...SHARED_FIELDS])('escapes %s', (fieldName, value) => {
    expectEscapedMarkup(renderEmail(PROGRAM_SETTINGS, { ...CONTENT, [fieldName]: value }).html);
  });

  it('escapes the program name', () => {
    expectEscapedMarkup(renderEmail({ ...PROGRAM_SETTINGS, name: MARKUP_TEXT }, CONTENT).html);
  });

  it('leaves the plain-text part unescaped', () => {
    const { text } = renderEmail(PROGRAM_SETTINGS, { ...CONTENT, paragraphs: [MARKUP_TEXT] });

    expect(text).toContain(MARKUP_TEXT);
  });

  it.each(['html', 'text'])('has the unsubscribe link in the %s part', (partName) => {
    const email = renderEmail(PROGRAM_SETTINGS, { ...CONTENT, unsubscribeUrl });

    expect(email[partName]).toContain(unsubscribeUrl);
  });

  it('sets the RFC 8058 headers for an unsubscribeUrl', () => {
    expect(renderEmail(PROGRAM_SETTINGS, { ...CONTENT, unsubscribeUrl }).headers).toEqual({
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    });
  });
});

describe('public page', () => {
  it.each([
    ['title', MARKUP_TEXT],
    ['programName', MARKUP_TEXT],
    ['tag', { label: MARKUP_TEXT, variant: 'success' }],
    ['sections', [{ title: MARKUP_TEXT, steps: [MARKUP_TEXT] }]],
    ['submitLabel', MARKUP_TEXT],
    ...SHARED_FIELDS,
  ])('escapes %s', (fieldName, value) => {
    expectEscapedMarkup(renderHtmlPage({ title: 'Title', [fieldName]: value }));
  });
});

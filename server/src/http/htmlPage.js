import escapeHtml from 'escape-html';
import { convertTextToHtml } from '../utils/html.js';

/**
 * Every string is plain text, and is escaped.
 *
 * @typedef {object} PageSection
 * @property {string} title
 * @property {string[]} [paragraphs]
 * @property {string[]} [steps] A numbered list.
 * @property {{ label: string, value: string }[]} [details]
 */

// helmet's default policy allows inline styles, and no script, remote image or remote form target.
const STYLE_SHEET = `
* { box-sizing: border-box; }
body { margin: 0; background: #F5F7FF; color: #475569; overflow-wrap: anywhere;
  font: 500 16px/1.55 'Plus Jakarta Sans', -apple-system, 'Segoe UI', Roboto, Arial, sans-serif; }
header { padding: 32px 0 76px; background: linear-gradient(135deg, #0E1D3B, #1A3270); }
header > *, main, footer { width: min(560px, 100% - 32px); margin: 0 auto; }
.brand { color: #FFFFFF; font-size: 22px; font-weight: 800; }
.program { color: #E8B65A; font-size: 12px; font-weight: 700; letter-spacing: 1px;
  text-transform: uppercase; }
main { margin-top: -52px; padding: 24px; border: 1px solid #E1E6F3; border-radius: 18px;
  background: #FFFFFF; }
main > * { margin: 0 0 14px; }
main > :last-child { margin-bottom: 0; }
h1, h2 { color: #0E1D3B; font-size: 26px; font-weight: 800; line-height: 1.25; }
main > h2 { margin: 24px 0 8px; font-size: 18px; }
ol { padding-left: 22px; }
table { width: 100%; border-spacing: 0; }
th, td { padding: 11px 0; border-top: 1px solid #EEF1FA; vertical-align: top; }
th { padding-right: 16px; font-weight: 500; text-align: left; overflow-wrap: normal; }
td { color: #0E1D3B; font-weight: 700; text-align: right; }
button { width: 100%; min-height: 54px; border: 0; border-radius: 14px; background: #1A56DB;
  color: #FFFFFF; font: inherit; font-weight: 700; cursor: pointer; }
.tag { display: inline-block; padding: 4px 12px; border-radius: 99px; font-size: 13px;
  font-weight: 700; }
.success { background: #E3F8EE; color: #0B7350; }
.warning { background: #FCF3E1; color: #8A5A0B; }
.danger { background: #FEECEB; color: #B42318; }
footer { padding: 20px 0 32px; color: #616E85; font-size: 13px; text-align: center; }`;

function renderElement(tagName, text, className) {
  const attributes = className ? ` class="${escapeHtml(className)}"` : '';
  return text ? `<${tagName}${attributes}>${convertTextToHtml(text)}</${tagName}>` : '';
}

function renderContainer(tagName, children) {
  return children.length > 0 ? `<${tagName}>${children.join('')}</${tagName}>` : '';
}

function renderDetailRow({ label, value }) {
  return renderContainer('tr', [renderElement('th', label), renderElement('td', value)]);
}

function renderSection(headingTagName, { title, paragraphs = [], steps = [], details = [] }) {
  const listItems = steps.map((step) => renderElement('li', step));
  return [
    renderElement(headingTagName, title),
    ...paragraphs.map((paragraph) => renderElement('p', paragraph)),
    renderContainer('ol', listItems),
    renderContainer('table', details.map(renderDetailRow)),
  ].join('\n');
}

/**
 * Returns a public page, for `response.send`. `page` also has the properties of a PageSection.
 *
 * @param {object} page
 * @param {string} [page.programName]
 * @param {{ label: string, variant: 'success' | 'warning' | 'danger' }} [page.tag]
 * @param {PageSection[]} [page.sections]
 * @param {string} [page.submitLabel] Adds a button that posts to the page's own URL.
 * @param {string} [page.footnote]
 */
export function renderHtmlPage(page) {
  const { title, programName, tag, sections = [], submitLabel, footnote } = page;
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${escapeHtml(title)} | Pacewell</title>
<style>${STYLE_SHEET}</style>
</head>
<body>
<header><div class="brand">Pacewell</div>${renderElement('div', programName, 'program')}</header>
<main>
${tag ? renderElement('p', tag.label, `tag ${tag.variant}`) : ''}
${renderSection('h1', page)}
${sections.map((section) => renderSection('h2', section)).join('\n')}
${submitLabel ? `<form method="post">${renderElement('button', submitLabel)}</form>` : ''}
</main>
<footer>${convertTextToHtml(footnote ?? '')}</footer>
</body>
</html>`;
}

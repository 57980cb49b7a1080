import escapeHtml from 'escape-html';
import { convertTextToHtml } from '../../utils/html.js';
import { formatPhoneNumber } from '../../utils/phoneNumbers.js';

/**
 * Every string is plain text, and is escaped for the HTML part.
 *
 * @typedef {object} EmailContent
 * @property {string} subject Also the heading. It has no amount, code or mention of a court.
 * @property {string[]} paragraphs
 * @property {string} [code] A one-time code, set in large digits.
 * @property {{ label: string, value: string }[]} [details]
 * @property {string} [footnote]
 * @property {string} [unsubscribeUrl] Adds the link and the RFC 8058 headers.
 */

// Email clients ignore style sheets, so every style is inline.
const STYLES = {
  body: "margin:0;padding:24px 12px;background:#F5F7FF;font-family:'Plus Jakarta Sans',-apple-system,'Segoe UI',Roboto,Arial,sans-serif",
  frame:
    'width:100%;max-width:520px;margin:0 auto;border-spacing:0;table-layout:fixed;word-wrap:break-word',
  brand:
    'padding:22px 28px;border-radius:18px 18px 0 0;background:#0E1D3B;color:#FFFFFF;font-size:20px;font-weight:800',
  program:
    'margin-top:2px;color:#E8B65A;font-size:12px;font-weight:700;letter-spacing:1px;text-transform:uppercase',
  card: 'padding:28px;border-radius:0 0 18px 18px;background:#FFFFFF',
  heading: 'margin:0 0 12px;color:#0E1D3B;font-size:22px;font-weight:800',
  paragraph: 'margin:0 0 14px;color:#475569;font-size:15px;line-height:23px',
  code: 'margin:20px 0;padding:18px;border-radius:14px;background:#EBF2FF;color:#0E1D3B;font-size:34px;font-weight:800;letter-spacing:8px;text-align:center',
  details: 'width:100%;margin:0 0 14px;border-spacing:0;font-size:15px',
  label: 'padding:11px 12px 11px 0;border-top:1px solid #EEF1FA;color:#475569',
  value:
    'padding:11px 0;border-top:1px solid #EEF1FA;color:#0E1D3B;font-weight:700;text-align:right',
  footnote: 'margin:0;color:#616E85;font-size:13px;line-height:20px',
  footer: 'padding:20px 28px;color:#616E85;font-size:12px;line-height:19px;text-align:center',
};

function renderElement(tagName, styleName, text) {
  return text
    ? `<${tagName} style="${STYLES[styleName]}">${convertTextToHtml(text)}</${tagName}>`
    : '';
}

function renderDetails(details) {
  const rows = details.map(
    ({ label, value }) =>
      `<tr>${renderElement('td', 'label', label)}${renderElement('td', 'value', value)}</tr>`,
  );
  return rows.length > 0 ? `<table style="${STYLES.details}">${rows.join('')}</table>` : '';
}

function formatFooter(settings) {
  return [
    `Questions? Call ${formatPhoneNumber(settings.supportPhone)} or write to ${settings.supportEmail}.`,
    `${settings.name}, ${settings.postalAddress}`,
  ].join('\n');
}

function renderHtml(
  settings,
  { subject, paragraphs, code, details = [], footnote, unsubscribeUrl },
) {
  const unsubscribeLink = unsubscribeUrl
    ? `<br><a href="${escapeHtml(unsubscribeUrl)}" style="color:#1A56DB">Unsubscribe</a>`
    : '';
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escapeHtml(subject)}</title></head>
<body style="${STYLES.body}">
<table role="presentation" style="${STYLES.frame}">
<tr><td style="${STYLES.brand}">Pacewell${renderElement('div', 'program', settings.name)}</td></tr>
<tr><td style="${STYLES.card}">
${renderElement('h1', 'heading', subject)}
${paragraphs.map((paragraph) => renderElement('p', 'paragraph', paragraph)).join('\n')}
${renderElement('p', 'code', code)}${renderDetails(details)}${renderElement('p', 'footnote', footnote)}
</td></tr>
<tr><td style="${STYLES.footer}">${convertTextToHtml(formatFooter(settings))}${unsubscribeLink}</td></tr>
</table>
</body>
</html>`;
}

function renderText(
  settings,
  { subject, paragraphs, code, details = [], footnote, unsubscribeUrl },
) {
  return [
    subject,
    ...paragraphs,
    code,
    details.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    footnote,
    formatFooter(settings),
    unsubscribeUrl && `Unsubscribe: ${unsubscribeUrl}`,
  ]
    .filter(Boolean)
    .join('\n\n');
}

/**
 * Returns the arguments of `mailer.sendMail`, except `to` and `attachments`.
 * @param {EmailContent} content
 */
export function renderEmail(settings, content) {
  return {
    subject: content.subject,
    text: renderText(settings, content),
    html: renderHtml(settings, content),
    headers: content.unsubscribeUrl && {
      'List-Unsubscribe': `<${content.unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}

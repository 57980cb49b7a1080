import escapeHtml from 'escape-html';

/** Escapes plain text and preserves its line breaks. */
export function convertTextToHtml(text) {
  return escapeHtml(text).replace(/\r?\n/g, '<br>');
}

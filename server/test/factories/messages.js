import { createNotification } from '../../src/features/notifications/notifications.service.js';
import { createRow, getFactoryDependencies } from './factoryContext.js';

export const MARKUP_TEXT = `<b>Tom & "Jo's"</b>\n<script>alert(1)</script> 🚗`;
export const ESCAPED_MARKUP_TEXT =
  '&lt;b&gt;Tom &amp; &quot;Jo&#39;s&quot;&lt;/b&gt;<br>&lt;script&gt;alert(1)&lt;/script&gt; 🚗';

/** Creates a notification as a feature does, which enqueues its delivery. */
export function notifyClient(client, overrides = {}) {
  return createNotification(getFactoryDependencies().database, {
    clientId: client.id,
    kind: 'payment',
    title: 'Payment received',
    body: 'We received $89.00 from Visa 4242.',
    ...overrides,
  });
}

export function createNote(client, overrides = {}) {
  return createRow('notes', {
    clientId: client.id,
    authorRole: 'client',
    body: 'The car is at the garage on Monday.',
    createdAt: new Date(),
    ...overrides,
  });
}

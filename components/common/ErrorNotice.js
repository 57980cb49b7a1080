import { useEffect } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { playErrorHaptic } from '../../services/feedback';
import { getErrorMessage } from '../../utils/errors';
import Notice from './Notice';

/** Shows and announces a mutation's error. Renders nothing without one. */
export default function ErrorNotice({ error }) {
  const message = error && getErrorMessage(error);
  useAnnouncement(message);
  useEffect(() => {
    if (error) playErrorHaptic();
  }, [error]);

  return message ? <Notice variant="danger" message={message} /> : null;
}

import { useNow } from '../../hooks/useNow';
import { useProgramSettings } from '../../hooks/useProgramSettings';
import { openDialler } from '../../services/externalLinks';
import { formatShortDate } from '../../utils/dates';
import { formatPhoneNumber } from '../../utils/phoneNumbers';
import { findRecentExtension } from '../../utils/programTerm';
import Notice from '../common/Notice';

/** Renders nothing unless the term was recently extended. */
export default function ExtensionNotice({ term }) {
  const supportPhone = useProgramSettings().data?.supportPhone;
  const extension = findRecentExtension(term, useNow());
  if (!extension) return null;

  return (
    <Notice
      variant="warning"
      message={`${extension.summary} on ${formatShortDate(extension.createdAt)}. If this looks wrong, act now: the time to contest it can be short.`}
      actionLabel={supportPhone && `Call ${formatPhoneNumber(supportPhone)}`}
      onAction={() => openDialler(supportPhone)}
    />
  );
}

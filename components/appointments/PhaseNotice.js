import { openDialler } from '../../services/externalLinks';
import { formatPhoneNumber } from '../../utils/phoneNumbers';
import Notice from '../common/Notice';

const NOTICES = {
  locked: {
    variant: 'neutral',
    icon: 'lock-closed',
    message: "Changes close 24 hours before a visit. If you can't make it, tell the centre.",
  },
  check_in_open: { icon: 'time', message: "Running late, or can't make it? Tell the centre." },
  ended: {
    variant: 'warning',
    message:
      'This time has passed without a check-in. If you were there, the centre will update it. If not, book again.',
  },
  no_show: {
    variant: 'danger',
    message: "The centre recorded this visit as missed. If that isn't right, tell them.",
  },
};

/** What to do in a phase that needs the centre's help, with its phone number. */
export default function PhaseNotice({ phase, centre }) {
  if (!NOTICES[phase]) return null;

  return (
    <Notice
      {...NOTICES[phase]}
      actionLabel={`Call ${formatPhoneNumber(centre.phone)}`}
      onAction={() => openDialler(centre.phone)}
    />
  );
}

import { openDialler } from '../../services/externalLinks';
import { formatPhoneNumber } from '../../utils/phoneNumbers';
import Notice from '../common/Notice';

const NOTICES = {
  locked: {
    variant: 'neutral',
    icon: 'lock-closed',
    message: "Changes close 24 hours before a visit. If you can't make it, tell the centre.",
  },
  check_in_open: {
    icon: 'time',
    message: "This visit can't be changed in the app now. If you're running late, tell the centre.",
  },
  ended: {
    variant: 'warning',
    message:
      'This time has passed without a check-in. If you were there, the centre will update it. If not, book again.',
  },
  checked_in: {
    variant: 'success',
    message: "You're checked in. The centre marks the visit as completed when the work is done.",
  },
  completed: {
    variant: 'success',
    message: 'This visit is complete. The centre can answer any question about the work.',
  },
  cancelled: {
    variant: 'neutral',
    message: "This visit is cancelled. If you didn't expect that, ask the centre.",
  },
  no_show: {
    variant: 'danger',
    message: "The centre recorded this visit as missed. If that isn't right, tell them.",
  },
};

/** Explains a phase in which only the centre can change the visit, and gives its phone number. */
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

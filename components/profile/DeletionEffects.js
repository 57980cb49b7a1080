import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';

const PROSPECT_EFFECTS = [
  {
    icon: 'trash-outline',
    variant: 'danger',
    title: 'Everything is erased',
    subtitle: 'Your details, enrolment answers, ID photos, documents, notes and messages.',
  },
  {
    icon: 'calendar-outline',
    variant: 'warning',
    title: 'Any booking is cancelled',
    subtitle: 'Your installation time is released for someone else.',
  },
  {
    icon: 'refresh-outline',
    variant: 'info',
    title: 'You can start again',
    subtitle: 'Sign in at any time to begin a new enrolment.',
  },
];

const CLIENT_EFFECTS = [
  {
    icon: 'construct-outline',
    variant: 'warning',
    title: 'What comes first',
    subtitle:
      'Your device is removed and your balance is settled. Until then, your fees and visits continue as usual.',
  },
  {
    icon: 'trash-outline',
    variant: 'danger',
    title: 'What we erase',
    subtitle:
      'Your sign-in, contact details, saved cards, documents, notes, messages and preferences.',
  },
  {
    icon: 'archive-outline',
    variant: 'neutral',
    title: 'What the program must keep',
    subtitle:
      'Your name, date of birth and licence number, with your vehicle, device, visit, training and payment records.',
  },
];

export default function DeletionEffects({ isProspect }) {
  return (
    <RowGroup>
      {(isProspect ? PROSPECT_EFFECTS : CLIENT_EFFECTS).map((effect) => (
        <ListRow key={effect.title} accessible {...effect} />
      ))}
    </RowGroup>
  );
}

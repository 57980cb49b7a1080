import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';

const STORED_DATA = [
  {
    icon: 'person-outline',
    variant: 'info',
    title: 'Contact details',
    subtitle: 'Your name, email, phone number and address.',
  },
  {
    icon: 'id-card-outline',
    variant: 'info',
    title: 'Identifiers',
    subtitle:
      'Your date of birth, licence number, vehicle and device, and an ID for sending alerts to this phone.',
  },
  {
    icon: 'card-outline',
    variant: 'warning',
    title: 'Purchases and cards',
    subtitle:
      "Your payments and unlock codes, and each card's brand, last 4 digits and expiry. Never the full number.",
  },
  {
    icon: 'document-text-outline',
    variant: 'highlight',
    title: 'What you send us',
    subtitle: 'Your documents, notes and training progress.',
  },
  {
    icon: 'location-outline',
    variant: 'success',
    title: 'Location',
    subtitle:
      'The centres where you book and check in. This app uses your position to sort centres, and never sends it to us.',
  },
];

export default function StoredDataList() {
  return (
    <RowGroup>
      {STORED_DATA.map((row) => (
        <ListRow key={row.title} accessible {...row} />
      ))}
    </RowGroup>
  );
}

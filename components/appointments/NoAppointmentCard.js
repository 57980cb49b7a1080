import MessageCard from '../common/MessageCard';

const BEFORE_INSTALLATION =
  'Your program starts once the device is installed. Choose a centre and a time.';
const AFTER_INSTALLATION = 'Book one for a repair, a removal or a device in another vehicle.';

const MESSAGES = {
  prospect: BEFORE_INSTALLATION,
  enrolled_pending: BEFORE_INSTALLATION,
  installed: AFTER_INSTALLATION,
  suspended: AFTER_INSTALLATION,
  closed: "Your account is closed, so there's nothing to book.",
};

export default function NoAppointmentCard({ clientState }) {
  return (
    <MessageCard
      icon="calendar-outline"
      title="No upcoming visit"
      message={MESSAGES[clientState]}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import { useSlots } from '../../hooks/useCentres';
import { useHome } from '../../hooks/useHome';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getBookingOption } from '../../utils/centres';
import { DATE_FORMATS, formatCentreTime, hasPassed } from '../../utils/dates';
import Footnote from '../common/Footnote';
import Notice from '../common/Notice';
import SubmitButton from '../common/SubmitButton';

function NextAvailability({ centreId, now }) {
  const slots = useSlots(centreId).data;
  if (!slots) return null;

  const slot = slots.find(
    ({ startsAt, booked, capacity }) => booked < capacity && !hasPassed(startsAt, now),
  );
  if (!slot) return <Footnote text="No open times. Call the centre to ask." />;
  const startTime = formatCentreTime(slot.startsAt, DATE_FORMATS.weekdayTime);
  return <Footnote text={`Earliest: ${startTime} ${slot.timeZoneLabel}`} />;
}

/** The booking button, or the reason why this client cannot book at `centre`. */
export default function CentreBookingFooter({ centre, now }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const booking = getBookingOption(centre, useHome().data?.client.state);

  if (booking.refusal) return <Notice message={booking.refusal} />;
  return (
    <>
      {!isOffline && <NextAvailability centreId={centre.id} now={now} />}
      <SubmitButton
        label={booking.label}
        offlineReason="Reconnect to book."
        onPress={() => navigation.navigate(ROUTES.SLOT_PICKER, { centreId: centre.id })}
      />
    </>
  );
}

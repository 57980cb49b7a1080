import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import { useSlots } from '../../hooks/useCentres';
import { useHome } from '../../hooks/useHome';
import { useIsOffline } from '../../hooks/useIsOffline';
import { formatVisitTime } from '../../utils/appointments';
import { getBookingOption } from '../../utils/centres';
import { isBookable } from '../../utils/slots';
import Footnote from '../common/Footnote';
import Notice from '../common/Notice';
import SubmitButton from '../common/SubmitButton';

function NextAvailability({ centreId, now }) {
  const slots = useSlots(centreId).data;
  if (!slots) return null;

  const slot = slots.find((item) => isBookable(item, now));
  if (!slot) return <Footnote text="No open times. Call the centre to ask." />;
  return <Footnote text={`Earliest: ${formatVisitTime(slot)}`} />;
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

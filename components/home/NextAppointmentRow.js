import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import { formatCentreTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import DateTile from '../common/DateTile';
import ListRow from '../common/ListRow';

export default function NextAppointmentRow({ appointment }) {
  const navigation = useNavigation();
  const openAppointment = () => navigation.navigate(ROUTES.APPOINTMENT);

  if (!appointment) {
    return (
      <ListRow
        icon="calendar-outline"
        variant="success"
        title="Next appointment"
        subtitle="No visit booked"
        onPress={openAppointment}
      />
    );
  }

  const { startsAt, timeZoneLabel, centre } = appointment;
  return (
    <ListRow
      leading={<DateTile startsAt={startsAt} />}
      title="Next appointment"
      subtitle={joinDetails(
        `${formatCentreTime(startsAt, 'ddd h:mm A')} ${timeZoneLabel}`,
        centre.name,
      )}
      onPress={openAppointment}
    />
  );
}

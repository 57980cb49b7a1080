import { useNavigation } from '@react-navigation/native';
import { APPOINTMENT_PHASE_TAGS } from '../../constants/appointmentPhases';
import { ROUTES } from '../../constants/routes';
import { SERVICE_LABELS } from '../../constants/services';
import { getAppointmentPhase } from '../../utils/appointments';
import { formatCentreTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import DateTile from '../common/DateTile';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';
import TaggedRow from '../common/TaggedRow';

/** The centre's name, with the year if it is not the current one. */
function describeAppointment({ centre, startsAt }, now) {
  const year = formatCentreTime(startsAt, 'YYYY');
  return joinDetails(centre.name, Number(year) !== now.getFullYear() && year);
}

/** Rows that each open an appointment, under `title`. Renders nothing without appointments. */
export default function AppointmentList({ title, appointments, now }) {
  const navigation = useNavigation();
  if (appointments.length === 0) return null;

  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {appointments.map((appointment) => (
          <TaggedRow
            key={appointment.id}
            leading={<DateTile startsAt={appointment.startsAt} />}
            title={SERVICE_LABELS[appointment.service]}
            subtitle={describeAppointment(appointment, now)}
            tag={APPOINTMENT_PHASE_TAGS[getAppointmentPhase(appointment, now)]}
            onPress={() => navigation.push(ROUTES.APPOINTMENT, { appointmentId: appointment.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}

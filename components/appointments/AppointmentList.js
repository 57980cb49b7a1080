import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { APPOINTMENT_PHASE_TAGS } from '../../constants/appointmentPhases';
import { ROUTES } from '../../constants/routes';
import { SERVICE_LABELS } from '../../constants/services';
import { SPACING } from '../../styles/tokens';
import { getAppointmentPhase } from '../../utils/appointments';
import { formatCentreTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import DateTile from '../common/DateTile';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';
import Tag from '../common/Tag';

/** Rows that each open an appointment, under `title`. Renders nothing without appointments. */
export default function AppointmentList({ title, appointments, now }) {
  const navigation = useNavigation();
  if (appointments.length === 0) return null;

  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {appointments.map((appointment) => (
          <ListRow
            key={appointment.id}
            leading={<DateTile startsAt={appointment.startsAt} />}
            title={SERVICE_LABELS[appointment.service]}
            subtitle={joinDetails(
              formatCentreTime(appointment.startsAt, 'YYYY'),
              appointment.centre.name,
            )}
            onPress={() => navigation.push(ROUTES.APPOINTMENT, { appointmentId: appointment.id })}
          >
            <Tag
              {...APPOINTMENT_PHASE_TAGS[getAppointmentPhase(appointment, now)]}
              style={styles.tag}
            />
          </ListRow>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  tag: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});

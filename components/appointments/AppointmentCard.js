import { StyleSheet, View } from 'react-native';
import { APPOINTMENT_PHASE_TAGS } from '../../constants/appointmentPhases';
import { SERVICE_LABELS } from '../../constants/services';
import { useAddToCalendar } from '../../hooks/useAddToCalendar';
import { useNow } from '../../hooks/useNow';
import { openDirections, openPhoneSettings } from '../../services/externalLinks';
import { SPACING } from '../../styles/tokens';
import { getAppointmentPhase, isUpcoming } from '../../utils/appointments';
import { formatCentreTime } from '../../utils/dates';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Card from '../common/Card';
import DateTile from '../common/DateTile';
import Divider from '../common/Divider';
import Notice from '../common/Notice';
import Tag from '../common/Tag';

function VisitActions({ appointment }) {
  const calendarMutation = useAddToCalendar();

  return (
    <>
      <ButtonRow>
        <Button
          label="Directions"
          icon="navigate-outline"
          variant="secondary"
          isCompact
          onPress={() => openDirections(appointment.centre)}
        />
        <Button
          label="Calendar"
          accessibilityLabel="Add to calendar"
          icon="calendar-outline"
          variant="secondary"
          isCompact
          isLoading={calendarMutation.isPending}
          onPress={() => calendarMutation.mutate(appointment)}
        />
      </ButtonRow>
      {calendarMutation.data === 'denied' && (
        <Notice
          variant="warning"
          message="Calendar access is off."
          actionLabel="Open Settings"
          onAction={openPhoneSettings}
        />
      )}
    </>
  );
}

export default function AppointmentCard({ appointment }) {
  const now = useNow();
  const { service, startsAt, timeZoneLabel, centre } = appointment;

  return (
    <Card>
      <View accessible style={styles.summary}>
        <DateTile startsAt={startsAt} />
        <View style={styles.text}>
          <View style={styles.labelRow}>
            <AppText variant="label">{SERVICE_LABELS[service]}</AppText>
            <Tag {...APPOINTMENT_PHASE_TAGS[getAppointmentPhase(appointment, now)]} />
          </View>
          <AppText variant="section">
            {`${formatCentreTime(startsAt, 'ddd, h:mm A')} ${timeZoneLabel}`}
          </AppText>
        </View>
      </View>
      <Divider />
      <View accessible>
        <AppText variant="strong">{centre.name}</AppText>
        <AppText variant="caption">{centre.addressText}</AppText>
      </View>
      {isUpcoming(appointment, now) && <VisitActions appointment={appointment} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});

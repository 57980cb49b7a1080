import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ROUTES } from '../../constants/routes';
import { useCancelAppointment } from '../../hooks/useAppointments';
import { useIsOffline } from '../../hooks/useIsOffline';
import { showSuccessToast } from '../../services/feedback';
import { COLORS } from '../../styles/tokens';
import { formatVisitTime } from '../../utils/appointments';
import { DATE_FORMATS, formatCentreTime } from '../../utils/dates';
import ConfirmSheet from '../common/ConfirmSheet';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';

/** Reschedule and cancel, for an appointment before its change deadline. */
export default function ChangeActions({ appointment }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const cancelMutation = useCancelAppointment();
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  const cancelColor = isOffline ? COLORS.textMuted : COLORS.danger;

  function handleConfirm() {
    cancelMutation.mutate(appointment.id, {
      onSuccess() {
        setIsConfirmOpen(false);
        showSuccessToast('Your visit is cancelled');
      },
    });
  }

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<Icon name="swap-horizontal-outline" size={22} color={COLORS.textSecondary} />}
          title="Reschedule"
          subtitle={`Until ${formatCentreTime(appointment.changeDeadlineAt, DATE_FORMATS.weekdayTime)}`}
          onPress={() => navigation.navigate(ROUTES.SLOT_PICKER, { appointmentId: appointment.id })}
        />
        <ListRow
          leading={<Icon name="close-circle-outline" size={22} color={cancelColor} />}
          title="Cancel appointment"
          titleColor={cancelColor}
          subtitle={isOffline && 'Reconnect to cancel'}
          disabled={isOffline}
          onPress={() => setIsConfirmOpen(true)}
        />
      </RowGroup>
      <ConfirmSheet
        isOpen={isConfirmOpen}
        onClose={() => setIsConfirmOpen(false)}
        icon="calendar-clear-outline"
        title="Cancel this appointment?"
        message={`You'll give up ${formatVisitTime(appointment)}. If you have a deadline to meet, reschedule instead.`}
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep appointment"
        mutation={cancelMutation}
        onConfirm={handleConfirm}
      />
    </>
  );
}

import { useEffect, useEffectEvent, useState } from 'react';
import { SERVICE_LABELS } from '../../constants/services';
import { useBookSlot } from '../../hooks/useAppointments';
import { useCentres, useSlots } from '../../hooks/useCentres';
import { useHome } from '../../hooks/useHome';
import { useNow } from '../../hooks/useNow';
import { showSuccessToast } from '../../services/feedback';
import { getAppointmentPhase, listBookableServices } from '../../utils/appointments';
import { isBookable } from '../../utils/slots';
import CentreChooser from '../centres/CentreChooser';
import CentreSummaryRow from '../centres/CentreSummaryRow';
import Notice from '../common/Notice';
import ScreenLayout from '../common/ScreenLayout';
import AppointmentCard from './AppointmentCard';
import BookingFooter from './BookingFooter';
import ChipRow from './ChipRow';
import PhaseNotice from './PhaseNotice';
import SlotChooser from './SlotChooser';

/**
 * A whole screen that books a visit, or reschedules `appointment` when it is given.
 *
 * @param {object} props
 * @param {import('react').ReactNode} props.header
 * @param {import('react').ReactNode} [props.intro] Shown above the choices.
 * @param {string} [props.centreId] The centre to start with.
 * @param {string} [props.initialService] Preselected if the client can book it.
 * @param {(appointment: object) => void} props.onBooked
 * @param {import('react').ReactNode} [props.secondaryAction] A way to continue without booking.
 */
export default function BookingFlow({
  header,
  intro,
  centreId,
  initialService,
  appointment,
  onBooked,
  secondaryAction,
}) {
  const now = useNow();
  const clientState = useHome().data?.client.state;
  const centres = useCentres().data;
  const bookingMutation = useBookSlot();
  const [selection, setSelection] = useState({
    centreId: centreId ?? appointment?.centre.id,
    service: initialService,
    slotId: null,
  });
  const slots = useSlots(selection.centreId).data;

  const centre = centres?.find(({ id }) => id === selection.centreId);
  const slot = slots?.find((item) => item.id === selection.slotId && isBookable(item, now));
  const bookableServices = listBookableServices({ appointment, clientState });
  const offeredServices = bookableServices.filter((name) => centre?.services.includes(name));
  const hasUsableCentre = offeredServices.length > 0;
  const services = hasUsableCentre ? offeredServices : bookableServices;
  const service = services.includes(selection.service) ? selection.service : services[0];

  function updateSelection(changes) {
    if (bookingMutation.isPending) return;
    bookingMutation.reset();
    setSelection({ ...selection, ...changes });
  }

  function handleBooked(bookedAppointment, { appointmentId }) {
    showSuccessToast(appointmentId ? 'Your visit is moved' : 'Your visit is booked');
    onBooked(bookedAppointment);
  }

  function handleSubmit() {
    const booking = { appointmentId: appointment?.id, slotId: selection.slotId, service };
    bookingMutation.mutate(booking, { onSuccess: handleBooked });
  }

  // When only the reply was lost, the refetch after the error finds the appointment in the slot.
  const isBookedDespiteError = bookingMutation.isError && appointment?.slotId === selection.slotId;
  const recoverBooking = useEffectEvent(() => handleBooked(appointment, bookingMutation.variables));
  useEffect(() => {
    if (isBookedDespiteError) recoverBooking();
  }, [isBookedDespiteError]);

  const phase = appointment && getAppointmentPhase(appointment, now);
  if (phase && phase !== 'changeable') {
    return (
      <ScreenLayout header={header}>
        <AppointmentCard appointment={appointment} />
        <PhaseNotice phase={phase} centre={appointment.centre} />
      </ScreenLayout>
    );
  }

  const serviceChips = services.map((name) => ({
    label: SERVICE_LABELS[name],
    isSelected: name === service,
    onPress: () => updateSelection({ service: name }),
  }));
  const serviceChooser = bookableServices.length > 1 && (
    <ChipRow role="radiogroup" aria-label="Service" chips={serviceChips} />
  );

  // The keys reset the scroll position between the two steps.
  if (!hasUsableCentre) {
    return (
      <ScreenLayout key="centre" isRefreshable header={header} footer={secondaryAction}>
        {intro}
        {serviceChooser}
        {centre && (
          <Notice
            variant="warning"
            message={`${centre.name} doesn't offer ${service}. Choose another centre.`}
          />
        )}
        <CentreChooser
          service={service}
          onSelect={({ id }) => updateSelection({ centreId: id, slotId: null })}
        />
      </ScreenLayout>
    );
  }

  const footer = (
    <BookingFooter
      slot={slot}
      isReschedule={Boolean(appointment)}
      mutation={bookingMutation}
      onSubmit={handleSubmit}
    />
  );

  return (
    <ScreenLayout key="slot" isRefreshable header={header} footer={footer}>
      {intro}
      {serviceChooser}
      <CentreSummaryRow centre={centre} onChange={() => updateSelection({ centreId: null })} />
      <SlotChooser
        centre={centre}
        selectedSlotId={slot?.id}
        currentSlotId={appointment?.slotId}
        onSelect={(slotId) => updateSelection({ slotId })}
      />
      {secondaryAction}
    </ScreenLayout>
  );
}

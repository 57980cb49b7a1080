import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  bookAppointment,
  cancelAppointment,
  checkInAppointment,
  getAppointment,
  listAppointments,
  rescheduleAppointment,
  saveReminderSettings,
} from '../api/appointments';
import { findUpcomingAppointment } from '../utils/appointments';
import { useNow } from './useNow';

const appointmentsQueryOptions = queryOptions({
  queryKey: ['appointments'],
  queryFn: listAppointments,
});

export function useAppointments() {
  return useQuery(appointmentsQueryOptions);
}

/** `data` is null when the client has no upcoming appointment. */
export function useUpcomingAppointment() {
  const now = useNow();
  return useQuery({
    ...appointmentsQueryOptions,
    select: (appointments) => findUpcomingAppointment(appointments, now),
  });
}

/**
 * The appointment with `appointmentId`, or the upcoming one without it. It comes from the cached
 * list, so it opens offline, and is requested by id only if the list lacks it.
 */
export function useAppointment(appointmentId) {
  const upcomingQuery = useUpcomingAppointment();
  const listedQuery = useQuery({
    ...appointmentsQueryOptions,
    // A notification about a staff change can open the screen while the list is still fresh.
    refetchOnMount: 'always',
    select: (appointments) => appointments.find(({ id }) => id === appointmentId) ?? null,
  });
  const isUnlisted = Boolean(appointmentId) && listedQuery.data === null;
  const unlistedQuery = useQuery({
    queryKey: ['appointment', appointmentId],
    queryFn: () => getAppointment(appointmentId),
    enabled: isUnlisted,
  });

  if (!appointmentId) return upcomingQuery;
  return isUnlisted ? unlistedQuery : listedQuery;
}

function upsertAppointment(appointments, changed) {
  if (!appointments.some(({ id }) => id === changed.id)) return [changed, ...appointments];
  return appointments.map((appointment) => (appointment.id === changed.id ? changed : appointment));
}

/** Writes the reply to the cached list, so a check-in code survives a lost connection. */
function useAppointmentMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    // One scope sends quick successive changes in order.
    scope: { id: 'appointments' },
    onSuccess(appointment) {
      queryClient.setQueryData(appointmentsQueryOptions.queryKey, (appointments = []) =>
        upsertAppointment(appointments, appointment),
      );
    },
  });
}

/** Books `{ slotId, service }`, or reschedules if the variables have an `appointmentId`. */
export function useBookSlot() {
  return useAppointmentMutation((booking) =>
    booking.appointmentId ? rescheduleAppointment(booking) : bookAppointment(booking),
  );
}

export function useCancelAppointment() {
  return useAppointmentMutation(cancelAppointment);
}

export function useCheckIn() {
  return useAppointmentMutation(checkInAppointment);
}

export function useSaveReminderSettings() {
  return useAppointmentMutation(saveReminderSettings);
}

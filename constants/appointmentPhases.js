/** The tag of each result of `getAppointmentPhase`. */
export const APPOINTMENT_PHASE_TAGS = {
  changeable: { label: 'Booked', variant: 'info' },
  locked: { label: 'Booked', variant: 'info' },
  check_in_open: { label: 'Booked', variant: 'info' },
  ended: { label: 'Time passed', variant: 'warning' },
  checked_in: { label: 'Checked in', variant: 'success' },
  completed: { label: 'Completed', variant: 'success' },
  cancelled: { label: 'Cancelled', variant: 'neutral' },
  no_show: { label: 'Missed', variant: 'danger' },
};

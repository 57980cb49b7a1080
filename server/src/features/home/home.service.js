import { formatAppointmentTimes } from '../appointments/appointmentTimes.js';
import { listCompletedSteps } from '../enrolment/enrolmentProgress.service.js';
import { findHomeSummary } from './home.repository.js';
import { listNextSteps } from './nextSteps.js';

function formatNextAppointment({ id, service, status, centre, ...times }) {
  return { id, service, status, centre, ...formatAppointmentTimes(times) };
}

export async function getHome(database, clientId) {
  const summary = await findHomeSummary(database, clientId);
  const { id, state, firstName, lastName, email, nextAppointment } = summary;
  const { balanceCents, pastDueCents, currency, nextDueDate, compliance } = summary;

  return {
    client: { id, state, firstName, lastName, email },
    account: { balanceCents, pastDueCents, currency, nextDueDate, compliance },
    autopayRunDate: summary.autopayRunDate,
    unreadCount: summary.unreadCount,
    nextAppointment: nextAppointment && formatNextAppointment(nextAppointment),
    pendingPayments: summary.pendingPayments,
    unlockCodes: summary.unlockCodes,
    completedEnrolmentSteps: state === 'prospect' ? await listCompletedSteps(database, id) : null,
    nextSteps: listNextSteps(summary),
  };
}

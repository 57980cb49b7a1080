import { accountDeletionRoutes } from './accountDeletion/accountDeletion.routes.js';
import { accountRecordsRoutes } from './accountRecords/accountRecords.routes.js';
import { appointmentsRoutes } from './appointments/appointments.routes.js';
import { auditStaffRoutes } from './audit/audit.staff.routes.js';
import { authRoutes } from './auth/auth.routes.js';
import { autopayRoutes } from './autopay/autopay.routes.js';
import { centresRoutes } from './centres/centres.routes.js';
import { clientsStaffRoutes } from './clients/clients.staff.routes.js';
import { devicesRoutes } from './devices/devices.routes.js';
import { documentsRoutes } from './documents/documents.routes.js';
import { enrolmentRoutes } from './enrolment/enrolment.routes.js';
import { healthRoutes } from './health/health.routes.js';
import { homeRoutes } from './home/home.routes.js';
import { installationStaffRoutes } from './installation/installation.staff.routes.js';
import { ledgerRoutes } from './ledger/ledger.routes.js';
import { newsStaffRoutes } from './news/news.staff.routes.js';
import { notesRoutes } from './notes/notes.routes.js';
import { notificationsRoutes } from './notifications/notifications.routes.js';
import { paymentMethodsRoutes } from './paymentMethods/paymentMethods.routes.js';
import { paymentsRoutes } from './payments/payments.routes.js';
import { preferencesRoutes } from './preferences/preferences.routes.js';
import { profileRoutes } from './profile/profile.routes.js';
import { programSettingsRoutes } from './programSettings/programSettings.routes.js';
import { programTermsRoutes } from './programTerms/programTerms.routes.js';
import { pushRoutes } from './push/push.routes.js';
import { receiptsRoutes } from './receipts/receipts.routes.js';
import { refundsStaffRoutes } from './refunds/refunds.staff.routes.js';
import { smsWebhookRoutes } from './reminders/smsWebhook.routes.js';
import { slotsRoutes } from './slots/slots.routes.js';
import { trainingRoutes } from './training/training.routes.js';
import { unlockCodesRoutes } from './unlockCodes/unlockCodes.routes.js';
import { vehiclesRoutes } from './vehicles/vehicles.routes.js';

/** Express matches in this order, so the most requested routes come first. */
export const routes = [
  ...homeRoutes,
  ...paymentsRoutes,
  ...healthRoutes,
  ...authRoutes,
  ...programSettingsRoutes,
  ...ledgerRoutes,
  ...paymentMethodsRoutes,
  ...receiptsRoutes,
  ...refundsStaffRoutes,
  ...unlockCodesRoutes,
  ...autopayRoutes,
  ...enrolmentRoutes,
  ...documentsRoutes,
  ...centresRoutes,
  ...slotsRoutes,
  ...appointmentsRoutes,
  ...smsWebhookRoutes,
  ...installationStaffRoutes,
  ...trainingRoutes,
  ...notificationsRoutes,
  ...pushRoutes,
  ...newsStaffRoutes,
  ...preferencesRoutes,
  ...notesRoutes,
  ...profileRoutes,
  ...accountDeletionRoutes,
  ...vehiclesRoutes,
  ...devicesRoutes,
  ...programTermsRoutes,
  ...accountRecordsRoutes,
  ...clientsStaffRoutes,
  ...auditStaffRoutes,
];

import { processInBatches } from './batches.js';
import { reconcileNewPayment, reconcilePayment } from './paymentReconciliation.service.js';
import {
  clearExpiredRechecks,
  listPaymentsToRecheck,
  listPendingPayments,
} from './payments.repository.js';

function reconcileListedPayments(dependencies, listPayments) {
  return processInBatches(
    (page) => listPayments(dependencies.database, page),
    (payment) => reconcilePayment(dependencies, payment.id),
  );
}

export const paymentsJobs = [
  {
    name: 'reconcile_new_payment',
    handler: ({ paymentId }, dependencies) => reconcileNewPayment(dependencies, paymentId),
  },
  {
    // Reads the payments table, because the job of a killed worker stays locked for hours.
    name: 'reconcile_payments',
    schedule: '* * * * *',
    handler: (payload, dependencies) => reconcileListedPayments(dependencies, listPendingPayments),
  },
  {
    name: 'recheck_failed_payments',
    schedule: '20 * * * *',
    async handler(payload, dependencies) {
      await reconcileListedPayments(dependencies, listPaymentsToRecheck);
      await clearExpiredRechecks(dependencies.database);
    },
  },
];

import { processInBatches } from '../payments/batches.js';
import { listUnresolvedRefunds } from './refunds.repository.js';
import { reconcileRefund } from './refunds.service.js';

export const refundsJobs = [
  {
    name: 'reconcile_new_refund',
    handler: ({ refundId }, dependencies) => reconcileRefund(dependencies, refundId),
  },
  {
    name: 'reconcile_refunds',
    schedule: '* * * * *',
    handler: (payload, dependencies) =>
      processInBatches(
        (page) => listUnresolvedRefunds(dependencies.database, page),
        (refund) => reconcileRefund(dependencies, refund.id),
      ),
  },
];

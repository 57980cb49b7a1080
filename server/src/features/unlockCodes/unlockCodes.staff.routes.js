import { oldestFirstQuerySchema } from '../../db/pagination.js';
import { unlockCodeFeedSchema } from './unlockCodes.schemas.js';
import { readUnlockCodeFeed } from './unlockCodes.service.js';

export const unlockCodesStaffRoutes = [
  {
    method: 'get',
    path: '/staff/unlock-codes',
    operationId: 'readUnlockCodeFeed',
    summary: 'Poll the feed of unlock codes with their device serials',
    description:
      'Entries are in commit order. Store `nextCursor` and send it as `cursor`; an empty page means that there is nothing newer. A code that a refund expired appears again with its new `expiresAt`, so upsert by `id`.',
    access: 'staff',
    query: oldestFirstQuerySchema,
    response: unlockCodeFeedSchema,
    handler: ({ query }, { database }) => readUnlockCodeFeed(database, query),
  },
];

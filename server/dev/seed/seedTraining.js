import { stat } from 'node:fs/promises';
import path from 'node:path';
import { publishVideo, recordProgress } from '../../src/features/training/training.service.js';
import { TRAINING_VIDEOS } from './training/videoSlides.js';

/** The watched seconds of each test login, by video topic. */
const PROGRESS_BY_TOPIC = {
  installation: { active: 70, overdue: 70, pending: 70, checkin: 70, suspended: 70, closed: 70 },
  driving: { active: 100, overdue: 100, pending: 55, checkin: 100, suspended: 100, closed: 100 },
  unlock: { active: 50, overdue: 20, checkin: 50, closed: 50 },
  payments: { closed: 40 },
};

export async function seedTraining({ database, fileStore, clients }) {
  for (const details of TRAINING_VIDEOS) {
    const filePath = path.join(import.meta.dirname, 'training', details.fileName);
    const file = { path: filePath, size: (await stat(filePath)).size };
    const { id: videoId } = await publishVideo({ database, fileStore }, details, file);

    for (const [loginName, watchedSec] of Object.entries(PROGRESS_BY_TOPIC[details.topic])) {
      await recordProgress(database, { clientId: clients[loginName].id, videoId, watchedSec });
    }
  }
}

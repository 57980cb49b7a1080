import { randomUUID } from 'node:crypto';
import { createRow, getFactoryDependencies } from './factoryContext.js';

/** A required 100-second video, whose stored file holds `content`. */
export async function createVideo({ content = '0123456789', ...overrides } = {}) {
  const storageKey = `training/${randomUUID()}.mp4`;
  const { fileStore } = getFactoryDependencies();
  await fileStore.putBuffer(storageKey, Buffer.from(content), { contentType: 'video/mp4' });
  return createRow('training_videos', {
    title: 'Driving with your device',
    storageKey,
    sizeBytes: content.length,
    durationSec: 100,
    required: true,
    sortOrder: 1,
    ...overrides,
  });
}

import { randomUUID } from 'node:crypto';
import { fileTypeFromFile } from 'file-type';
import { createSinglePage } from '../../db/pagination.js';
import {
  ConflictError,
  requireRecord,
  UnprocessableError,
  ValidationError,
} from '../../http/errors.js';
import { storeTemporaryFile } from '../../http/multipart.js';
import {
  completeProgressFromThreshold,
  deleteVideo,
  findVideo,
  insertVideo,
  listVideos,
  listVideosWithProgress,
  updateVideo,
  updateVideoOrder,
  upsertProgress,
} from './training.repository.js';
import { MAX_VIDEO_COUNT } from './training.schemas.js';

export const VIDEO_CONTENT_TYPE = 'video/mp4';
const COMPLETION_PERCENT = 90;

function getCompletionThresholdSec({ durationSec }) {
  return Math.ceil((durationSec * COMPLETION_PERCENT) / 100);
}

function formatVideo(video) {
  return { ...video, url: `/training-videos/${video.id}/media` };
}

export async function getVideo(database, videoId) {
  return requireRecord(await findVideo(database, videoId), `videoId=${videoId}`);
}

export async function getClientVideos(database, clientId) {
  return createSinglePage((await listVideosWithProgress(database, clientId)).map(formatVideo));
}

export async function getAllVideos(database) {
  return createSinglePage((await listVideos(database)).map(formatVideo));
}

export async function recordProgress(database, { clientId, videoId, watchedSec }) {
  const video = await getVideo(database, videoId);
  const progress = await upsertProgress(database, {
    clientId,
    videoId,
    watchedSec: Math.min(watchedSec, video.durationSec),
    completed: watchedSec >= getCompletionThresholdSec(video),
  });
  return requireRecord(progress, `videoId=${videoId}`);
}

/** @param {{ path: string, size: number }} file */
export async function publishVideo({ database, fileStore }, details, file) {
  const contentType = (await fileTypeFromFile(file.path))?.mime;
  if (contentType !== VIDEO_CONTENT_TYPE) {
    throw new UnprocessableError(
      'VIDEO_TYPE_UNSUPPORTED',
      `contentType=${contentType} is not ${VIDEO_CONTENT_TYPE}`,
    );
  }
  if ((await listVideos(database)).length >= MAX_VIDEO_COUNT) {
    throw new ConflictError('TOO_MANY_VIDEOS', `video count has reached ${MAX_VIDEO_COUNT}`);
  }

  const storageKey = `training/${randomUUID()}.mp4`;
  try {
    await storeTemporaryFile(fileStore, storageKey, file, contentType);
    return formatVideo(
      await insertVideo(database, { ...details, storageKey, sizeBytes: file.size }),
    );
  } catch (error) {
    await fileStore.deleteFile(storageKey);
    throw error;
  }
}

export function editVideo(database, videoId, changes) {
  return database.runTransaction(async (transaction) => {
    const video = requireRecord(
      await updateVideo(transaction, videoId, changes),
      `videoId=${videoId}`,
    );
    // A client who played to the end under an overstated durationSec has no progress left to send.
    if (changes.durationSec) {
      await completeProgressFromThreshold(transaction, videoId, getCompletionThresholdSec(video));
    }
    return formatVideo(video);
  });
}

export async function reorderVideos(database, videoIds) {
  const videos = await listVideos(database);
  if (videos.length !== videoIds.length || !videos.every(({ id }) => videoIds.includes(id))) {
    throw new ValidationError({ videoIds: 'must list the id of every video exactly once' });
  }
  await updateVideoOrder(database, videoIds);
  return getAllVideos(database);
}

export async function removeVideo({ database, fileStore }, videoId) {
  const { storageKey } = requireRecord(await deleteVideo(database, videoId), `videoId=${videoId}`);
  await fileStore.deleteFile(storageKey);
}

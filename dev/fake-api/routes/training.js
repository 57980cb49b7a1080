import { TRAINING_VIDEOS } from '../../../server/dev/seed/training/videoSlides.js';
import { createId, createPage, findById } from '../fixtureValues.js';

const WATCHED_SECONDS = [70, 55, 0, 0];

function createProgress({ durationSec }, watchedSec) {
  return { watchedSec, completed: watchedSec >= durationSec * 0.9 };
}

export function createFixtures() {
  return {
    trainingVideos: TRAINING_VIDEOS.map(({ slides, ...video }, index) => ({
      ...video,
      ...createProgress(video, WATCHED_SECONDS[index]),
      id: createId(400 + index),
      url: `/training-videos/${createId(400 + index)}/media`,
      order: index + 1,
    })),
  };
}

const params = { id: createId(401) };

export const routes = [
  {
    method: 'get',
    path: '/training-videos',
    handler: ({ store }) => createPage(store.trainingVideos),
  },
  {
    method: 'put',
    path: '/training-videos/:id/progress',
    sample: { params, body: { watchedSec: 60 } },
    handler({ store, params: { id }, body }) {
      const video = findById(store.trainingVideos, id);
      const progress = createProgress(video, body.watchedSec);
      Object.assign(video, progress);
      return { videoId: id, ...progress };
    },
  },
  {
    method: 'get',
    path: '/training-videos/:id/media',
    sample: { params },
    sendsFile: true,
    handler: ({ store, params: { id } }) =>
      `server/dev/seed/training/${findById(store.trainingVideos, id).fileName}`,
  },
];

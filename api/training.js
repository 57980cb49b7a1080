import { httpClient } from './httpClient';

/** @returns {Promise<import('./schema').TrainingVideo[]>} */
export async function listTrainingVideos() {
  return (await httpClient.get('/training-videos')).items;
}

/** @returns {Promise<import('./schema').VideoProgress>} */
export function saveVideoProgress({ videoId, watchedSec }) {
  return httpClient.put(`/training-videos/${videoId}/progress`, { watchedSec });
}

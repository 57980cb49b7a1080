import { httpClient } from './httpClient';

/** Resolves on a 404 too, which is the reply to a retry after the first reply was lost. */
export async function deleteResource(path) {
  try {
    await httpClient.delete(path);
  } catch (error) {
    if (error.code !== 'NOT_FOUND') throw error;
  }
}

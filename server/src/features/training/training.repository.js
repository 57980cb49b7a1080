const VIDEO_COLUMNS = 'id, title, topic, summary, duration_sec, required, sort_order AS "order"';

export function listVideos(database) {
  return database.queryRows(`SELECT ${VIDEO_COLUMNS} FROM training_videos ORDER BY sort_order, id`);
}

export function listVideosWithProgress(database, clientId) {
  return database.queryRows(
    `SELECT ${VIDEO_COLUMNS},
       coalesce(watched_sec, 0) AS watched_sec, coalesce(completed, false) AS completed
     FROM training_videos LEFT JOIN video_progress ON video_id = id AND client_id = $1
     ORDER BY sort_order, id`,
    [clientId],
  );
}

export function findVideo(database, videoId) {
  return database.queryRow(
    'SELECT storage_key, size_bytes, duration_sec FROM training_videos WHERE id = $1',
    [videoId],
  );
}

/** The new video is ordered last. */
export function insertVideo(database, video) {
  const { title, topic, summary, durationSec, required, storageKey, sizeBytes } = video;
  return database.queryRow(
    `INSERT INTO training_videos
       (title, topic, summary, duration_sec, required, storage_key, size_bytes, sort_order)
     SELECT $1, $2, $3, $4, $5, $6, $7, coalesce(max(sort_order), 0) + 1 FROM training_videos
     RETURNING ${VIDEO_COLUMNS}`,
    [title, topic, summary, durationSec, required, storageKey, sizeBytes],
  );
}

/** An absent property leaves its column unchanged. */
export function updateVideo(database, videoId, { title, topic, summary, durationSec, required }) {
  return database.queryRow(
    `UPDATE training_videos
     SET title = coalesce($2, title), topic = coalesce($3, topic), summary = coalesce($4, summary),
       duration_sec = coalesce($5, duration_sec), required = coalesce($6, required)
     WHERE id = $1
     RETURNING ${VIDEO_COLUMNS}`,
    [videoId, title, topic, summary, durationSec, required],
  );
}

export async function updateVideoOrder(database, videoIds) {
  await database.executeStatement(
    'UPDATE training_videos SET sort_order = array_position($1, id) WHERE id = ANY ($1::uuid[])',
    [videoIds],
  );
}

export function deleteVideo(database, videoId) {
  return database.queryRow('DELETE FROM training_videos WHERE id = $1 RETURNING storage_key', [
    videoId,
  ]);
}

/** Progress never decreases. Resolves to null when the client or the video has been deleted. */
export function upsertProgress(database, { clientId, videoId, watchedSec, completed }) {
  return database.queryRow(
    `INSERT INTO video_progress AS progress
       (client_id, video_id, watched_sec, completed, completed_at)
     SELECT clients.id, videos.id, $3, $4, $5 FROM clients, training_videos AS videos
     WHERE clients.id = $1 AND videos.id = $2 FOR KEY SHARE
     ON CONFLICT (client_id, video_id) DO UPDATE
     SET watched_sec = greatest(progress.watched_sec, excluded.watched_sec),
       completed = progress.completed OR excluded.completed,
       completed_at = coalesce(progress.completed_at, excluded.completed_at)
     RETURNING video_id, watched_sec, completed`,
    [clientId, videoId, watchedSec, completed, completed ? new Date() : null],
  );
}

export async function completeProgressFromThreshold(database, videoId, thresholdSec) {
  await database.executeStatement(
    `UPDATE video_progress SET completed = true, completed_at = $3
     WHERE video_id = $1 AND watched_sec >= $2 AND NOT completed`,
    [videoId, thresholdSec, new Date()],
  );
}

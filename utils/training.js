export function getWatchedFraction({ watchedSec, durationSec }) {
  return Math.min(watchedSec / durationSec, 1);
}

/** `55%`, rounded down so that it never shows the completion threshold early. */
export function formatWatchedPercent({ watchedSec, durationSec }) {
  return `${Math.min(Math.floor((watchedSec * 100) / durationSec), 100)}%`;
}

/** The unfinished video to suggest: one in progress, then a required one, then any. */
export function findNextVideo(videos) {
  const unfinishedVideos = videos.filter((video) => !video.completed);
  return (
    unfinishedVideos.find((video) => video.watchedSec > 0) ??
    unfinishedVideos.find((video) => video.required) ??
    unfinishedVideos[0]
  );
}

export function describeTrainingProgress(videos) {
  const requiredVideos = videos.filter((video) => video.required);
  const countedVideos = requiredVideos.length > 0 ? requiredVideos : videos;
  const completedCount = countedVideos.filter((video) => video.completed).length;
  const suffix = requiredVideos.length > 0 ? 'required watched' : 'watched';
  return `${completedCount} of ${countedVideos.length} ${suffix}`;
}

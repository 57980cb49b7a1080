import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { advanceWatchedSec, isPastWatchedPoint } from '../utils/playback';
import { useSaveVideoProgress } from './useTrainingVideos';

const SAVE_INTERVAL_SEC = 5;

function getIntervalIndex(seconds) {
  return Math.floor(seconds / SAVE_INTERVAL_SEC);
}

/** Derives `watchedSec` from playback samples. Saves it every 5 seconds, on pause and on leaving. */
export function useWatchProgress(video) {
  const progressSave = useSaveVideoProgress();
  const [progress, setProgress] = useState({ watchedSec: 0, hasSkippedAhead: false });
  // Several samples can arrive between two renders, so the running values are not state.
  const trackingRef = useRef({ sample: null, watchedSec: 0, sentSec: video.watchedSec });

  function saveProgress() {
    const watchedSec = Math.floor(trackingRef.current.watchedSec);
    trackingRef.current.sentSec = watchedSec;
    progressSave.mutate({ videoId: video.id, watchedSec });
  }

  function saveUnsentProgress() {
    const { watchedSec, sentSec } = trackingRef.current;
    if (Math.floor(watchedSec) > sentSec) saveProgress();
  }

  /** @param {import('../utils/playback').PlaybackSample} sample */
  function recordSample(sample) {
    const { sample: previousSample, sentSec } = trackingRef.current;
    const previousWatchedSec = Math.max(trackingRef.current.watchedSec, video.watchedSec);
    const watchedSec = advanceWatchedSec(previousWatchedSec, previousSample ?? sample, sample);
    trackingRef.current = { sample, watchedSec, sentSec };
    setProgress({
      watchedSec,
      hasSkippedAhead: isPastWatchedPoint(sample.positionSec, watchedSec),
    });

    const isSaveDue = getIntervalIndex(watchedSec) > getIntervalIndex(sentSec);
    if (isSaveDue || !sample.isPlaying) saveUnsentProgress();
  }

  const handleUnmount = useEffectEvent(() =>
    progressSave.isError ? saveProgress() : saveUnsentProgress(),
  );
  useEffect(() => () => handleUnmount(), []);

  return {
    watchedSec: Math.max(Math.floor(progress.watchedSec), video.watchedSec),
    hasSkippedAhead: progress.hasSkippedAhead,
    hasSaveFailed: progressSave.isError,
    recordSample,
    saveProgress,
  };
}

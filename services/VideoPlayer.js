import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet } from 'react-native';

const SAMPLE_INTERVAL_SEC = 0.5;
const FULLSCREEN_OPTIONS = { enable: true, orientation: 'landscape' };

function configurePlayer(player) {
  player.timeUpdateEventInterval = SAMPLE_INTERVAL_SEC;
}

// `seekBy` can land on a later key frame, which would count as skipping ahead.
function seekPlayer(player, positionSec) {
  player.currentTime = positionSec;
}

/**
 * Plays `uri` with the platform's own controls.
 *
 * @param {object} props
 * @param {number} props.startSec Read once, when the video is first ready.
 * @param {(sample: import('../utils/playback').PlaybackSample) => void} props.onSample
 * @param {(status: 'idle' | 'loading' | 'readyToPlay' | 'error') => void} props.onStatusChange
 */
export default function VideoPlayer({ uri, startSec, onSample, onStatusChange }) {
  const player = useVideoPlayer(uri, configurePlayer);
  const hasStartedRef = useRef(false);

  // An event's own values are exact, while the player's properties can already be ahead of it.
  function reportSample(eventValues) {
    if (!hasStartedRef.current) return;
    onSample({
      positionSec: player.currentTime,
      playbackRate: player.playbackRate,
      isPlaying: player.playing,
      timestampMs: performance.now(),
      ...eventValues,
    });
  }

  function handleStatusChange({ status }) {
    // A player is `idle` both before it loads and after it ends.
    onStatusChange(status === 'idle' && !hasStartedRef.current ? 'loading' : status);
    if (status !== 'readyToPlay' || hasStartedRef.current) return;
    hasStartedRef.current = true;
    seekPlayer(player, startSec);
    reportSample({ positionSec: startSec, isPlaying: false });
    player.play();
  }

  useEventListener(player, 'statusChange', handleStatusChange);
  useEventListener(player, 'timeUpdate', ({ currentTime }) =>
    reportSample({ positionSec: currentTime }),
  );
  useEventListener(player, 'playingChange', ({ isPlaying }) => reportSample({ isPlaying }));

  // The player starts loading during render, so its status can change before the subscription.
  const handleMount = useEffectEvent(() => handleStatusChange({ status: player.status }));
  useEffect(() => handleMount(), []);

  return (
    <VideoView
      player={player}
      contentFit="contain"
      fullscreenOptions={FULLSCREEN_OPTIONS}
      allowsVideoFrameAnalysis={false}
      playsInline
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
});

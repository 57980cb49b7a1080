import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { resolveApiPath } from '../../api/httpClient';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useWatchProgress } from '../../hooks/useWatchProgress';
import { SPACING } from '../../styles/tokens';
import { formatDuration } from '../../utils/dates';
import { getResumeSec } from '../../utils/playback';
import { joinDetails } from '../../utils/text';
import Notice from '../common/Notice';
import PageIntro from '../common/PageIntro';
import KeyPoints from './KeyPoints';
import PlayerFrame from './PlayerFrame';
import WatchProgressCard from './WatchProgressCard';

const SKIP_MESSAGE = "Skipping ahead doesn't count as watching.";

/** The player of one video, with its progress and key points. */
export default function VideoLesson({ video }) {
  const isOffline = useIsOffline();
  const { watchedSec, hasSkippedAhead, hasSaveFailed, recordSample, saveProgress } =
    useWatchProgress(video);
  // A new key mounts a new player, which starts at the resume point.
  const [playerKey, setPlayerKey] = useState(0);
  const isSkipNoticeShown = hasSkippedAhead && !video.completed && !isOffline;
  useAnnouncement(isSkipNoticeShown && SKIP_MESSAGE);

  return (
    <>
      <View style={styles.player}>
        <PlayerFrame
          key={playerKey}
          uri={resolveApiPath(video.url)}
          startSec={getResumeSec(watchedSec, video.durationSec)}
          onSample={recordSample}
        />
      </View>
      {isSkipNoticeShown && (
        <Notice
          variant="warning"
          icon="play-forward"
          message={SKIP_MESSAGE}
          actionLabel={`Go back to ${formatDuration(watchedSec)}`}
          onAction={() => setPlayerKey(playerKey + 1)}
        />
      )}
      {hasSaveFailed && !isOffline && (
        <Notice
          variant="danger"
          message="We couldn't save your progress."
          actionLabel="Save again"
          onAction={saveProgress}
        />
      )}
      <PageIntro
        label={joinDetails(
          video.required ? 'Required' : 'Optional',
          formatDuration(video.durationSec),
        )}
        title={video.title}
      />
      <WatchProgressCard video={{ ...video, watchedSec }} />
      <KeyPoints summary={video.summary} />
    </>
  );
}

const styles = StyleSheet.create({
  player: { marginHorizontal: -SPACING.gutter, marginBottom: SPACING.xs },
});

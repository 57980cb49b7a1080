import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../styles/tokens';
import { formatWatchedPercent, getWatchedFraction } from '../../utils/training';
import ListRow from '../common/ListRow';
import ProgressBar from '../common/ProgressBar';
import RowGroup from '../common/RowGroup';

export default function WatchProgressCard({ video }) {
  useAnnouncement(video.completed && 'Video completed');

  return (
    <RowGroup>
      {video.completed ? (
        <ListRow
          icon="checkmark-circle"
          variant="success"
          title="Completed"
          subtitle="Watch it again any time."
        />
      ) : (
        <ListRow
          icon="play-circle-outline"
          title={`${formatWatchedPercent(video)} watched`}
          subtitle="It counts as complete at 90%."
        >
          <ProgressBar
            fraction={getWatchedFraction(video)}
            accessibilityLabel="Watched so far"
            style={styles.progressBar}
          />
        </ListRow>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  progressBar: { marginTop: SPACING.sm, marginBottom: SPACING.xs },
});

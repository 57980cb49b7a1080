import { StyleSheet } from 'react-native';
import { COLORS, RADII } from '../../styles/tokens';
import { formatDuration } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { formatWatchedPercent } from '../../utils/training';
import Icon from '../common/Icon';
import NavyGradient from '../common/NavyGradient';
import TaggedRow from '../common/TaggedRow';

const TOPIC_ICONS = {
  general: 'play',
  installation: 'construct',
  driving: 'speedometer',
  unlock: 'key',
  payments: 'wallet',
};
const WATCHED_TAG = { label: 'Watched', variant: 'success', icon: 'checkmark-circle' };

export default function VideoRow({ video, onPress }) {
  const isInProgress = video.watchedSec > 0 && !video.completed;

  return (
    <TaggedRow
      leading={
        <NavyGradient style={styles.thumbnail}>
          <Icon name={TOPIC_ICONS[video.topic]} size={22} color={COLORS.accent} />
        </NavyGradient>
      }
      title={video.title}
      subtitle={joinDetails(
        formatDuration(video.durationSec),
        video.required && 'Required',
        isInProgress && formatWatchedPercent(video),
      )}
      tag={video.completed && WATCHED_TAG}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 72,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
  },
});

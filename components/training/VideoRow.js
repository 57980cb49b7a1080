import { StyleSheet, useWindowDimensions } from 'react-native';
import { COLORS, RADII } from '../../styles/tokens';
import { formatDuration } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { formatWatchedPercent } from '../../utils/training';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import NavyGradient from '../common/NavyGradient';
import Tag from '../common/Tag';

const TOPIC_ICONS = {
  general: 'play',
  installation: 'construct',
  driving: 'speedometer',
  unlock: 'key',
  payments: 'wallet',
};
// On a narrower screen the tag goes under the title, which it would otherwise squeeze.
const MIN_WIDTH_FOR_TRAILING_TAG = 375;

export default function VideoRow({ video, onPress }) {
  const { width, fontScale } = useWindowDimensions();
  const isWide = width >= MIN_WIDTH_FOR_TRAILING_TAG * fontScale;
  const isInProgress = video.watchedSec > 0 && !video.completed;
  const watchedTag = video.completed ? (
    <Tag label="Watched" variant="success" icon="checkmark-circle" style={!isWide && styles.tag} />
  ) : undefined;

  return (
    <ListRow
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
      trailing={isWide ? watchedTag : undefined}
      onPress={onPress}
    >
      {!isWide && watchedTag}
    </ListRow>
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
  tag: { alignSelf: 'flex-start', marginTop: 4 },
});

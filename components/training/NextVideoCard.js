import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../styles/tokens';
import { formatDuration } from '../../utils/dates';
import { getWatchedFraction } from '../../utils/training';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import ProgressBar from '../common/ProgressBar';
import Touchable from '../common/Touchable';
import VideoPoster from './VideoPoster';

export default function NextVideoCard({ video, onPress }) {
  const label = video.watchedSec > 0 ? 'Continue watching' : 'Up next';
  const timeLeft = `${formatDuration(video.durationSec - video.watchedSec)} left`;

  return (
    <Touchable aria-label={`${label}: ${video.title}, ${timeLeft}`} onPress={onPress}>
      <Card style={styles.card}>
        <VideoPoster style={styles.poster}>
          <View style={styles.playButton}>
            <Icon name="play" size={28} color={COLORS.navy} />
          </View>
        </VideoPoster>
        <View style={styles.details}>
          <AppText variant="label" color={COLORS.primary}>
            {label}
          </AppText>
          <AppText variant="section">{video.title}</AppText>
          <View style={styles.progressRow}>
            <ProgressBar
              fraction={getWatchedFraction(video)}
              accessibilityLabel="Watched so far"
              style={styles.progressBar}
            />
            <AppText variant="caption">{timeLeft}</AppText>
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 0, paddingVertical: 0 },
  poster: {
    aspectRatio: 11 / 6,
    borderTopLeftRadius: RADII.card - 1,
    borderTopRightRadius: RADII.card - 1,
  },
  playButton: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
  },
  details: { gap: 6, padding: SPACING.lg },
  progressRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  progressBar: { flex: 1 },
});

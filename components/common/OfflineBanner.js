import { useQueryClient } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { homeQueryOptions } from '../../hooks/useHome';
import { useIsOffline } from '../../hooks/useIsOffline';
import { COLORS, SPACING } from '../../styles/tokens';
import { DATE_FORMATS, formatDate, formatShortDate } from '../../utils/dates';
import AppText from './AppText';
import Icon from './Icon';

function formatUpdateTime(updatedAt) {
  const isToday = dayjs().isSame(updatedAt, 'day');
  return isToday ? formatDate(updatedAt, DATE_FORMATS.time) : formatShortDate(updatedAt);
}

export default function OfflineBanner() {
  const isOffline = useIsOffline();
  const updatedAt = useQueryClient().getQueryState(homeQueryOptions.queryKey)?.dataUpdatedAt;
  if (!isOffline) return null;

  return (
    <View accessible role="alert" style={styles.banner}>
      <Icon name="cloud-offline" size={18} color={COLORS.accent} />
      <AppText variant="captionStrong" color={COLORS.onDark}>
        Offline
      </AppText>
      {updatedAt > 0 && (
        <AppText variant="caption" color={COLORS.onDarkSecondary}>
          Last updated {formatUpdateTime(updatedAt)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 9,
    backgroundColor: COLORS.navy,
  },
});

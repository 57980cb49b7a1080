import { StyleSheet, View } from 'react-native';
import { NOTIFICATION_KINDS } from '../../constants/notificationKinds';
import { ROUTES } from '../../constants/routes';
import { resolveDeepLink } from '../../navigation/deepLinks';
import { COLORS, RADII, SPACING } from '../../styles/tokens';
import { formatInboxTime } from '../../utils/notifications';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import IconTile from '../common/IconTile';
import Touchable from '../common/Touchable';

const ICONS_BY_ROUTE = {
  [ROUTES.AUTOPAY]: 'repeat-outline',
  [ROUTES.NOTES]: 'create-outline',
  [ROUTES.PROGRAM]: 'speedometer-outline',
  [ROUTES.UNLOCK_HISTORY]: 'key-outline',
  [ROUTES.VEHICLES]: 'car-sport-outline',
};

// Only these screens show the body, so a row that opens any other is never truncated.
const ROUTES_WITH_BODY = [ROUTES.NOTIFICATION, ROUTES.NOTES];

export default function NotificationRow({ notification, now, onPress }) {
  const { kind, title, deepLink, readAt } = notification;
  const { icon, variant } = NOTIFICATION_KINDS[kind];
  const { routeName } = resolveDeepLink(deepLink);
  const body = notification.body.replace(/\s+/g, ' ');
  const time = formatInboxTime(notification, now);

  return (
    <Touchable
      aria-label={[title, !readAt && 'unread', time, body].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <IconTile icon={ICONS_BY_ROUTE[routeName] ?? icon} variant={readAt ? 'neutral' : variant} />
      <View style={styles.text}>
        <AppText variant={readAt ? 'body' : 'strong'} color={COLORS.text}>
          {title}
        </AppText>
        <AppText
          variant="caption"
          color={COLORS.textSecondary}
          numberOfLines={ROUTES_WITH_BODY.includes(routeName) ? 2 : undefined}
        >
          {body}
        </AppText>
        <AppText variant="caption" style={styles.time}>
          {time}
        </AppText>
      </View>
      <View style={styles.indicator}>
        {readAt ? (
          <Icon name="chevron-forward" size={18} color={COLORS.inputBorder} />
        ) : (
          <View style={styles.unreadDot} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: SPACING.md },
  text: { flex: 1, gap: 2, marginLeft: SPACING.md, marginRight: SPACING.xs },
  time: { fontSize: 12 },
  indicator: { width: 18, alignItems: 'flex-end', alignSelf: 'center' },
  unreadDot: { width: 10, height: 10, borderRadius: RADII.pill, backgroundColor: COLORS.primary },
});

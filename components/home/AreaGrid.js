import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ROUTES } from '../../constants/routes';
import { COLORS, RADII, SPACING } from '../../styles/tokens';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import SectionHeader from '../common/SectionHeader';
import Touchable from '../common/Touchable';

const AREAS = [
  { label: 'History', icon: 'receipt-outline', variant: 'info', route: ROUTES.PAYMENT_HISTORY },
  { label: 'Cards', icon: 'card-outline', variant: 'info', route: ROUTES.PAYMENT_METHODS },
  { label: 'Autopay', icon: 'repeat-outline', variant: 'info', route: ROUTES.AUTOPAY },
  { label: 'Codes', icon: 'key-outline', variant: 'warning', route: ROUTES.UNLOCK_HISTORY },
  {
    label: 'Documents',
    icon: 'document-text-outline',
    variant: 'highlight',
    route: ROUTES.DOCUMENTS,
  },
  { label: 'Training', icon: 'play-circle-outline', variant: 'highlight', route: ROUTES.TRAINING },
  { label: 'Notes', icon: 'create-outline', variant: 'highlight', route: ROUTES.NOTES },
  { label: 'Centres', icon: 'location-outline', variant: 'success', route: ROUTES.CENTRES },
  { label: 'Visit', icon: 'calendar-outline', variant: 'success', route: ROUTES.APPOINTMENT },
  { label: 'Check-in', icon: 'qr-code-outline', variant: 'success', route: ROUTES.CHECK_IN },
  { label: 'Inbox', icon: 'notifications-outline', variant: 'neutral', route: ROUTES.INBOX },
  { label: 'Profile', icon: 'person-outline', variant: 'neutral', route: ROUTES.EDIT_PROFILE },
];

// The screen width that one column needs for its longest label, with its share of the margins.
const COLUMN_WIDTH = 88;

function AreaTile({ area, badgeCount, width }) {
  const navigation = useNavigation();

  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${area.label}, ${badgeCount} unread` : area.label}
      onPress={() => navigation.navigate(area.route)}
      style={[styles.tile, { width }]}
    >
      <View>
        <IconTile icon={area.icon} variant={area.variant} size={46} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <AppText variant="tag" color={COLORS.onDark} allowFontScaling={false}>
              {badgeCount > 99 ? '99+' : badgeCount}
            </AppText>
          </View>
        )}
      </View>
      <AppText variant="tag" color={COLORS.textSecondary}>
        {area.label}
      </AppText>
    </Touchable>
  );
}

export default function AreaGrid({ unreadCount }) {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.min(4, Math.max(2, Math.floor(width / (COLUMN_WIDTH * fontScale))));

  return (
    <>
      <SectionHeader title="Your account" />
      <Card style={styles.grid}>
        {AREAS.map((area) => (
          <AreaTile
            key={area.label}
            area={area}
            badgeCount={area.route === ROUTES.INBOX ? unreadCount : 0}
            width={`${Math.floor(100 / columnCount)}%`}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 0,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 10,
  },
  tile: { alignItems: 'center', gap: 6, paddingVertical: 7 },
  badge: {
    position: 'absolute',
    top: -5,
    right: -8,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.danger,
  },
});

import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../styles/tokens';
import { formatFullName } from '../../utils/text';
import AppText from '../common/AppText';
import HeroCard from '../common/HeroCard';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

function getInitials({ firstName, lastName, email }) {
  const names = firstName ? [firstName, lastName ?? ''] : [email];
  return names
    .map((name) => [...name][0])
    .join('')
    .toUpperCase();
}

export default function ProfileCard({ client, onPress }) {
  return (
    <Touchable accessibilityHint="Opens your profile" onPress={onPress}>
      <HeroCard>
        <View style={styles.row}>
          <View aria-hidden style={styles.avatar}>
            <AppText variant="section" allowFontScaling={false} style={styles.initials}>
              {getInitials(client)}
            </AppText>
          </View>
          <View style={styles.text}>
            <AppText variant="section" color={COLORS.onDark} numberOfLines={2}>
              {formatFullName(client) || 'Your profile'}
            </AppText>
            <AppText variant="caption" color={COLORS.onDarkSecondary} numberOfLines={1}>
              {client.email}
            </AppText>
          </View>
          <Icon name="chevron-forward" size={18} color={COLORS.onDarkSecondary} />
        </View>
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    backgroundColor: COLORS.accent,
  },
  initials: { fontSize: 20 },
  text: { flex: 1 },
});

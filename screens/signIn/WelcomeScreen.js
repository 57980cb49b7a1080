import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../components/common/AppText';
import BrandMark from '../../components/common/BrandMark';
import Button from '../../components/common/Button';
import DialRings from '../../components/common/DialRings';
import Footnote from '../../components/common/Footnote';
import IconTile from '../../components/common/IconTile';
import NavyScreenLayout from '../../components/common/NavyScreenLayout';
import Notice from '../../components/common/Notice';
import { ROUTES } from '../../constants/routes';
import { useSession } from '../../context/SessionContext';
import { COLORS, SPACING } from '../../styles/tokens';

const MIN_LARGE_HEADLINE_WIDTH = 375;

const BENEFITS = [
  { icon: 'calendar-outline', text: 'Enrol and book your installation' },
  { icon: 'wallet-outline', text: 'Pay in seconds, or let autopay do it' },
  { icon: 'key-outline', text: 'Get an unlock code, day or night' },
];

export default function WelcomeScreen({ navigation }) {
  const { hasSessionExpired } = useSession();
  const headlineVariant =
    useWindowDimensions().width < MIN_LARGE_HEADLINE_WIDTH ? 'title' : 'amount';

  return (
    <NavyScreenLayout background={<DialRings size={530} style={styles.dial} />}>
      <View style={styles.brand}>
        <BrandMark />
        <AppText variant="title" color={COLORS.onDark} style={styles.brandName}>
          Pacewell
        </AppText>
      </View>
      <AppText variant="label" color={COLORS.accent}>
        Your speed assist account
      </AppText>
      <AppText role="heading" variant={headlineVariant} color={COLORS.onDark}>
        {'Stay on track.\n'}
        <AppText variant={headlineVariant} color={COLORS.accent}>
          Stay on the road.
        </AppText>
      </AppText>
      <View style={styles.benefits}>
        {BENEFITS.map(({ icon, text }) => (
          <View key={icon} style={styles.benefit}>
            <IconTile icon={icon} variant="accentOnDark" />
            <AppText color={COLORS.onDark} style={styles.benefitText}>
              {text}
            </AppText>
          </View>
        ))}
      </View>
      {hasSessionExpired && (
        <Notice
          variant="onDark"
          icon="lock-closed"
          message="Your session has ended. Sign in again to pick up where you left off."
        />
      )}
      <Button
        label="Continue with email"
        icon="mail-outline"
        variant="primaryOnDark"
        onPress={() => navigation.navigate(ROUTES.SIGN_IN_EMAIL)}
      />
      <Footnote text="No password. We email you a one-time code." color={COLORS.onDarkSecondary} />
    </NavyScreenLayout>
  );
}

const styles = StyleSheet.create({
  dial: { top: -75, right: -205 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 10, marginBottom: 'auto' },
  brandName: { fontSize: 22 },
  benefits: { gap: SPACING.section, marginTop: SPACING.xs, marginBottom: SPACING.gutter },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  benefitText: { flex: 1 },
});

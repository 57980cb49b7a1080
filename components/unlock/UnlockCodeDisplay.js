import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { COLORS, RADII, SPACING } from '../../styles/tokens';
import { DATE_FORMATS, formatDate } from '../../utils/dates';
import { formatCode, formatVehicleName, joinDetails, spellCode } from '../../utils/text';
import AppText from '../common/AppText';
import Footnote from '../common/Footnote';
import IconTile from '../common/IconTile';
import Tag from '../common/Tag';

// On a shorter screen the icon would push the Done button out of view.
const MIN_HEIGHT_FOR_ICON = 660;
const MAX_FONT_SIZE = 48;
// Eight of the widest digit and a space, in multiples of the font size.
const CODE_WIDTH_EM = 6.3;
const CODE_MARGIN = 2 * (SPACING.gutter + SPACING.md);

const APPEARANCES = {
  valid: {
    title: 'Your unlock code',
    iconVariant: 'accent',
    codeColor: COLORS.text,
    expiryPrefix: 'Expires',
    tagVariant: 'warning',
    footnote: { icon: 'cloud-offline-outline', text: 'Saved here. Opens without signal.' },
  },
  expired: {
    title: 'This code has expired',
    iconVariant: 'onDark',
    codeColor: COLORS.textMuted,
    expiryPrefix: 'Expired',
    tagVariant: 'neutral',
    footnote: { text: 'It no longer works on your device.' },
  },
};

function getAppearance({ isRefunded }, isExpired) {
  if (isRefunded) return { ...APPEARANCES.expired, title: 'This code was refunded' };
  return isExpired ? APPEARANCES.expired : APPEARANCES.valid;
}

function describeDevice({ vehicle, deviceSerial, vehicleModel }) {
  return vehicle ? joinDetails(formatVehicleName(vehicle), deviceSerial) : vehicleModel;
}

/** `unlockCode` is from `useUnlockCode`, so it can be Home's summary of a code. */
export default function UnlockCodeDisplay({ unlockCode, isExpired }) {
  const { width, height } = useWindowDimensions();
  const appearance = getAppearance(unlockCode, isExpired);
  const fontSize = Math.min(MAX_FONT_SIZE, Math.floor((width - CODE_MARGIN) / CODE_WIDTH_EM));
  const spokenCode = spellCode(unlockCode.code);
  const expiry = formatDate(unlockCode.expiresAt, DATE_FORMATS.weekdayTime);
  useAnnouncement(`${appearance.title}: ${spokenCode}`);

  return (
    <View style={styles.display}>
      <View style={styles.heading}>
        {height >= MIN_HEIGHT_FOR_ICON && (
          <IconTile icon="key" variant={appearance.iconVariant} size={64} />
        )}
        <AppText
          role="heading"
          variant="title"
          color={COLORS.onDark}
          isCentered
          style={styles.title}
        >
          {appearance.title}
        </AppText>
        <AppText color={COLORS.onDarkSecondary} isCentered>
          {describeDevice(unlockCode)}
        </AppText>
      </View>
      <View style={styles.card}>
        <AppText
          aria-label={spokenCode}
          variant="amount"
          color={appearance.codeColor}
          allowFontScaling={false}
          style={[styles.code, { fontSize }, isExpired && styles.expiredCode]}
        >
          {formatCode(unlockCode.code)}
        </AppText>
        <Tag
          icon="time"
          variant={appearance.tagVariant}
          label={`${appearance.expiryPrefix} ${expiry}`}
        />
      </View>
      <Footnote {...appearance.footnote} color={COLORS.onDarkSecondary} />
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg },
  heading: { alignItems: 'center', gap: 2 },
  title: { marginTop: SPACING.md },
  card: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xl,
    borderRadius: RADII.hero,
    backgroundColor: COLORS.surface,
  },
  code: { lineHeight: 60, letterSpacing: 1.5 },
  expiredCode: { textDecorationLine: 'line-through' },
});

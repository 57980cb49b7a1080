import { StyleSheet, View } from 'react-native';
import { SERVICE_LABELS } from '../../constants/services';
import { useHome } from '../../hooks/useHome';
import { COLORS, RADII, SPACING } from '../../styles/tokens';
import { formatRelativeDay } from '../../utils/appointments';
import { DATE_FORMATS, formatCentreTime } from '../../utils/dates';
import { formatFullName } from '../../utils/text';
import AppText from '../common/AppText';
import DialRings from '../common/DialRings';
import NavyGradient from '../common/NavyGradient';

/** A ticket with the visit on its navy head and `children` on its white body. */
export default function VisitPass({ appointment, now, children }) {
  const client = useHome().data?.client;
  const { service, startsAt, timeZoneLabel, centre } = appointment;
  const time = formatCentreTime(startsAt, DATE_FORMATS.time);

  return (
    <View style={styles.pass}>
      <NavyGradient accessible style={styles.head}>
        <DialRings size={190} style={styles.dial} />
        <AppText variant="label" color={COLORS.accent}>
          {SERVICE_LABELS[service]}
        </AppText>
        <AppText variant="section" color={COLORS.onDark}>
          {`${formatRelativeDay(startsAt, now)}, ${time} ${timeZoneLabel}`}
        </AppText>
        <AppText color={COLORS.onDarkSecondary} numberOfLines={1}>
          {centre.name}
        </AppText>
        <AppText color={COLORS.onDarkSecondary} numberOfLines={1}>
          {client && formatFullName(client)}
        </AppText>
      </NavyGradient>
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pass: {
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADII.hero,
    backgroundColor: COLORS.surface,
    overflow: 'hidden',
  },
  head: { gap: 2, padding: SPACING.gutter, overflow: 'hidden' },
  dial: { top: -60, right: -45 },
  body: { alignItems: 'center', gap: SPACING.md, padding: SPACING.xl },
});

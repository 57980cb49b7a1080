import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SHADOWS, SPACING } from '../../styles/tokens';
import { formatDate } from '../../utils/dates';
import { getGaugeReading } from '../../utils/programTerm';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import NavyGradient from '../common/NavyGradient';
import Gauge from './Gauge';

function TermDate({ label, date, textAlign }) {
  return (
    <View accessible style={styles.date}>
      <AppText variant="caption" color={COLORS.onDarkSecondary} style={{ textAlign }}>
        {label}
      </AppText>
      <AppText variant="strong" color={COLORS.onDark} style={{ textAlign }}>
        {date ? formatDate(date) : 'No end date'}
      </AppText>
    </View>
  );
}

export default function TermHero({ term }) {
  const { status, startDate, endDate } = term;
  const { fraction, value, icon, caption } = getGaugeReading(term);
  const color = status === 'ended' ? COLORS.onDarkSuccess : COLORS.accent;

  return (
    <View style={styles.shadow}>
      <NavyGradient style={styles.card}>
        <Gauge fraction={fraction} color={color}>
          {icon ? (
            <Icon name={icon} size={42} color={color} style={styles.icon} />
          ) : (
            <AppText variant="amount" color={COLORS.onDark}>
              {value}
            </AppText>
          )}
          <AppText color={COLORS.onDarkSecondary} maxFontSizeMultiplier={1.3}>
            {caption}
          </AppText>
        </Gauge>
        {status === 'not_set' ? (
          <AppText color={COLORS.onDark} isCentered>
            We add your dates from your court order or DMV notice, and tell you as soon as we do.
          </AppText>
        ) : (
          <View style={styles.dates}>
            <TermDate label={status === 'upcoming' ? 'Starts' : 'Started'} date={startDate} />
            <TermDate
              label={status === 'ended' ? 'Ended' : 'Expected end'}
              date={endDate}
              textAlign="right"
            />
          </View>
        )}
      </NavyGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: RADII.hero, boxShadow: SHADOWS.hero },
  card: {
    gap: SPACING.md,
    padding: SPACING.gutter,
    paddingTop: SPACING.xl,
    borderRadius: RADII.hero,
    overflow: 'hidden',
  },
  icon: { marginBottom: SPACING.xs },
  dates: { flexDirection: 'row', gap: SPACING.md },
  date: { flex: 1 },
});

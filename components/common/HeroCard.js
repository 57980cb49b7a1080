import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SHADOWS, SPACING } from '../../styles/tokens';
import AppText from './AppText';
import DialRings from './DialRings';
import NavyGradient from './NavyGradient';

/** The navy card: a gold `label` with an optional `tag`, a `title`, a `description`, then `children`. */
export default function HeroCard({
  label,
  tag,
  title,
  titleVariant = 'title',
  description,
  children,
}) {
  return (
    <View style={styles.shadow}>
      <NavyGradient style={styles.card}>
        <DialRings size={250} style={styles.dial} />
        {title && (
          <View style={styles.summary}>
            <View style={styles.labelRow}>
              <AppText variant="label" color={COLORS.accent}>
                {label}
              </AppText>
              {tag}
            </View>
            <AppText variant={titleVariant} color={COLORS.onDark}>
              {title}
            </AppText>
            {description && <AppText color={COLORS.onDarkSecondary}>{description}</AppText>}
          </View>
        )}
        {children}
      </NavyGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: RADII.hero, boxShadow: SHADOWS.hero },
  card: { gap: SPACING.lg, padding: SPACING.gutter, borderRadius: RADII.hero, overflow: 'hidden' },
  dial: { top: -85, right: -85 },
  summary: { gap: 2 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    marginBottom: 2,
  },
});

import { StyleSheet, View } from 'react-native';
import { SERVICE_LABELS } from '../../constants/services';
import { COLORS, SPACING } from '../../styles/tokens';
import { formatDistance } from '../../utils/geography';
import { getOpeningStatus } from '../../utils/openingHours';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Tag from '../common/Tag';
import Touchable from '../common/Touchable';

/** A centre in a list. `children` are actions, which go under the pressable summary. */
export default function CentreCard({ centre, now, onPress, children }) {
  const { isOpen, label: openingLabel } = getOpeningStatus(centre, now);
  const distance = centre.distanceKm === undefined ? null : formatDistance(centre.distanceKm);
  const services = centre.services.map((service) => SERVICE_LABELS[service]).join(', ');
  const spokenParts = [centre.name, distance, centre.addressText, openingLabel, services];

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={spokenParts.filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.summary}
      >
        <View style={styles.titleRow}>
          <AppText variant="button" style={styles.name}>
            {centre.name}
          </AppText>
          {distance && (
            <AppText variant="strong" color={COLORS.primary}>
              {distance}
            </AppText>
          )}
        </View>
        <AppText variant="caption">{centre.addressText}</AppText>
        <View style={styles.tags}>
          <Tag label={openingLabel} variant={isOpen ? 'success' : 'warning'} />
          <Tag label={services} />
        </View>
      </Touchable>
      {children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 0, paddingVertical: 0 },
  summary: { gap: 2, padding: SPACING.lg },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  name: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
  actions: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg, marginTop: -SPACING.xs },
});

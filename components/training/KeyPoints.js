import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../styles/tokens';
import AppText from '../common/AppText';
import Card from '../common/Card';
import SectionHeader from '../common/SectionHeader';

/** The lines of a video's `summary`. Renders nothing when it is empty. */
export default function KeyPoints({ summary }) {
  const lines = summary.split(/\s*\n\s*/).filter(Boolean);
  if (lines.length === 0) return null;

  return (
    <>
      <SectionHeader title="Key points" />
      <Card>
        {lines.map((line, index) => (
          <View key={index} accessible style={styles.point}>
            <AppText variant="strong" color={COLORS.primary} style={styles.number}>
              {index + 1}
            </AppText>
            <AppText style={styles.text}>{line}</AppText>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: SPACING.sm },
  number: { minWidth: SPACING.lg },
  text: { flex: 1 },
});

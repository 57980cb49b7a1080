import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens';
import AppText from './AppText';

export default function SectionHeader({ title, detail }) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      {detail ? <AppText variant="caption">{detail}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});

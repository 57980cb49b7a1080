import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens';
import AppText from './AppText';

/** The large title of a tab, with an optional `caption` above it and an `action` beside it. */
export default function TabHeader({ title, caption, action }) {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        {caption && (
          <AppText variant="caption" numberOfLines={1}>
            {caption}
          </AppText>
        )}
        <AppText role="heading" variant="title" numberOfLines={1}>
          {title}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
  text: { flexGrow: 1, maxWidth: '100%' },
});

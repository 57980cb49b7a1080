import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPACING } from '../../styles/tokens';
import ListRow from './ListRow';
import Tag from './Tag';

// On a narrower screen, or with larger text, a tag beside the title would break its words.
const MIN_WIDTH_FOR_TRAILING_TAG = 375;

/** A ListRow with the Tag props `tag`, if given, beside its text or under it. */
export default function TaggedRow({ tag, ...rowProps }) {
  const { width, fontScale } = useWindowDimensions();

  if (!tag) return <ListRow {...rowProps} />;
  if (width / fontScale >= MIN_WIDTH_FOR_TRAILING_TAG) {
    return <ListRow {...rowProps} trailing={<Tag {...tag} />} />;
  }
  return (
    <ListRow {...rowProps}>
      <Tag {...tag} style={styles.stackedTag} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  stackedTag: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});

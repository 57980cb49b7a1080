import { StyleSheet, useWindowDimensions } from 'react-native';
import { DOCUMENT_TYPES } from '../../constants/documentTypes';
import { SPACING } from '../../styles/tokens';
import ListRow from '../common/ListRow';
import Tag from '../common/Tag';

// On a narrower screen, or with larger text, a tag beside the title would break its words.
const MIN_WIDTH_FOR_TRAILING_TAG = 340;

/** A document type with its status `tag`. Other props go to the ListRow. */
export default function StatusRow({ type, tag, subtitle, ...rowProps }) {
  const { width, fontScale } = useWindowDimensions();
  const { label, icon } = DOCUMENT_TYPES[type];
  const isTagTrailing = width / fontScale >= MIN_WIDTH_FOR_TRAILING_TAG;

  return (
    <ListRow
      title={label}
      subtitle={subtitle}
      icon={icon}
      variant={tag.variant}
      trailing={isTagTrailing ? <Tag label={tag.label} variant={tag.variant} /> : undefined}
      aria-label={[label, tag.label, subtitle].filter(Boolean).join(', ')}
      {...rowProps}
    >
      {!isTagTrailing && <Tag label={tag.label} variant={tag.variant} style={styles.stackedTag} />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  stackedTag: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});

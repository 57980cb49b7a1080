import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../styles/tokens';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import Sheet from '../common/Sheet';
import Touchable from '../common/Touchable';
import FullImage from './FullImage';
import PrivateImage from './PrivateImage';

/** The photographed pages in upload order. Pressing a page enlarges it. */
export default function PageGrid({ files, isDisabled, onRemove }) {
  // The page stays set while the sheet closes, so that its content does not vanish first.
  const [preview, setPreview] = useState({ isOpen: false });
  const pageWidth = files.length === 1 ? '100%' : '48%';

  return (
    <View style={styles.grid}>
      {files.map((file, index) => (
        <Card key={file.uri} style={[styles.page, { width: pageWidth }]}>
          <Touchable
            aria-label={`Enlarge page ${index + 1}`}
            onPress={() => setPreview({ isOpen: true, uri: file.uri, title: `Page ${index + 1}` })}
          >
            <PrivateImage uri={file.uri} accessible={false} style={styles.thumbnail} />
          </Touchable>
          <View style={styles.caption}>
            <AppText variant="captionStrong" style={styles.pageNumber}>
              Page {index + 1}
            </AppText>
            <IconButton
              icon="trash-outline"
              variant="plain"
              color={COLORS.textMuted}
              accessibilityLabel={`Remove page ${index + 1}`}
              isDisabled={isDisabled}
              onPress={() => onRemove(file)}
            />
          </View>
        </Card>
      ))}
      <Sheet
        isOpen={preview.isOpen}
        title={preview.title}
        onClose={() => setPreview({ ...preview, isOpen: false })}
      >
        <FullImage uri={preview.uri} accessibilityLabel={`Photo of ${preview.title}`} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.section,
  },
  page: { gap: 0, paddingHorizontal: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: 0 },
  thumbnail: { aspectRatio: 1 },
  caption: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.sm },
  pageNumber: { flex: 1 },
});

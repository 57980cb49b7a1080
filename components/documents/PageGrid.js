import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../styles/tokens';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import Sheet from '../common/Sheet';
import Touchable from '../common/Touchable';
import FullImage from './FullImage';
import PrivateImage from './PrivateImage';

/** The photographed pages in upload order. Pressing a page enlarges it. */
export default function PageGrid({ files, isDisabled, onChange }) {
  // The page stays set while the sheet closes, so that its content does not vanish first.
  const [preview, setPreview] = useState({ isOpen: false, index: 0 });
  const pageWidth = files.length === 1 ? '100%' : '48%';
  const closePreview = () => setPreview({ ...preview, isOpen: false });

  function movePageEarlier(index) {
    onChange([
      ...files.slice(0, index - 1),
      files[index],
      files[index - 1],
      ...files.slice(index + 1),
    ]);
    closePreview();
  }

  return (
    <View style={styles.grid}>
      {files.map((file, index) => (
        <Card key={file.uri} style={[styles.page, { width: pageWidth }]}>
          <Touchable
            aria-label={`Enlarge page ${index + 1}`}
            onPress={() => setPreview({ isOpen: true, index, uri: file.uri })}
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
              onPress={() => onChange(files.filter((other) => other !== file))}
            />
          </View>
        </Card>
      ))}
      <Sheet isOpen={preview.isOpen} title={`Page ${preview.index + 1}`} onClose={closePreview}>
        <FullImage uri={preview.uri} accessibilityLabel={`Photo of page ${preview.index + 1}`} />
        {preview.index > 0 && (
          <Button
            label={`Move before page ${preview.index}`}
            icon="swap-horizontal"
            variant="secondary"
            isDisabled={isDisabled}
            onPress={() => movePageEarlier(preview.index)}
          />
        )}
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

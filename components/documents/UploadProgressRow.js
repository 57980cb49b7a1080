import { StyleSheet, View } from 'react-native';
import { DOCUMENT_TYPES } from '../../constants/documentTypes';
import { useDocumentUploads } from '../../context/DocumentUploadContext';
import { COLORS, SPACING } from '../../styles/tokens';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';
import ProgressBar from '../common/ProgressBar';

export default function UploadProgressRow({ upload, ...rowProps }) {
  const { cancelUpload } = useDocumentUploads();
  const { noun } = DOCUMENT_TYPES[upload.type];

  return (
    <ListRow
      {...rowProps}
      trailing={
        <View style={styles.cancel}>
          <IconButton
            icon="close-circle"
            variant="plain"
            color={COLORS.textMuted}
            accessibilityLabel={`Cancel ${noun} upload`}
            onPress={() => cancelUpload(upload)}
          />
        </View>
      }
    >
      <View style={styles.progress}>
        <ProgressBar
          fraction={upload.sentFraction}
          accessibilityLabel={`Uploading ${noun}`}
          style={styles.bar}
        />
        <AppText aria-hidden variant="caption" style={styles.percent}>
          {Math.round(upload.sentFraction * 100)}%
        </AppText>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  bar: { flex: 1 },
  percent: { minWidth: 34, textAlign: 'right' },
  cancel: { marginHorizontal: -SPACING.sm },
});

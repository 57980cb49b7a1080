import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  DOCUMENT_STATUS_TAGS,
  DOCUMENT_TYPES,
  FAILED_UPLOAD_TAG,
} from '../../constants/documentTypes';
import { useIsOffline } from '../../hooks/useIsOffline';
import { COLORS, SIZES, SPACING } from '../../styles/tokens';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Notice from '../common/Notice';
import Tag from '../common/Tag';
import TextButton from '../common/TextButton';
import IdPreview from './IdPreview';
import PickerNotice from './PickerNotice';
import UploadFailure from './UploadFailure';
import UploadProgressRow from './UploadProgressRow';

/** A side of the ID that has an `upload`, a stored `record`, or both. */
export default function IdPhotoCard({ type, title, record, upload, picker, onRetake }) {
  const isOffline = useIsOffline();
  const isUploading = upload && !upload.error;

  return (
    <Card>
      <IdPreview type={type} record={record} upload={upload} />
      {isUploading ? (
        <UploadProgressRow upload={upload} title={title} style={styles.statusRow} />
      ) : (
        <View style={styles.statusRow}>
          <View style={styles.status}>
            <AppText variant="strong">{title}</AppText>
            <Tag {...(upload ? FAILED_UPLOAD_TAG : DOCUMENT_STATUS_TAGS[record.status])} />
          </View>
          {picker.isPending ? (
            <ActivityIndicator aria-label="Preparing photo" color={COLORS.primary} />
          ) : (
            <TextButton
              label="Retake"
              accessibilityLabel={`Retake ${DOCUMENT_TYPES[type].noun}`}
              isDisabled={isOffline}
              onPress={onRetake}
            />
          )}
        </View>
      )}
      {!upload && record.rejectReason && <Notice variant="danger" message={record.rejectReason} />}
      <PickerNotice error={picker.error} />
      {upload?.error && <UploadFailure upload={upload} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  statusRow: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginVertical: -SPACING.sm,
    paddingVertical: 0,
  },
  status: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
});

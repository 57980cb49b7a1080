import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  DOCUMENT_STATUS_TAGS,
  DOCUMENT_TYPES,
  FAILED_UPLOAD_TAG,
} from '../../constants/documentTypes';
import { ROUTES } from '../../constants/routes';
import { SIZES } from '../../styles/tokens';
import Card from '../common/Card';
import Notice from '../common/Notice';
import RowGroup from '../common/RowGroup';
import SubmitButton from '../common/SubmitButton';
import DocumentRow from './DocumentRow';
import StatusRow from './StatusRow';
import UploadFailure from './UploadFailure';
import UploadProgressRow from './UploadProgressRow';

function FailedUploadCard({ upload }) {
  return (
    <Card>
      <StatusRow type={upload.type} tag={FAILED_UPLOAD_TAG} style={styles.cardRow} />
      <UploadFailure upload={upload} />
    </Card>
  );
}

function RejectedDocumentCard({ record }) {
  const navigation = useNavigation();
  const uploadParams = { documentType: record.type, replacesId: record.id };

  return (
    <Card>
      <DocumentRow record={record} style={styles.cardRow} />
      <Notice variant="danger" message={record.rejectReason} />
      <SubmitButton
        label="Upload again"
        accessibilityLabel={`Upload ${DOCUMENT_TYPES[record.type].noun} again`}
        icon="cloud-upload-outline"
        isCompact
        offlineReason="Reconnect to upload."
        onPress={() => navigation.navigate(ROUTES.DOCUMENT_UPLOAD, uploadParams)}
      />
    </Card>
  );
}

function MissingDocumentRow({ type }) {
  const navigation = useNavigation();

  return (
    <StatusRow
      type={type}
      tag={DOCUMENT_STATUS_TAGS.missing}
      subtitle="Add a photo or PDF"
      onPress={() => navigation.navigate(ROUTES.DOCUMENT_UPLOAD, { documentType: type })}
    />
  );
}

function EntryRow({ entry: { type, record, upload } }) {
  const { label, icon } = DOCUMENT_TYPES[type];
  if (upload) return <UploadProgressRow upload={upload} title={label} icon={icon} />;
  return record ? <DocumentRow record={record} /> : <MissingDocumentRow type={type} />;
}

function hasProblem({ record, upload }) {
  return upload ? Boolean(upload.error) : record?.status === 'rejected';
}

/**
 * A card for each rejected document or failed upload, then one group of rows for the rest.
 * @param {{ entries: import('../../utils/documentEntries').DocumentEntry[] }} props
 */
export default function DocumentEntries({ entries }) {
  const rowEntries = entries.filter((entry) => !hasProblem(entry));

  return (
    <>
      {entries
        .filter(hasProblem)
        .map(({ key, record, upload }) =>
          upload ? (
            <FailedUploadCard key={key} upload={upload} />
          ) : (
            <RejectedDocumentCard key={key} record={record} />
          ),
        )}
      {rowEntries.length > 0 && (
        <RowGroup>
          {rowEntries.map((entry) => (
            <EntryRow key={entry.key} entry={entry} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cardRow: { minHeight: SIZES.touchTarget, paddingVertical: 0 },
});

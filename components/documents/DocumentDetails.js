import { getDocumentFilePath } from '../../api/documents';
import { DOCUMENT_STATUS_TAGS, DOCUMENT_TYPES } from '../../constants/documentTypes';
import { useShareFile } from '../../hooks/useShareFile';
import { formatDate } from '../../utils/dates';
import { createFileName, formatFileSize, PDF_MIME_TYPE } from '../../utils/documents';
import { joinDetails } from '../../utils/text';
import Card from '../common/Card';
import DetailRow from '../common/DetailRow';
import Footnote from '../common/Footnote';
import Notice from '../common/Notice';
import RowGroup from '../common/RowGroup';
import SubmitButton from '../common/SubmitButton';
import Tag from '../common/Tag';
import DocumentImageLoader from './DocumentImageLoader';
import FullImage from './FullImage';
import PdfPreview from './PdfPreview';

export default function DocumentDetails({ record }) {
  const shareFile = useShareFile();
  const { label, noun } = DOCUMENT_TYPES[record.type];
  const isPdf = record.mime === PDF_MIME_TYPE;
  const fileName = createFileName(label, record.mime);

  function handleOpen() {
    shareFile.mutate({ path: getDocumentFilePath(record.id), fileName, mimeType: record.mime });
  }

  return (
    <>
      {record.status === 'rejected' && <Notice variant="danger" message={record.rejectReason} />}
      {record.status === 'uploaded' && (
        <Notice icon="time" message="We have it. We'll tell you once staff have checked it." />
      )}
      <Card>
        {isPdf ? (
          <PdfPreview caption={fileName} />
        ) : (
          <DocumentImageLoader record={record}>
            {(uri) => <FullImage uri={uri} accessibilityLabel={`Photo of ${noun}`} />}
          </DocumentImageLoader>
        )}
        <SubmitButton
          label="Open or share"
          icon="share-outline"
          variant="secondary"
          isCompact
          isLoading={shareFile.isPending}
          offlineReason="Reconnect to open this file."
          onPress={handleOpen}
        />
      </Card>
      <RowGroup>
        <DetailRow label="Status">
          <Tag {...DOCUMENT_STATUS_TAGS[record.status]} />
        </DetailRow>
        <DetailRow label="Sent" value={formatDate(record.uploadedAt)} />
        {record.reviewedAt && <DetailRow label="Checked" value={formatDate(record.reviewedAt)} />}
        <DetailRow
          label="File"
          value={joinDetails(isPdf ? 'PDF' : 'Photo', formatFileSize(record.sizeBytes))}
        />
      </RowGroup>
      <Footnote icon="lock-closed-outline" text="Only you and program staff can see this." />
    </>
  );
}

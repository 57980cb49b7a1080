import MessageCard from '../../components/common/MessageCard';
import Notice from '../../components/common/Notice';
import QueryFallback from '../../components/common/QueryFallback';
import ScreenLayout from '../../components/common/ScreenLayout';
import Skeleton from '../../components/common/Skeleton';
import SubmitButton from '../../components/common/SubmitButton';
import DocumentDetails from '../../components/documents/DocumentDetails';
import { DOCUMENT_TYPES } from '../../constants/documentTypes';
import { ROUTES } from '../../constants/routes';
import { useCanUploadDocuments, useDocuments } from '../../hooks/useDocuments';
import { isSuperseded } from '../../utils/documents';

const UPLOAD_BUTTONS = {
  uploaded: { label: 'Replace', variant: 'secondary' },
  approved: { label: 'Upload a newer one', variant: 'secondary' },
  rejected: { label: 'Upload again', variant: 'primary' },
};

export default function DocumentScreen({ navigation, route }) {
  const documentsQuery = useDocuments();
  const canUpload = useCanUploadDocuments();
  const record = documentsQuery.data?.find(({ id }) => id === route.params.documentId);

  if (!record) {
    return (
      <ScreenLayout title="Document" isRefreshable>
        {documentsQuery.data ? (
          <MessageCard
            icon="documents-outline"
            title="This document was replaced"
            message="A newer upload has taken its place."
            actionLabel="Back to documents"
            onAction={() => navigation.goBack()}
          />
        ) : (
          <QueryFallback
            query={documentsQuery}
            subject="this document"
            skeleton={<Skeleton blockHeights={[270]} />}
          />
        )}
      </ScreenLayout>
    );
  }

  const isEarlierVersion = isSuperseded(record, documentsQuery.data);
  const uploadParams = { documentType: record.type, replacesId: record.id };
  const footer = canUpload && !isEarlierVersion && (
    <SubmitButton
      {...UPLOAD_BUTTONS[record.status]}
      icon="cloud-upload-outline"
      offlineReason="Reconnect to upload."
      onPress={() => navigation.replace(ROUTES.DOCUMENT_UPLOAD, uploadParams)}
    />
  );

  return (
    <ScreenLayout title={DOCUMENT_TYPES[record.type].label} footer={footer} isRefreshable>
      {isEarlierVersion && (
        <Notice message="You have sent a newer one. We keep this for your records." />
      )}
      <DocumentDetails record={record} />
    </ScreenLayout>
  );
}

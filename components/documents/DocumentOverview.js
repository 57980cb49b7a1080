import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import { useDocumentUploads } from '../../context/DocumentUploadContext';
import { listOptionalEntries, listTypeEntries } from '../../utils/documentEntries';
import { isSuperseded, listRequiredDocumentTypes, sortTypesByUrgency } from '../../utils/documents';
import SectionHeader from '../common/SectionHeader';
import SubmitButton from '../common/SubmitButton';
import ApprovalSummary from './ApprovalSummary';
import DocumentEntries from './DocumentEntries';
import DocumentRows from './DocumentRows';

export default function DocumentOverview({ documents, settings }) {
  const navigation = useNavigation();
  const { uploads } = useDocumentUploads();
  const requiredTypes = sortTypesByUrgency(listRequiredDocumentTypes(settings), documents);
  const optionalEntries = listOptionalEntries(requiredTypes, documents, uploads);
  const supersededDocuments = documents.filter((record) => isSuperseded(record, documents));

  return (
    <>
      <ApprovalSummary types={requiredTypes} documents={documents} />
      <DocumentEntries entries={listTypeEntries(requiredTypes, documents, uploads)} />
      {optionalEntries.length > 0 && <SectionHeader title="Other documents" />}
      <DocumentEntries entries={optionalEntries} />
      <SubmitButton
        label="Add another document"
        icon="add"
        variant="secondary"
        isCompact
        offlineReason="Reconnect to upload."
        onPress={() => navigation.navigate(ROUTES.DOCUMENT_UPLOAD, { documentType: 'other' })}
      />
      {supersededDocuments.length > 0 && (
        <>
          <SectionHeader title="Earlier versions" />
          <DocumentRows documents={supersededDocuments} />
        </>
      )}
    </>
  );
}

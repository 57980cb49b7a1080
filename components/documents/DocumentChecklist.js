import { useDocumentUploads } from '../../context/DocumentUploadContext';
import { useDocuments } from '../../hooks/useDocuments';
import { listTypeEntries } from '../../utils/documentEntries';
import QueryView from '../common/QueryView';
import Skeleton from '../common/Skeleton';
import DocumentEntries from './DocumentEntries';

/** The status of each document type in `types`, with a way to upload it. */
export default function DocumentChecklist({ types }) {
  const { uploads } = useDocumentUploads();

  return (
    <QueryView
      query={useDocuments()}
      subject="your documents"
      skeleton={<Skeleton rowCount={types.length} />}
    >
      {(documents) => <DocumentEntries entries={listTypeEntries(types, documents, uploads)} />}
    </QueryView>
  );
}

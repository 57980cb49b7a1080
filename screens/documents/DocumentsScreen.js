import Notice from '../../components/common/Notice';
import QueryView from '../../components/common/QueryView';
import ScreenLayout from '../../components/common/ScreenLayout';
import Skeleton from '../../components/common/Skeleton';
import DocumentOverview from '../../components/documents/DocumentOverview';
import DocumentRows from '../../components/documents/DocumentRows';
import { useCanUploadDocuments, useDocuments } from '../../hooks/useDocuments';
import { useProgramSettings } from '../../hooks/useProgramSettings';

const CLOSED_MESSAGE = "Your account is closed, so there's nothing more to upload.";
const CLOSED_EMPTY_STATE = {
  icon: 'documents-outline',
  title: 'No documents',
  message: CLOSED_MESSAGE,
};

export default function DocumentsScreen() {
  const canUpload = useCanUploadDocuments();

  return (
    <ScreenLayout title="Documents" isRefreshable>
      <QueryView
        queries={[useDocuments(), useProgramSettings()]}
        subject="your documents"
        skeleton={<Skeleton blockHeights={[70]} rowCount={5} />}
        empty={canUpload ? undefined : CLOSED_EMPTY_STATE}
      >
        {(documents, settings) =>
          canUpload ? (
            <DocumentOverview documents={documents} settings={settings} />
          ) : (
            <>
              <Notice message={CLOSED_MESSAGE} />
              <DocumentRows documents={documents} />
            </>
          )
        }
      </QueryView>
    </ScreenLayout>
  );
}

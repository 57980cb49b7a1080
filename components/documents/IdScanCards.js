import { useState } from 'react';
import { DOCUMENT_TYPES } from '../../constants/documentTypes';
import { useDocumentUploads } from '../../context/DocumentUploadContext';
import { useDocumentPicker } from '../../hooks/useDocumentPicker';
import { useDocuments } from '../../hooks/useDocuments';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useProgramSettings } from '../../hooks/useProgramSettings';
import { findNewestDocument } from '../../utils/documents';
import Footnote from '../common/Footnote';
import Notice from '../common/Notice';
import QueryView from '../common/QueryView';
import RowGroup from '../common/RowGroup';
import Sheet from '../common/Sheet';
import Skeleton from '../common/Skeleton';
import IdCaptureCard from './IdCaptureCard';
import IdPhotoCard from './IdPhotoCard';
import SourceRow from './SourceRow';

function IdSide({ type, title, documents, limits }) {
  const { uploads, startUpload } = useDocumentUploads();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const picker = useDocumentPicker({
    type,
    limits,
    isIdScan: true,
    onPick: (files) => startUpload({ type, files }),
  });
  const record = findNewestDocument(documents, type);
  const upload = uploads.find((item) => item.type === type);
  const hasPhoto = Boolean(record || upload);
  const cardProps = { type, title, picker };
  const openSheet = () => setIsSheetOpen(true);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      {hasPhoto ? (
        <IdPhotoCard {...cardProps} record={record} upload={upload} onRetake={openSheet} />
      ) : (
        <IdCaptureCard {...cardProps} onChooseFile={openSheet} />
      )}
      <Sheet isOpen={isSheetOpen} onClose={closeSheet} title={DOCUMENT_TYPES[type].label}>
        <RowGroup>
          {hasPhoto && <SourceRow source="camera" picker={picker} onPress={closeSheet} />}
          <SourceRow source="library" picker={picker} onPress={closeSheet} />
          <SourceRow source="files" picker={picker} onPress={closeSheet} />
        </RowGroup>
      </Sheet>
    </>
  );
}

/** The front and the back of the ID. Each photo uploads as soon as it is taken. */
export default function IdScanCards() {
  const isOffline = useIsOffline();

  return (
    <QueryView
      queries={[useDocuments(), useProgramSettings()]}
      subject="your ID"
      skeleton={<Skeleton blockHeights={[210, 210]} rowCount={0} />}
    >
      {(documents, { limits }) => (
        <>
          {isOffline && (
            <Notice variant="neutral" icon="cloud-offline" message="Reconnect to upload your ID." />
          )}
          <IdSide type="id_front" title="Front" documents={documents} limits={limits} />
          <IdSide type="id_back" title="Back" documents={documents} limits={limits} />
          <Footnote icon="lock-closed-outline" text="Only you and program staff can see this." />
        </>
      )}
    </QueryView>
  );
}

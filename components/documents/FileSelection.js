import { formatFileSize, PDF_MIME_TYPE } from '../../utils/documents';
import { joinDetails } from '../../utils/text';
import Button from '../common/Button';
import Card from '../common/Card';
import Footnote from '../common/Footnote';
import RowGroup from '../common/RowGroup';
import PageGrid from './PageGrid';
import PdfPreview from './PdfPreview';
import PhotoTips from './PhotoTips';
import PickerNotice from './PickerNotice';
import SourceRow from './SourceRow';

function SourceChoice({ picker, maxPageCount, maxBytes }) {
  const pageLimit = maxPageCount > 1 ? `${maxPageCount} photos or one PDF, ` : '';

  return (
    <>
      {picker.error ? <PickerNotice error={picker.error} /> : <PhotoTips />}
      {picker.error?.code === 'FILE_TOO_LARGE' && (
        <Button
          label="Photograph the pages instead"
          icon="camera-outline"
          isCompact
          onPress={() => picker.mutate('camera')}
        />
      )}
      <RowGroup>
        <SourceRow source="camera" picker={picker} />
        <SourceRow source="library" picker={picker} />
        <SourceRow source="files" picker={picker} />
      </RowGroup>
      <Footnote text={`Up to ${pageLimit}${formatFileSize(maxBytes)} in all.`} />
    </>
  );
}

function SelectedPdf({ file, onRemove }) {
  return (
    <Card>
      <PdfPreview caption={joinDetails(file.name, formatFileSize(file.sizeBytes))} />
      <Button
        label="Remove"
        accessibilityLabel={`Remove ${file.name}`}
        icon="trash-outline"
        variant="secondary"
        isCompact
        onPress={onRemove}
      />
    </Card>
  );
}

/** The sources to choose from, then the chosen PDF or the photographed pages. */
export default function FileSelection({ files, picker, maxPageCount, maxBytes, onChange }) {
  if (files.length === 0) {
    return <SourceChoice picker={picker} maxPageCount={maxPageCount} maxBytes={maxBytes} />;
  }
  if (files[0].mimeType === PDF_MIME_TYPE) {
    return <SelectedPdf file={files[0]} onRemove={() => onChange([])} />;
  }

  return (
    <>
      <PageGrid files={files} isDisabled={picker.isPending} onChange={onChange} />
      <PickerNotice error={picker.error} />
      {files.length < maxPageCount && (
        <RowGroup>
          <SourceRow source="camera" picker={picker} title="Add a page" />
          <SourceRow source="library" picker={picker} title="Add from photo library" />
        </RowGroup>
      )}
      {maxPageCount > 1 && <Footnote text={`A document can have up to ${maxPageCount} pages.`} />}
    </>
  );
}

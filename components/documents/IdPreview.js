import { useNavigation } from '@react-navigation/native';
import { DOCUMENT_TYPES } from '../../constants/documentTypes';
import { ROUTES } from '../../constants/routes';
import { PDF_MIME_TYPE } from '../../utils/documents';
import Touchable from '../common/Touchable';
import DocumentImageLoader from './DocumentImageLoader';
import PdfPreview from './PdfPreview';
import PrivateImage from './PrivateImage';

const PREVIEW_HEIGHT = 168;

/** The file that is being uploaded or, without one, the stored document. */
export default function IdPreview({ type, record, upload }) {
  const navigation = useNavigation();
  const { noun } = DOCUMENT_TYPES[type];
  const imageProps = { accessibilityLabel: `Photo of ${noun}`, style: { height: PREVIEW_HEIGHT } };
  const [file] = upload?.files ?? [];

  if ((file?.mimeType ?? record.mime) === PDF_MIME_TYPE) {
    return <PdfPreview caption={file?.name} minHeight={PREVIEW_HEIGHT} />;
  }
  if (file) return <PrivateImage uri={file.uri} {...imageProps} />;

  return (
    <DocumentImageLoader record={record} minHeight={PREVIEW_HEIGHT}>
      {(uri) => (
        <Touchable
          aria-label={`View ${noun}`}
          onPress={() => navigation.navigate(ROUTES.DOCUMENT, { documentId: record.id })}
        >
          <PrivateImage uri={uri} {...imageProps} />
        </Touchable>
      )}
    </DocumentImageLoader>
  );
}

import { useNavigation } from '@react-navigation/native';
import { DOCUMENT_STATUS_TAGS } from '../../constants/documentTypes';
import { ROUTES } from '../../constants/routes';
import { formatShortDate } from '../../utils/dates';
import StatusRow from './StatusRow';

/** A stored document, which opens when it is pressed. */
export default function DocumentRow({ record, style }) {
  const navigation = useNavigation();

  return (
    <StatusRow
      type={record.type}
      tag={DOCUMENT_STATUS_TAGS[record.status]}
      subtitle={`Sent ${formatShortDate(record.uploadedAt)}`}
      onPress={() => navigation.navigate(ROUTES.DOCUMENT, { documentId: record.id })}
      style={style}
    />
  );
}

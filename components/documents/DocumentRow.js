import { useNavigation } from '@react-navigation/native';
import { DOCUMENT_STATUS_TAGS, DOCUMENT_TYPES } from '../../constants/documentTypes';
import { ROUTES } from '../../constants/routes';
import { formatShortDate } from '../../utils/dates';
import ListRow from '../common/ListRow';
import Tag from '../common/Tag';

/** A stored document, which opens when it is pressed. */
export default function DocumentRow({ record, style }) {
  const navigation = useNavigation();
  const { label, icon } = DOCUMENT_TYPES[record.type];
  const tag = DOCUMENT_STATUS_TAGS[record.status];
  const subtitle = `Sent ${formatShortDate(record.uploadedAt)}`;

  return (
    <ListRow
      title={label}
      subtitle={subtitle}
      icon={icon}
      variant={tag.variant}
      trailing={<Tag label={tag.label} variant={tag.variant} />}
      aria-label={`${label}, ${tag.label}, ${subtitle}`}
      onPress={() => navigation.navigate(ROUTES.DOCUMENT, { documentId: record.id })}
      style={style}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { DOCUMENT_STATUS_TAGS, DOCUMENT_TYPES } from '../../constants/documentTypes';
import { ROUTES } from '../../constants/routes';
import ListRow from '../common/ListRow';
import Tag from '../common/Tag';

export default function MissingDocumentRow({ type }) {
  const navigation = useNavigation();
  const { label, icon } = DOCUMENT_TYPES[type];
  const tag = DOCUMENT_STATUS_TAGS.missing;

  return (
    <ListRow
      title={label}
      subtitle="Add a photo or PDF"
      icon={icon}
      variant={tag.variant}
      trailing={<Tag label={tag.label} variant={tag.variant} />}
      aria-label={`${label}, ${tag.label}, Add a photo or PDF`}
      onPress={() => navigation.navigate(ROUTES.DOCUMENT_UPLOAD, { documentType: type })}
    />
  );
}

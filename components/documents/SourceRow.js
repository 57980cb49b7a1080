import { ActivityIndicator } from 'react-native';
import { DOCUMENT_SOURCES } from '../../constants/documentTypes';
import { COLORS } from '../../styles/tokens';
import ListRow from '../common/ListRow';

/** Opens the camera, the photo library or the file browser of a `useDocumentPicker` mutation. */
export default function SourceRow({ source, picker, onPress, ...rowProps }) {
  const isActive = picker.isPending && picker.variables === source;

  function handlePress() {
    onPress?.();
    picker.mutate(source);
  }

  return (
    <ListRow
      {...DOCUMENT_SOURCES[source]}
      {...rowProps}
      aria-busy={isActive}
      disabled={picker.isPending}
      trailing={isActive ? <ActivityIndicator color={COLORS.primary} /> : undefined}
      onPress={handlePress}
    />
  );
}

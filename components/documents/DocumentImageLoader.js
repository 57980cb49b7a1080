import { ActivityIndicator } from 'react-native';
import { useDocumentImage } from '../../hooks/useDocuments';
import { useIsOffline } from '../../hooks/useIsOffline';
import { COLORS } from '../../styles/tokens';
import TextButton from '../common/TextButton';
import PreviewPlaceholder from './PreviewPlaceholder';

/** Downloads the photo of `record`, then renders `children(uri)`. */
export default function DocumentImageLoader({ record, minHeight, children }) {
  const imageQuery = useDocumentImage(record);
  const isOffline = useIsOffline();

  if (imageQuery.data) return children(imageQuery.data);
  if (isOffline) {
    return (
      <PreviewPlaceholder
        icon="cloud-offline-outline"
        message="Reconnect to see this photo."
        minHeight={minHeight}
      />
    );
  }
  if (imageQuery.isError) {
    return (
      <PreviewPlaceholder
        icon="image-outline"
        message="We couldn't load this photo."
        minHeight={minHeight}
      >
        <TextButton label="Try again" onPress={() => imageQuery.refetch()} />
      </PreviewPlaceholder>
    );
  }
  return (
    <PreviewPlaceholder minHeight={minHeight}>
      <ActivityIndicator aria-label="Loading photo" color={COLORS.primary} />
    </PreviewPlaceholder>
  );
}

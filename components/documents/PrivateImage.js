import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { COLORS, RADII } from '../../styles/tokens';

/** A document photo. expo-image's cache would keep a copy after sign-out, so it is turned off. */
export default function PrivateImage({ uri, style, ...imageProps }) {
  return (
    <Image
      accessible
      source={{ uri }}
      cachePolicy="none"
      contentFit="contain"
      style={[styles.image, style]}
      {...imageProps}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', borderRadius: RADII.input, backgroundColor: COLORS.divider },
});

import { useState } from 'react';
import PrivateImage from './PrivateImage';

const INITIAL_ASPECT_RATIO = 4 / 3;

/** A photo at the container's width, in its own proportions. */
export default function FullImage(imageProps) {
  const [aspectRatio, setAspectRatio] = useState(INITIAL_ASPECT_RATIO);

  return (
    <PrivateImage
      {...imageProps}
      style={{ aspectRatio }}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
    />
  );
}

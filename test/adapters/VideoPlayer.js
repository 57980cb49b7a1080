import { View } from 'react-native';

/** A test drives it with `fireEvent(player, 'sample', sample)` and `statusChange`. */
export default function VideoPlayer(props) {
  return <View testID="video-player" {...props} />;
}

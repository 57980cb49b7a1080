import { Pressable } from 'react-native';
import { PRESSED_STYLE } from '../../styles/tokens';

/** A Pressable with the app's press feedback and, by default, the button role. */
export default function Touchable({ role = 'button', disabled, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      // Android leaves the view disabled when this changes from true to undefined.
      disabled={Boolean(disabled)}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
      {...pressableProps}
    />
  );
}

import Ionicons from '@expo/vector-icons/Ionicons';
import { COLORS } from '../../styles/tokens';

/** Decorative: the text or control beside it carries the meaning. */
export default function Icon({ name, size = 20, color = COLORS.text, style }) {
  return <Ionicons aria-hidden name={name} size={size} color={color} style={style} />;
}

import { LinearGradient } from 'expo-linear-gradient';
import { HERO_GRADIENT } from '../../styles/tokens';

export default function NavyGradient(viewProps) {
  return (
    <LinearGradient
      colors={HERO_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      {...viewProps}
    />
  );
}

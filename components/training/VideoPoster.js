import { StyleSheet } from 'react-native';
import { SPACING } from '../../styles/tokens';
import DialRings from '../common/DialRings';
import NavyGradient from '../common/NavyGradient';

/** The navy dial that takes the place of a video, with `children` centred on it. */
export default function VideoPoster({ style, children }) {
  return (
    <NavyGradient style={[styles.poster, style]}>
      <DialRings size={280} />
      {children}
    </NavyGradient>
  );
}

const styles = StyleSheet.create({
  poster: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.lg,
    overflow: 'hidden',
  },
});

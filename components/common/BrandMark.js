import Svg, { G, Path } from 'react-native-svg';
import { COLORS } from '../../styles/tokens';

/** The gauge arc around a tick, for navy surfaces. */
export default function BrandMark({ size = 40 }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <G fill="none" strokeWidth={9} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M21.7 80.3A40 40 0 1 1 78.3 80.3" stroke={COLORS.onDarkBorder} />
        <Path d="M21.7 80.3A40 40 0 0 1 78.3 23.7" stroke={COLORS.accent} />
        <Path d="M35 54L46 65L66 42" stroke={COLORS.onDark} />
      </G>
    </Svg>
  );
}

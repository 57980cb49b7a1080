import { create as createQrCode } from 'qrcode';
import Svg, { Path } from 'react-native-svg';
import { COLORS } from '../../styles/tokens';

/** One unit square for each dark module. `data` is in row-major order. */
function createModulePath({ data, size }) {
  const squares = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  );
  return squares.join('');
}

export default function QrCode({ value, size }) {
  const { modules } = createQrCode(value);

  return (
    <Svg width={size} height={size} viewBox={`0 0 ${modules.size} ${modules.size}`}>
      <Path d={createModulePath(modules)} fill={COLORS.navy} />
    </Svg>
  );
}

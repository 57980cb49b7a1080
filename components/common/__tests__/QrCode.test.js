import { render, screen } from '@testing-library/react-native';
import { create as createQrCode } from 'qrcode';
import { Path } from 'react-native-svg';
import QrCode from '../QrCode';

it('draws exactly the dark modules of the symbol', () => {
  const { modules } = createQrCode('048213');

  render(<QrCode value="048213" size={180} />);

  const squares = screen.UNSAFE_getByType(Path).props.d.matchAll(/M(\d+) (\d+)/g);
  const drawnModules = Array.from(squares, ([, x, y]) => modules.get(Number(y), Number(x)));
  expect(drawnModules).toEqual([...modules.data].filter(Boolean));
});

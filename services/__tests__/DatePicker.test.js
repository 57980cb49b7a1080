import { runInThisContext } from 'node:vm';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { NavigationContainer } from '@react-navigation/native';
import { act, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import SheetProvider from '../../components/common/SheetProvider';
import { AdaptersContext } from '../../context/AdaptersContext';
import DatePicker from '../DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

// Jest gives a test a copy of process.env, and only the original changes the time zone.
const { env } = runInThisContext('process');
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
beforeAll(() => {
  env.TZ = 'America/Los_Angeles';
});
afterAll(() => {
  env.TZ = originalTimeZone;
});

const isIos = Platform.OS === 'ios';
const nativePicker = isIos ? DateTimePicker : DateTimePickerAndroid.open;
const getPickerOptions = () => nativePicker.mock.lastCall[0];

async function renderPicker({ isOpen = true } = {}) {
  const callbacks = { onSelect: jest.fn(), onCancel: jest.fn() };
  await renderAsync(
    <AdaptersContext value={{}}>
      <NavigationContainer>
        <SheetProvider>
          <DatePicker
            isOpen={isOpen}
            title="Date of birth"
            initialDate="1994-03-14"
            maximumDate="2027-01-11"
            {...callbacks}
          />
        </SheetProvider>
      </NavigationContainer>
    </AdaptersContext>,
  );
  return callbacks;
}

it('shows no picker while closed', async () => {
  await renderPicker({ isOpen: false });

  expect(nativePicker).not.toHaveBeenCalled();
});

it('opens at local noon on the initial date', async () => {
  await renderPicker();

  expect(getPickerOptions().value).toEqual(new Date('1994-03-14T12:00:00-08:00'));
});

it('allows dates before 1970', async () => {
  await renderPicker();

  expect(getPickerOptions().minimumDate.getFullYear()).toBe(1900);
});

it('selects 1990-02-21 when it is picked at 23:30 in Los Angeles', async () => {
  const { onSelect } = await renderPicker();

  act(() => getPickerOptions().onValueChange({}, new Date('1990-02-21T23:30:00-08:00')));
  if (isIos) await userEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onSelect.mock.calls).toEqual([['1990-02-21']]);
});

it('reports a dismissal', async () => {
  const { onCancel } = await renderPicker();

  if (isIos) await userEvent.press(screen.getByRole('button', { name: 'Close' }));
  else getPickerOptions().onDismiss();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

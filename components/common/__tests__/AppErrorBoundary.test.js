import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { Text } from 'react-native';
import { QUERY_CACHE_KEY } from '../../../api/queryClient';
import { AdaptersContext } from '../../../context/AdaptersContext';
import AppErrorBoundary from '../AppErrorBoundary';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

const keyValueStore = { removeItem: jest.fn() };
const Content = jest.fn();

function pressReopen() {
  return fireEventAsync.press(screen.getByRole('button', { name: 'Reopen Pacewell' }));
}

beforeEach(async () => {
  // React logs every error that a boundary catches, and these tests throw one on purpose.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  Content.mockImplementation(() => {
    throw new Error('render failed');
  });
  await renderAsync(
    <AdaptersContext value={{ keyValueStore }}>
      <AppErrorBoundary>
        <Content />
      </AppErrorBoundary>
    </AdaptersContext>,
  );
});

it('replaces content that throws with the crash screen', () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('hides the splash screen', () => {
  expect(SplashScreen.hide).toHaveBeenCalled();
});

it('renders the content again after a reset', async () => {
  Content.mockImplementation(() => <Text>Home</Text>);

  await pressReopen();

  expect(screen.getByText('Home')).toBeOnTheScreen();
});

it('keeps the query cache on the first reset', async () => {
  await pressReopen();

  expect(keyValueStore.removeItem).not.toHaveBeenCalled();
});

it('deletes the query cache on the second reset', async () => {
  await pressReopen();
  await pressReopen();

  expect(keyValueStore.removeItem).toHaveBeenCalledWith(QUERY_CACHE_KEY);
});

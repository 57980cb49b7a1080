import { onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import PagedList from '../PagedList';

const INSETS = { top: 24, right: 0, bottom: 48, left: 0 };

function createItems(itemCount) {
  return Array.from({ length: itemCount }, (_, index) => ({ id: String(index) }));
}

async function renderList(queryState) {
  const query = { fetchNextPage: jest.fn(), refetch: jest.fn(), ...queryState };
  await renderAsync(
    <QueryClientProvider client={new QueryClient()}>
      <SafeAreaInsetsContext value={INSETS}>
        <PagedList
          query={query}
          subject="your notes"
          empty={{ icon: 'create-outline', title: 'No notes' }}
          renderRow={({ id }) => <Text>Row {id}</Text>}
        />
      </SafeAreaInsetsContext>
    </QueryClientProvider>,
  );
  return query;
}

beforeEach(() => onlineManager.setOnline(true));

it('mounts only the visible rows of 2,000', async () => {
  await renderList({ data: createItems(2000) });

  expect(screen.getAllByText(/^Row/).length).toBeLessThan(30);
});

it('pads its last row above the system navigation bar', async () => {
  await renderList({ data: createItems(3) });

  const { contentContainerStyle } = screen.UNSAFE_getByType(ScrollView).props;
  expect(StyleSheet.flatten(contentContainerStyle).paddingBottom).toBeGreaterThan(INSETS.bottom);
});

it('shows the empty state for a list without items', async () => {
  await renderList({ data: [] });

  expect(screen.getByText('No notes')).toBeOnTheScreen();
});

it('shows a failed first page as an error', async () => {
  await renderList({ isError: true, error: { code: 'HTTP_ERROR' } });

  expect(screen.getByText("We couldn't load your notes")).toBeOnTheScreen();
});

describe('the next page', () => {
  it('loads when the end of the list is visible', async () => {
    const query = await renderList({ data: createItems(3), hasNextPage: true });

    expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
  });

  it('does not load while the end of the list is far below', async () => {
    const query = await renderList({ data: createItems(200), hasNextPage: true });

    expect(query.fetchNextPage).not.toHaveBeenCalled();
  });

  it('can be retried after it fails', async () => {
    const query = await renderList({
      data: createItems(200),
      hasNextPage: true,
      isFetchNextPageError: true,
    });

    fireEvent.press(screen.getByRole('button', { name: /Try again/ }));

    expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
  });

  it('asks for a connection while offline', async () => {
    onlineManager.setOnline(false);

    await renderList({ data: createItems(3), hasNextPage: true });

    expect(screen.getByText('Reconnect to see more.')).toBeOnTheScreen();
  });
});

import { screen, waitFor } from '@testing-library/react-native';
import { ROUTES } from '../../constants/routes';
import { createTestAdapters } from '../../test/adapters/testAdapters';
import { fakeApi, pressButton, quitAppOnceCached, renderApp } from '../../test/renderApp';

function readStoredText({ keyValueStore }) {
  return [...keyValueStore.values.values()].join();
}

describe('after a 401', () => {
  async function relaunchWithRevokedSession(adapters = createTestAdapters()) {
    await renderApp({ adapters });
    await quitAppOnceCached(adapters, 'Okafor');
    fakeApi.setFaultMode('401');
    await renderApp({ adapters });
    await screen.findByText(/Your session has ended/);
    return adapters;
  }

  it('deletes the token', async () => {
    const { sessionStore } = await relaunchWithRevokedSession();

    expect(await sessionStore.loadSession()).toBeNull();
  });

  it('erases the cached account data', async () => {
    const adapters = await relaunchWithRevokedSession();

    await waitFor(() => expect(readStoredText(adapters)).not.toContain('Okafor'));
  });
});

it.each(['500', 'offline'])('stays signed in under fault mode %s', async (faultMode) => {
  fakeApi.setFaultMode(faultMode);

  const { sessionStore } = await renderApp();

  await screen.findByText("We couldn't load your account");
  expect(await sessionStore.loadSession()).not.toBeNull();
});

describe('signing out', () => {
  async function signOut(adapters = createTestAdapters()) {
    await renderApp({ adapters, routeName: ROUTES.ACCOUNT });
    await pressButton('Sign out');
    await pressButton('Sign out of this phone');
    await screen.findByText('Continue with email');
    return adapters;
  }

  it('revokes the session on the server', async () => {
    await signOut();

    expect(fakeApi.listRequests('DELETE', '/auth/session')).toHaveLength(1);
  });

  it('erases the cache and every other stored value', async () => {
    const adapters = createTestAdapters();
    await adapters.keyValueStore.setItem('draft', 'Okafor');

    await signOut(adapters);

    await waitFor(() => expect(readStoredText(adapters)).not.toContain('Okafor'));
  });

  it('erases photos and PDFs', async () => {
    const { temporaryFiles } = await signOut();

    expect(temporaryFiles.deleteAllFiles).toHaveBeenCalled();
  });

  it('works when the server is unreachable', async () => {
    fakeApi.setFaultMode('offline');

    const { sessionStore } = await signOut();

    expect(await sessionStore.loadSession()).toBeNull();
  });
});

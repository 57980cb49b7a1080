import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import { keyValueStore } from '../keyValueStore';
import { sessionStore } from '../sessionStore';
import { temporaryFiles } from '../temporaryFiles';

jest.mock('expo-secure-store');
jest.mock('expo-sharing');

describe('sessionStore', () => {
  const SESSION = { token: 'token', clientId: 'client-1' };

  beforeEach(() => {
    const keychain = new Map();
    SecureStore.getItemAsync.mockImplementation(async (key) => keychain.get(key) ?? null);
    SecureStore.setItemAsync.mockImplementation(async (key, value) => keychain.set(key, value));
    SecureStore.deleteItemAsync.mockImplementation(async (key) => keychain.delete(key));
  });

  it('loads the saved session', async () => {
    await sessionStore.saveSession(SESSION);

    expect(await sessionStore.loadSession()).toEqual(SESSION);
  });

  it('discards a session that the keychain kept across a reinstall', async () => {
    await sessionStore.saveSession(SESSION);

    Paths.document.list().forEach((entry) => entry.delete());

    expect(await sessionStore.loadSession()).toBeNull();
  });

  it('treats a value that cannot be decrypted as signed out', async () => {
    await sessionStore.saveSession(SESSION);

    SecureStore.getItemAsync.mockRejectedValue(new Error('Could not decrypt the value'));

    expect(await sessionStore.loadSession()).toBeNull();
  });
});

describe('keyValueStore', () => {
  it('replaces a value with a shorter one', async () => {
    await keyValueStore.setItem('draft', 'Łukasz Nguyễn');

    await keyValueStore.setItem('draft', 'Łu');

    expect(await keyValueStore.getItem('draft')).toBe('Łu');
  });

  it.each([
    ['removeItem', () => keyValueStore.removeItem('draft')],
    ['clear', () => keyValueStore.clear()],
  ])('has no value after %s', async (methodName, deleteValue) => {
    await keyValueStore.setItem('draft', 'Dana');

    await deleteValue();

    expect(await keyValueStore.getItem('draft')).toBeNull();
  });
});

describe('temporaryFiles', () => {
  const RECEIPT = { fileName: 'receipt.pdf', bytes: new Uint8Array([37, 80, 68, 70]) };

  it('saves the bytes of a file', async () => {
    const uri = await temporaryFiles.saveFile(RECEIPT);

    expect(await new File(uri).text()).toBe('%PDF');
  });

  it('shares a file with its MIME type', async () => {
    await temporaryFiles.shareFile({ uri: 'file:///receipt.pdf', mimeType: 'application/pdf' });

    expect(Sharing.shareAsync).toHaveBeenCalledWith('file:///receipt.pdf', {
      mimeType: 'application/pdf',
    });
  });

  it("deletes downloads and the pickers' copies", async () => {
    const download = new File(await temporaryFiles.saveFile(RECEIPT));
    const photo = new File(Paths.cache, 'ImagePicker', 'id.jpg');
    photo.create({ intermediates: true });

    await temporaryFiles.deleteAllFiles();

    expect([download.exists, photo.exists]).toEqual([false, false]);
  });
});

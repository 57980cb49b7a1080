import { Directory, File, Paths } from 'expo-file-system';

function getStoreDirectory() {
  return new Directory(Paths.document, 'store');
}

function getFile(fileName) {
  return new File(getStoreDirectory(), fileName);
}

/** One file per key, behind the AsyncStorage interface. A key must be a valid file name. */
export const keyValueStore = {
  async getItem(key) {
    const file = getFile(key);
    return file.exists ? file.text() : null;
  },

  async setItem(key, value) {
    getStoreDirectory().create({ idempotent: true });
    // Writing in place would leave a truncated value if the app were killed during the write.
    const temporaryFile = getFile(`${key}.tmp`);
    temporaryFile.create({ overwrite: true });
    temporaryFile.write(value);
    temporaryFile.moveSync(getFile(key), { overwrite: true });
  },

  async removeItem(key) {
    const file = getFile(key);
    if (file.exists) file.delete();
  },

  async clear() {
    const directory = getStoreDirectory();
    if (directory.exists) directory.delete();
  },
};

import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

const DOWNLOAD_DIRECTORY_NAME = 'downloads';
// Expo's pickers and image manipulator copy the client's files into these cache directories.
const LIBRARY_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator', 'DocumentPicker'];

export const temporaryFiles = {
  /** Resolves to the file's URI. */
  async saveFile({ fileName, bytes }) {
    const file = new File(Paths.cache, DOWNLOAD_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    return file.uri;
  },

  shareFile({ uri, mimeType }) {
    return Sharing.shareAsync(uri, { mimeType });
  },

  async deleteAllFiles() {
    for (const directoryName of [DOWNLOAD_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES]) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  },
};

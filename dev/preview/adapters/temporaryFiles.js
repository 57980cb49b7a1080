const objectUrls = [];

/** Keeps files as object URLs, and downloads a file in place of the share sheet. */
export const temporaryFiles = {
  async saveFile({ bytes, mimeType }) {
    objectUrls.push(URL.createObjectURL(new Blob([bytes], { type: mimeType })));
    return objectUrls.at(-1);
  },

  async shareFile({ uri, fileName }) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },

  async deleteAllFiles() {
    for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
  },
};

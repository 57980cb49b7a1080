export function createFakeDocumentFiles() {
  return {};
}

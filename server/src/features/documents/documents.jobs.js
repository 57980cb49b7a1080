import { deleteUnreferencedFile } from './documents.service.js';

export const documentsJobs = [
  {
    name: 'delete_unreferenced_document_file',
    handler: ({ storageKey }, dependencies) => deleteUnreferencedFile(dependencies, storageKey),
  },
];

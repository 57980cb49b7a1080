const ID_DOCUMENT_TYPES = ['id_front', 'id_back'];

export const DOCUMENT_TYPES = [
  ...ID_DOCUMENT_TYPES,
  'court_order',
  'insurance',
  'registration',
  'other',
];

export function listRequiredDocumentTypes({ requiredDocumentTypes }) {
  return [...ID_DOCUMENT_TYPES, ...requiredDocumentTypes];
}

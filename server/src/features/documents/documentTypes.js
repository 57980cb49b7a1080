export const ID_DOCUMENT_TYPES = ['id_front', 'id_back'];
export const REQUIRABLE_DOCUMENT_TYPES = ['court_order', 'insurance', 'registration'];
export const DOCUMENT_TYPES = [...ID_DOCUMENT_TYPES, ...REQUIRABLE_DOCUMENT_TYPES, 'other'];

export function listRequiredDocumentTypes({ requiredDocumentTypes }) {
  return [...ID_DOCUMENT_TYPES, ...requiredDocumentTypes];
}

/** `noun` is the label as it reads inside a sentence. */
export const DOCUMENT_TYPES = {
  id_front: { label: 'ID front', noun: 'ID front', icon: 'id-card-outline' },
  id_back: { label: 'ID back', noun: 'ID back', icon: 'id-card-outline' },
  court_order: {
    label: 'Court order or DMV notice',
    noun: 'court order or DMV notice',
    icon: 'document-text-outline',
  },
  insurance: { label: 'Insurance', noun: 'insurance', icon: 'shield-outline' },
  registration: { label: 'Registration', noun: 'registration', icon: 'car-outline' },
  other: { label: 'Other document', noun: 'document', icon: 'document-attach-outline' },
};

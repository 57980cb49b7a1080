export const STEP_NUMBERS = [1, 2, 3, 4, 5];
export const LAST_STEP = STEP_NUMBERS.length;
/** Review and Submit, which the step bar and the draft count as part of the last step. */
export const REVIEW_STEP = 'review';

export const ENROLMENT_STEPS = {
  1: { label: 'About you', icon: 'person-outline', actionLabel: 'Add your details' },
  2: { label: 'Vehicle', icon: 'car-sport-outline', actionLabel: 'Add your vehicle' },
  3: { label: 'ID', icon: 'id-card-outline', actionLabel: 'Scan your ID' },
  4: { label: 'Documents', icon: 'document-text-outline', actionLabel: 'Upload documents' },
  5: { label: 'Installation', icon: 'calendar-outline', actionLabel: 'Choose a time' },
};

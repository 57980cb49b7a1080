import { ENROLMENT_STEPS } from '../enrolmentSteps';

export const ENROLMENT_ERROR_MESSAGES = {
  EMAIL_IN_USE: 'Another account already uses that address. Choose a different one.',
  EMAIL_UNCHANGED: "That's already your email address.",
  ENROLMENT_INCOMPLETE: ({ incompleteSteps: [step] }) =>
    `Something under "${ENROLMENT_STEPS[step].label}" needs another look. Check it and submit again.`,
};

import { renderHtmlPage } from '../../http/htmlPage.js';
import { formatPhoneNumber } from '../../utils/phoneNumbers.js';

export const RETAINED_RECORDS_TEXT =
  'The program must keep your name, date of birth and licence number, with your vehicle, device, visit, training and payment records.';

/** The app stores require deletion instructions that can be read without installing the app. */
export function renderDeletionInstructions(settings) {
  return renderHtmlPage({
    title: 'Delete your account',
    programName: settings.name,
    steps: [
      'Open the Pacewell app and sign in.',
      'Choose Account, then Privacy and security.',
      'Choose Delete account, and confirm.',
    ],
    sections: [
      {
        title: "If you haven't enrolled",
        paragraphs: ['Your account and files are deleted at once, and any booking is cancelled.'],
      },
      {
        title: 'If you have enrolled',
        paragraphs: [
          'Staff delete your account once your device is removed and your balance is settled. That erases your sign-in, contact details, saved cards, documents, notes, messages and preferences.',
          RETAINED_RECORDS_TEXT,
          `The privacy policy is at ${settings.privacyUrl}`,
        ],
      },
      {
        title: "If you can't use the app",
        paragraphs: ['Call, or write from the email address on your account.'],
        details: [
          { label: 'Phone', value: formatPhoneNumber(settings.supportPhone) },
          { label: 'Email', value: settings.supportEmail },
        ],
      },
    ],
    footnote: settings.postalAddress,
  });
}

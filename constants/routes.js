/** Screen names, each with its navigation parameters. */
export const ROUTES = {
  WELCOME: 'Welcome',
  SIGN_IN_EMAIL: 'SignInEmail',
  SIGN_IN_CODE: 'SignInCode', // { email }

  TABS: 'Tabs',
  HOME: 'Home',
  PAYMENT_HISTORY: 'PaymentHistory',
  CENTRES: 'Centres',
  INBOX: 'Inbox',
  ACCOUNT: 'Account',

  MAKE_PAYMENT: 'MakePayment', // { amountCents? }
  PAYMENT: 'Payment', // { paymentId, isEarlierPayment? }
  BUY_UNLOCK_CODE: 'BuyUnlockCode',
  UNLOCK_CODE: 'UnlockCode', // { unlockCodeId }
  UNLOCK_HISTORY: 'UnlockHistory',
  PAYMENT_METHODS: 'PaymentMethods',
  AUTOPAY: 'Autopay', // { replacedMethodId? }
  BALANCE: 'Balance',
  ENROLMENT: 'Enrolment', // { step? }
  DOCUMENTS: 'Documents',
  DOCUMENT_UPLOAD: 'DocumentUpload', // { documentType }
  DOCUMENT: 'Document', // { documentId }
  CENTRE: 'Centre', // { centreId }
  SLOT_PICKER: 'SlotPicker', // { centreId?, appointmentId?, service? }
  APPOINTMENT: 'Appointment', // { appointmentId? }
  CHECK_IN: 'CheckIn',
  TRAINING: 'Training',
  TRAINING_VIDEO: 'TrainingVideo', // { videoId }
  NOTIFICATION: 'Notification', // { notificationId }
  NOTES: 'Notes',
  PREFERENCES: 'Preferences',
  EDIT_PROFILE: 'EditProfile',
  EMAIL_CHANGE: 'EmailChange',
  PRIVACY: 'Privacy',
  ACCOUNT_DELETION: 'AccountDeletion',
  HELP: 'Help',
  PROGRAM: 'Program',
  VEHICLES: 'Vehicles',
  ADD_VEHICLE: 'AddVehicle',
};

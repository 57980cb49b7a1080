/** Limits on client input. `GET /program-settings` publishes them to the app. */
export const LIMITS = {
  minPaymentCents: 100,
  maxPaymentMethods: 10,
  maxVehicles: 10,
  maxDocuments: 100,
  maxDocumentBytes: 15 * 1024 * 1024,
  maxDocumentPages: 10,
  maxNoteLength: 1000,
  maxPageSize: 100,
};

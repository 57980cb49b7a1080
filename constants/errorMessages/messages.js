export const MESSAGES_ERROR_MESSAGES = {
  NOTE_EDIT_CLOSED: "A note can't be changed after 24 hours. Add a new one instead.",
  NOTE_WRITTEN_BY_STAFF: "Notes from program staff can't be changed.",
};

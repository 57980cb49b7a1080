import { useEffect, useState } from 'react';
import { useAdapters } from '../context/AdaptersContext';
import { useSession } from '../context/SessionContext';

// An edit is stored beside the new note's text, so starting one does not replace that text.
const EMPTY_DRAFT = { newBody: '', editedNote: null };

/**
 * The composer's text, stored on each change so that it survives navigation, a restart and a
 * session expiry. Returns null until the stored draft is read.
 */
export function useNoteDraft() {
  const { keyValueStore } = useAdapters();
  const storageKey = `note-draft-${useSession().session.clientId}`;
  const [draft, setDraft] = useState(null);

  useEffect(() => {
    keyValueStore.getItem(storageKey).then((json) => setDraft(JSON.parse(json) ?? EMPTY_DRAFT));
  }, [keyValueStore, storageKey]);

  if (!draft) return null;
  const { newBody, editedNote } = draft;

  function updateDraft(changes) {
    const nextDraft = { ...draft, ...changes };
    setDraft(nextDraft);
    keyValueStore.setItem(storageKey, JSON.stringify(nextDraft));
  }

  return {
    editedNote,
    body: editedNote ? editedNote.body : newBody,
    setBody: (body) =>
      updateDraft(editedNote ? { editedNote: { ...editedNote, body } } : { newBody: body }),
    startEdit: (note) => updateDraft({ editedNote: note }),
    expireEdit: () => updateDraft({ editedNote: { ...editedNote, editDeadlineAt: null } }),
    /** Ends the edit if there is one, and otherwise empties the new note. */
    clearBody: () => updateDraft(editedNote ? { editedNote: null } : { newBody: '' }),
  };
}

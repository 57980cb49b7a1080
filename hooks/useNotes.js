import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { addNote, deleteNote, editNote, listNotes } from '../api/notes';
import { updateCachedPages } from '../api/pagedCache';
import { CURSOR_PAGINATION } from '../api/queryClient';

const NOTES_KEY = ['notes'];

function omitNote(notes, noteId) {
  return notes.filter((note) => note.id !== noteId);
}

export function useNotes() {
  return useInfiniteQuery({
    queryKey: NOTES_KEY,
    queryFn: ({ pageParam }) => listNotes(pageParam),
    ...CURSOR_PAGINATION,
  });
}

/** Edits the note `noteId`, or adds one without it. `onSaved` runs even after an unmount. */
export function useSaveNote(onSaved) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ noteId, body }) => (noteId ? editNote(noteId, body) : addNote(body)),
    onSuccess(savedNote, { noteId }) {
      updateCachedPages(queryClient, NOTES_KEY, (notes, pageIndex) => {
        if (noteId) return notes.map((note) => (note.id === noteId ? savedNote : note));
        return pageIndex === 0 ? [savedNote, ...omitNote(notes, savedNote.id)] : notes;
      });
      onSaved();
    },
  });
}

export function useDeleteNote() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteNote,
    onSuccess(result, noteId) {
      updateCachedPages(queryClient, NOTES_KEY, (notes) => omitNote(notes, noteId));
    },
  });
}

import { Keyboard, StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSaveNote } from '../../hooks/useNotes';
import { useProgramSettings } from '../../hooks/useProgramSettings';
import { showSuccessToast } from '../../services/feedback';
import { COLORS, SPACING } from '../../styles/tokens';
import { countNoteCharacters, isNoteEditable } from '../../utils/notes';
import { formatCount } from '../../utils/text';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';
import TextButton from '../common/TextButton';
import TextField from '../common/TextField';

const MODES = {
  add: { buttonLabel: 'Add note', confirmation: 'Note added' },
  edit: { title: 'Editing your note', buttonLabel: 'Save note', confirmation: 'Note saved' },
  editClosed: {
    title: 'Editing has closed',
    buttonLabel: 'Add as new',
    confirmation: 'Note added',
  },
};

const EDIT_REFUSAL_CODES = ['NOTE_EDIT_CLOSED', 'NOT_FOUND'];

function getMode(editedNote, now) {
  if (!editedNote) return MODES.add;
  return isNoteEditable(editedNote, now) ? MODES.edit : MODES.editClosed;
}

function formatCounter(characterCount, maxLength) {
  return `${characterCount.toLocaleString('en-US')} / ${maxLength.toLocaleString('en-US')}`;
}

/** @param {{ draft: ReturnType<import('../../hooks/useNoteDraft').useNoteDraft> }} props */
export default function NoteComposer({ draft, now }) {
  const { body, editedNote } = draft;
  const isOffline = useIsOffline();
  const maxLength = useProgramSettings().data?.limits.maxNoteLength;
  const saving = useSaveNote(handleSaved);
  const mode = getMode(editedNote, now);
  const characterCount = countNoteCharacters(body);
  const lengthError =
    characterCount > maxLength
      ? `Remove ${formatCount(characterCount - maxLength, 'character')}`
      : undefined;

  function handleSaved() {
    draft.clearBody();
    showSuccessToast(mode.confirmation);
  }

  function handleError(error) {
    if (editedNote && EDIT_REFUSAL_CODES.includes(error.code)) draft.expireEdit();
  }

  function handleSubmit() {
    Keyboard.dismiss();
    const noteId = mode === MODES.edit ? editedNote.id : null;
    saving.mutate({ noteId, body: body.trim() }, { onError: handleError });
  }

  return (
    <>
      {editedNote && (
        <View style={[styles.row, styles.editHeader]}>
          <AppText role="heading" variant="strong" style={styles.text}>
            {mode.title}
          </AppText>
          <TextButton
            label="Cancel"
            accessibilityLabel="Cancel editing"
            isDisabled={saving.isPending}
            onPress={draft.clearBody}
          />
        </View>
      )}
      <ErrorNotice error={saving.error} />
      <TextField
        multiline
        aria-label="Note"
        placeholder="Add a note to your account"
        autoFocus={Boolean(editedNote)}
        readOnly={saving.isPending}
        value={body}
        onChangeText={draft.setBody}
        error={lengthError}
        inputStyle={styles.input}
      />
      <View style={styles.row}>
        <View style={styles.text}>
          {maxLength && (
            <AppText
              variant="captionStrong"
              color={lengthError ? COLORS.danger : COLORS.textSecondary}
              aria-label={`${characterCount} of ${maxLength} characters`}
            >
              {formatCounter(characterCount, maxLength)}
            </AppText>
          )}
          <AppText variant="caption">
            {isOffline ? 'Reconnect to save' : 'Staff can read this'}
          </AppText>
        </View>
        <Button
          isCompact
          label={mode.buttonLabel}
          isDisabled={isOffline || characterCount === 0 || Boolean(lengthError)}
          isLoading={saving.isPending}
          onPress={handleSubmit}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  editHeader: { marginVertical: -SPACING.sm },
  text: { flex: 1 },
  input: { minHeight: 84, maxHeight: 128, textAlignVertical: 'top' },
  button: { minWidth: 118, maxWidth: '50%' },
});

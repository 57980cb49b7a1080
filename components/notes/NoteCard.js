import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { COLORS, SPACING } from '../../styles/tokens';
import { formatEditWindow, formatNoteTime, isNoteEditable } from '../../utils/notes';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Tag from '../common/Tag';
import TextButton from '../common/TextButton';

export default function NoteCard({ note, now, isSelected, isReadOnly, onEdit, onDelete }) {
  const isOffline = useIsOffline();
  const isStaffNote = note.authorRole === 'staff';
  const time = formatNoteTime(note, now);

  return (
    <Card style={[styles.card, isStaffNote && styles.staffCard, isSelected && styles.selectedCard]}>
      <View style={styles.header}>
        {isStaffNote ? (
          <Tag label="Program staff" variant="info" icon="shield-checkmark" />
        ) : (
          <AppText variant="strong">You</AppText>
        )}
        <AppText variant="caption">{time}</AppText>
      </View>
      <AppText selectable>{note.body}</AppText>
      {!isReadOnly && isNoteEditable(note, now) && (
        <View style={styles.actions}>
          <AppText variant="caption" style={styles.editWindow}>
            {isOffline ? 'Reconnect to edit' : formatEditWindow(note, now)}
          </AppText>
          <TextButton
            label="Edit"
            accessibilityLabel={`Edit note, ${time}`}
            isDisabled={isOffline}
            onPress={onEdit}
          />
          <TextButton
            label="Delete"
            accessibilityLabel={`Delete note, ${time}`}
            color={COLORS.danger}
            isDisabled={isOffline}
            onPress={onDelete}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  staffCard: { backgroundColor: COLORS.surfaceSelected },
  selectedCard: { borderColor: COLORS.primary },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.md,
  },
  editWindow: { flex: 1, paddingVertical: SPACING.sm },
});

import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens';
import AppText from './AppText';
import Button from './Button';
import ErrorNotice from './ErrorNotice';
import IconTile from './IconTile';
import Sheet from './Sheet';
import SubmitButton from './SubmitButton';

/**
 * Asks before an action. The `danger` variant makes the confirm button red.
 *
 * @param {object} props
 * @param {object} [props.mutation] The mutation that `onConfirm` starts, for its progress and error.
 * @param {boolean} [props.worksOffline]
 */
export default function ConfirmSheet({
  isOpen,
  onClose,
  icon,
  variant = 'danger',
  title,
  message,
  confirmLabel,
  cancelLabel = 'Go back',
  onConfirm,
  mutation,
  worksOffline,
}) {
  const ConfirmButton = worksOffline ? Button : SubmitButton;

  function handleClose() {
    if (mutation?.isError) mutation.reset();
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={handleClose} accessibilityLabel={title}>
      <View style={styles.summary}>
        <IconTile icon={icon} variant={variant} size={60} />
        <AppText role="heading" variant="title" isCentered style={styles.title}>
          {title}
        </AppText>
        <AppText isCentered>{message}</AppText>
      </View>
      <ErrorNotice error={mutation?.error} />
      <ConfirmButton
        label={confirmLabel}
        variant={variant === 'danger' ? 'danger' : 'primary'}
        isLoading={mutation?.isPending}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="secondary" onPress={handleClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 6, paddingTop: SPACING.md },
  title: { marginTop: SPACING.sm, fontSize: 22, lineHeight: 28 },
});

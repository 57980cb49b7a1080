import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { showSuccessToast } from '../../services/feedback';
import { formatCardLabel } from '../../utils/cards';
import Sheet from '../common/Sheet';
import AddCardForm from './AddCardForm';

// From the top of the sheet to the bottom of the save button, at the default text size.
const FULL_FORM_HEIGHT = 485;

/** The form unmounts when the sheet closes, which discards the card number and security code. */
export default function AddCardSheet({ isOpen, onClose, isFirstCard, onAdded }) {
  const { height, fontScale } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const visibleHeight = height - useSafeAreaInsets().top - keyboardHeight;
  const isCompact = keyboardHeight > 0 && visibleHeight < FULL_FORM_HEIGHT * fontScale;

  function handleAdded(method) {
    showSuccessToast(`${formatCardLabel(method)} saved`);
    onAdded?.(method.id);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={isCompact ? undefined : 'Add a card'}>
      <AddCardForm isFirstCard={isFirstCard} isCompact={isCompact} onAdded={handleAdded} />
    </Sheet>
  );
}

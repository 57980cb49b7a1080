import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ROUTES } from '../../constants/routes';
import { useRemovePaymentMethod } from '../../hooks/usePaymentMethods';
import { showSuccessToast } from '../../services/feedback';
import { formatCardLabel } from '../../utils/cards';
import ConfirmSheet from '../common/ConfirmSheet';
import MessageCard from '../common/MessageCard';
import RowGroup from '../common/RowGroup';
import Sheet from '../common/Sheet';
import CardOptions from './CardOptions';
import SavedCardRow from './SavedCardRow';

function CardSheets({ method, openSheetName, setOpenSheetName }) {
  const navigation = useNavigation();
  const removal = useRemovePaymentMethod();
  const closeSheet = () => setOpenSheetName(null);

  function handleRemove() {
    removal.mutate(method.id, {
      onSuccess() {
        showSuccessToast(`${formatCardLabel(method)} removed`);
        closeSheet();
      },
      onError(error) {
        // Another phone can move autopay to this card after the list was loaded.
        if (error.code !== 'METHOD_USED_BY_AUTOPAY') return;
        removal.reset();
        setOpenSheetName('refusal');
      },
    });
  }

  function handleSwitchCard() {
    closeSheet();
    navigation.navigate(ROUTES.AUTOPAY, { replacedMethodId: method.id });
  }

  return (
    <>
      <Sheet
        isOpen={openSheetName === 'options'}
        onClose={closeSheet}
        title={formatCardLabel(method)}
      >
        <CardOptions
          method={method}
          onDefaultSet={closeSheet}
          onRemovePress={() => setOpenSheetName(method.isUsedByAutopay ? 'refusal' : 'removal')}
        />
      </Sheet>
      <ConfirmSheet
        isOpen={openSheetName === 'removal'}
        onClose={closeSheet}
        icon="trash-outline"
        title={`Remove ${formatCardLabel(method)}?`}
        message="Your receipts stay as they are, and you can add the card again later."
        confirmLabel="Remove card"
        cancelLabel="Keep this card"
        mutation={removal}
        onConfirm={handleRemove}
      />
      <ConfirmSheet
        isOpen={openSheetName === 'refusal'}
        onClose={closeSheet}
        icon="repeat-outline"
        variant="warning"
        title="Autopay uses this card"
        message={`Switch autopay to another card first, then you can remove ${formatCardLabel(method)}.`}
        confirmLabel="Switch autopay card"
        cancelLabel="Keep this card"
        worksOffline
        onConfirm={handleSwitchCard}
      />
    </>
  );
}

export default function SavedCardList({ methods }) {
  // A copy of the card, so that its sheet can finish closing after the card is removed.
  const [pressedMethod, setPressedMethod] = useState(null);
  const [openSheetName, setOpenSheetName] = useState(null);

  function handlePress(method) {
    setPressedMethod(method);
    setOpenSheetName('options');
  }

  return (
    <>
      {methods.length === 0 ? (
        <MessageCard
          icon="card-outline"
          title="No cards yet"
          message="Save a card now, and paying or buying an unlock code takes two taps."
        />
      ) : (
        <RowGroup>
          {methods.map((method) => (
            <SavedCardRow key={method.id} method={method} onPress={() => handlePress(method)} />
          ))}
        </RowGroup>
      )}
      {pressedMethod && (
        <CardSheets
          method={methods.find(({ id }) => id === pressedMethod.id) ?? pressedMethod}
          openSheetName={openSheetName}
          setOpenSheetName={setOpenSheetName}
        />
      )}
    </>
  );
}

import { useState } from 'react';
import AddCardSheet from './AddCardSheet';
import MethodOptions from './MethodOptions';

/** The saved cards and "Add a card". `onSelect` receives the id of the chosen or added card. */
export default function PaymentMethodPicker({ methods, selectedId, onSelect }) {
  const [isAdding, setIsAdding] = useState(false);

  return (
    <>
      <MethodOptions
        methods={methods}
        selectedId={selectedId}
        onSelect={onSelect}
        onAddPress={() => setIsAdding(true)}
      />
      <AddCardSheet
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
        isFirstCard={methods.length === 0}
        onAdded={onSelect}
      />
    </>
  );
}

import { useState } from 'react';
import Button from '../common/Button';
import Sheet from '../common/Sheet';

function DateSelection({ initialDate, onSelect, children }) {
  const [date, setDate] = useState(initialDate);

  return (
    <>
      {children(date, setDate)}
      <Button label="Done" onPress={() => onSelect(date)} />
    </>
  );
}

/** Wraps a picker that has no buttons of its own. `children(date, setDate)` renders that picker. */
export default function DatePickerSheet({ isOpen, title, onCancel, ...selectionProps }) {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onCancel} isContentDraggable={false}>
      <DateSelection {...selectionProps} />
    </Sheet>
  );
}

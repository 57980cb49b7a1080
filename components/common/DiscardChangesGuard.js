import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import ConfirmSheet from './ConfirmSheet';

/** While `hasChanges`, asks before the back button, Android back or an iOS swipe closes the screen. */
export default function DiscardChangesGuard({ hasChanges, ...sheetProps }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      icon="create-outline"
      title="Discard your changes?"
      message="You haven't saved what you typed."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      worksOffline
      onConfirm={() => navigation.dispatch(blockedAction)}
      {...sheetProps}
    />
  );
}

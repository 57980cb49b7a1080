import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import ConfirmSheet from '../common/ConfirmSheet';

/** While `hasUnsentFiles`, asks before the screen closes by any button or gesture. */
export default function DiscardFilesSheet({ hasUnsentFiles }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasUnsentFiles, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      icon="cloud-offline-outline"
      title="Leave without uploading?"
      message="This document hasn't been sent to the program yet."
      confirmLabel="Discard and leave"
      cancelLabel="Stay here"
      worksOffline
      onConfirm={() => navigation.dispatch(blockedAction)}
    />
  );
}

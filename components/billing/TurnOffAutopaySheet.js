import { useSaveAutopay } from '../../hooks/useAutopay';
import { showSuccessToast } from '../../services/feedback';
import ConfirmSheet from '../common/ConfirmSheet';

export default function TurnOffAutopaySheet({ isOpen, onClose, onTurnedOff }) {
  const autopaySave = useSaveAutopay();

  function handleSuccess() {
    showSuccessToast('Autopay turned off');
    onTurnedOff();
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      icon="repeat-outline"
      title="Turn off autopay?"
      message="You'll need to pay each bill yourself. We'll remind you 3 days before it's due."
      confirmLabel="Turn off autopay"
      cancelLabel="Keep autopay on"
      mutation={autopaySave}
      onConfirm={() => autopaySave.mutate({ enabled: false }, { onSuccess: handleSuccess })}
    />
  );
}

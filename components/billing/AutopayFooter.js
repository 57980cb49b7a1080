import { useSaveAutopay } from '../../hooks/useAutopay';
import { showSuccessToast } from '../../services/feedback';
import AppText from '../common/AppText';
import ErrorNotice from '../common/ErrorNotice';
import SubmitButton from '../common/SubmitButton';

const OFFLINE_REASON = 'Reconnect to change autopay.';

function getDisabledReason(draft) {
  if (!draft.method) return 'Add a card to use autopay.';
  return draft.isUnsaved ? null : 'Autopay is on. No changes to save.';
}

/** The consent text is next to the button, so that it is on screen whenever it is accepted. */
export default function AutopayFooter({ autopay, draft }) {
  const autopaySave = useSaveAutopay();
  const disabledReason = getDisabledReason(draft);

  function handleSaved() {
    draft.clearChanges();
    showSuccessToast(autopay.enabled ? 'Autopay saved' : 'Autopay turned on');
  }

  function handleSave() {
    const input = { enabled: true, methodId: draft.method.id, chargeDay: draft.chargeDay };
    autopaySave.mutate(input, { onSuccess: handleSaved });
  }

  if (!draft.enabled) {
    return (
      <SubmitButton
        label="Set up autopay"
        offlineReason={OFFLINE_REASON}
        onPress={() => draft.applyChanges({ enabled: true })}
      />
    );
  }
  return (
    <>
      <ErrorNotice error={draft.isUnsaved ? autopaySave.error : null} />
      {!disabledReason && (
        <AppText variant="caption" maxFontSizeMultiplier={1.4}>
          By saving, {autopay.consentText}
        </AppText>
      )}
      <SubmitButton
        label={autopay.enabled ? 'Save autopay' : 'Turn on autopay'}
        offlineReason={OFFLINE_REASON}
        disabledReason={disabledReason}
        isLoading={autopaySave.isPending}
        onPress={handleSave}
      />
    </>
  );
}

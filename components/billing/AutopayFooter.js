import AppText from '../common/AppText';
import ErrorNotice from '../common/ErrorNotice';
import Footnote from '../common/Footnote';
import SubmitButton from '../common/SubmitButton';

const OFFLINE_REASON = 'Reconnect to change autopay.';

/** The consent text is next to the button, so that it is on screen whenever it is accepted. */
export default function AutopayFooter({ autopay, draft, mutation, onSave }) {
  if (!draft.enabled) {
    return (
      <SubmitButton
        label="Set up autopay"
        offlineReason={OFFLINE_REASON}
        onPress={() => draft.applyChanges({ enabled: true })}
      />
    );
  }
  if (!draft.isUnsaved) return <Footnote icon="cloud-offline-outline" text={OFFLINE_REASON} />;

  return (
    <>
      <ErrorNotice error={mutation.error} />
      {draft.method && (
        <AppText variant="caption" maxFontSizeMultiplier={1.4}>
          By saving, {autopay.consentText}
        </AppText>
      )}
      <SubmitButton
        label={autopay.enabled ? 'Save autopay' : 'Turn on autopay'}
        offlineReason={OFFLINE_REASON}
        disabledReason={!draft.method && 'Add a card to use autopay.'}
        isLoading={mutation.isPending}
        onPress={onSave}
      />
    </>
  );
}

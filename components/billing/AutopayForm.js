import { useState } from 'react';
import { useSaveAutopay } from '../../hooks/useAutopay';
import { useAutopayDraft } from '../../hooks/useAutopayDraft';
import { useIsOffline } from '../../hooks/useIsOffline';
import { showSuccessToast } from '../../services/feedback';
import { getMonthlyDueDay } from '../../utils/autopay';
import SelectedMethodRow from '../cards/SelectedMethodRow';
import AppText from '../common/AppText';
import ErrorNotice from '../common/ErrorNotice';
import RowGroup from '../common/RowGroup';
import ScreenLayout from '../common/ScreenLayout';
import SubmitButton from '../common/SubmitButton';
import ToggleRow from '../common/ToggleRow';
import AutopayBenefits from './AutopayBenefits';
import AutopayHero from './AutopayHero';
import AutopayWarnings from './AutopayWarnings';
import CardSwitchNotice from './CardSwitchNotice';
import ChargeDayPicker from './ChargeDayPicker';
import TurnOffAutopaySheet from './TurnOffAutopaySheet';

function getDisabledReason(draft) {
  if (!draft.method) return 'Add a card to use autopay.';
  return draft.isUnsaved ? null : 'Autopay is on. No changes to save.';
}

export default function AutopayForm({
  autopay,
  account,
  methods,
  minPaymentCents,
  replacedMethodId,
}) {
  const isOffline = useIsOffline();
  const autopaySave = useSaveAutopay();
  const draft = useAutopayDraft({ autopay, account, methods, replacedMethodId });
  const [isConfirmingTurnOff, setIsConfirmingTurnOff] = useState(false);
  const replacedMethod = methods.find(({ id }) => id === replacedMethodId);

  function handleToggle(enabled) {
    if (autopay.enabled && !enabled) setIsConfirmingTurnOff(true);
    else draft.applyChanges({ enabled });
  }

  function handleSave() {
    const successMessage = autopay.enabled ? 'Autopay saved' : 'Autopay turned on';
    autopaySave.mutate(
      { enabled: true, methodId: draft.method.id, chargeDay: draft.chargeDay },
      {
        onSuccess() {
          draft.clearChanges();
          showSuccessToast(successMessage);
        },
      },
    );
  }

  const buttonProps = draft.enabled
    ? {
        label: autopay.enabled ? 'Save autopay' : 'Turn on autopay',
        disabledReason: getDisabledReason(draft),
        isLoading: autopaySave.isPending,
        onPress: handleSave,
      }
    : { label: 'Set up autopay', onPress: () => handleToggle(true) };

  return (
    <ScreenLayout
      title="Autopay"
      isRefreshable
      footer={
        <>
          <ErrorNotice error={autopaySave.error} />
          <SubmitButton offlineReason="Reconnect to change autopay." {...buttonProps} />
        </>
      }
    >
      {replacedMethod && <CardSwitchNotice replacedMethod={replacedMethod} autopay={autopay} />}
      <AutopayHero draft={draft} currency={account.currency} />
      {draft.enabled && (
        <AutopayWarnings draft={draft} account={account} minPaymentCents={minPaymentCents} />
      )}
      <RowGroup>
        <ToggleRow
          icon="repeat-outline"
          title="Pay automatically"
          isOn={draft.enabled}
          isDisabled={isOffline}
          onChange={handleToggle}
        />
        {draft.enabled && (
          <SelectedMethodRow
            methods={methods}
            selectedId={draft.method?.id}
            onSelect={(methodId) => draft.applyChanges({ methodId })}
          />
        )}
      </RowGroup>
      {draft.enabled ? (
        <>
          <ChargeDayPicker
            options={autopay.chargeDayOptions}
            selectedDay={draft.chargeDay}
            dueDay={getMonthlyDueDay(account)}
            isDisabled={isOffline}
            onSelect={(chargeDay) => draft.applyChanges({ chargeDay })}
          />
          <AppText variant="caption">By saving, {autopay.consentText}</AppText>
        </>
      ) : (
        <AutopayBenefits />
      )}
      <TurnOffAutopaySheet
        isOpen={isConfirmingTurnOff}
        onClose={() => setIsConfirmingTurnOff(false)}
        onTurnedOff={draft.clearChanges}
      />
    </ScreenLayout>
  );
}

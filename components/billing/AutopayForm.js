import { useState } from 'react';
import { useSaveAutopay } from '../../hooks/useAutopay';
import { useAutopayDraft } from '../../hooks/useAutopayDraft';
import { useIsOffline } from '../../hooks/useIsOffline';
import { showSuccessToast } from '../../services/feedback';
import { getMonthlyDueDay } from '../../utils/autopay';
import { formatDate } from '../../utils/dates';
import SelectedMethodRow from '../cards/SelectedMethodRow';
import AppText from '../common/AppText';
import DiscardChangesGuard from '../common/DiscardChangesGuard';
import RowGroup from '../common/RowGroup';
import ScreenLayout from '../common/ScreenLayout';
import ToggleRow from '../common/ToggleRow';
import AutopayBenefits from './AutopayBenefits';
import AutopayFooter from './AutopayFooter';
import AutopayHero from './AutopayHero';
import AutopayWarnings from './AutopayWarnings';
import CardSwitchNotice from './CardSwitchNotice';
import ChargeDayPicker from './ChargeDayPicker';
import TurnOffAutopaySheet from './TurnOffAutopaySheet';

export default function AutopayForm({
  autopay,
  account,
  methods,
  minPaymentCents,
  replacedMethodId,
}) {
  const isOffline = useIsOffline();
  const draft = useAutopayDraft({ autopay, account, methods, replacedMethodId });
  const autopaySave = useSaveAutopay();
  const [isConfirmingTurnOff, setIsConfirmingTurnOff] = useState(false);
  const replacedMethod = methods.find(({ id }) => id === replacedMethodId);
  const isActive = draft.enabled && !draft.isUnsaved;

  function handleToggle(enabled) {
    if (autopay.enabled && !enabled) setIsConfirmingTurnOff(true);
    else draft.applyChanges({ enabled });
  }

  function handleSaved() {
    draft.clearChanges();
    showSuccessToast(autopay.enabled ? 'Autopay saved' : 'Autopay turned on');
  }

  function handleSave() {
    const input = { enabled: true, methodId: draft.method.id, chargeDay: draft.chargeDay };
    autopaySave.mutate(input, { onSuccess: handleSaved });
  }

  const footer = (!isActive || isOffline) && (
    <AutopayFooter autopay={autopay} draft={draft} mutation={autopaySave} onSave={handleSave} />
  );

  // Each tap on a day can add or remove a warning, so while editing they go below the day grid.
  const warnings = (
    <AutopayWarnings draft={draft} account={account} minPaymentCents={minPaymentCents} />
  );

  return (
    <ScreenLayout title="Autopay" isRefreshable footer={footer}>
      {replacedMethod && (
        <CardSwitchNotice
          replacedMethod={replacedMethod}
          selectedMethod={draft.method}
          autopay={autopay}
        />
      )}
      <AutopayHero draft={draft} currency={account.currency} />
      {isActive && warnings}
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
          {draft.isUnsaved ? (
            warnings
          ) : (
            <AppText variant="caption">
              You agreed on {formatDate(autopay.consentedAt)}: “{autopay.consentText}”
            </AppText>
          )}
        </>
      ) : (
        <AutopayBenefits />
      )}
      <TurnOffAutopaySheet
        isOpen={isConfirmingTurnOff}
        onClose={() => setIsConfirmingTurnOff(false)}
        onTurnedOff={draft.clearChanges}
      />
      <DiscardChangesGuard
        hasChanges={draft.isUnsaved}
        message={
          autopay.enabled
            ? 'Autopay will keep its current card and day.'
            : "Autopay isn't on until you save it."
        }
      />
    </ScreenLayout>
  );
}

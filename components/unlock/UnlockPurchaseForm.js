import { useState } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNow } from '../../hooks/useNow';
import { useSelectedMethod } from '../../hooks/usePaymentMethods';
import { usePendingPayment } from '../../hooks/usePayments';
import { usePaymentSubmission } from '../../hooks/usePaymentSubmission';
import { formatCents } from '../../utils/money';
import { isUnlockCodeValid } from '../../utils/unlockCodes';
import SelectedMethodRow from '../cards/SelectedMethodRow';
import DetailRow from '../common/DetailRow';
import Notice from '../common/Notice';
import RowGroup from '../common/RowGroup';
import ScreenLayout from '../common/ScreenLayout';
import SectionHeader from '../common/SectionHeader';
import SubmitButton from '../common/SubmitButton';
import SupportLink from '../common/SupportLink';
import PaymentProgress from '../payments/PaymentProgress';
import PendingPaymentCard from '../payments/PendingPaymentCard';
import SubmissionNotice from '../payments/SubmissionNotice';
import DevicePicker from './DevicePicker';
import UnlockPurchaseIntro from './UnlockPurchaseIntro';

function getDisabledReason(device, method) {
  if (!device) return 'Choose the vehicle to unlock.';
  return method ? null : 'Add a card to pay.';
}

/** The whole Buy unlock code screen, for a client with at least one of the active `devices`. */
export default function UnlockPurchaseForm({ header, settings, devices, methods, unlockCodes }) {
  const { unlockFeeCents, currency } = settings;
  const now = useNow();
  const isOffline = useIsOffline();
  const [deviceId, setDeviceId] = useState(null);
  const [method, selectMethodId] = useSelectedMethod(methods);
  const { submitPayment, sentPayment, error } = usePaymentSubmission('unlock');
  const pendingPayment = usePendingPayment('unlock');

  if (sentPayment) return <PaymentProgress payment={sentPayment} currency={currency} />;

  if (pendingPayment) {
    return (
      <ScreenLayout header={header} isRefreshable>
        <PendingPaymentCard payment={pendingPayment} currency={currency} />
        <SupportLink />
      </ScreenLayout>
    );
  }

  // A code works on one device, so none is preselected among several.
  const device = devices.length === 1 ? devices[0] : devices.find(({ id }) => id === deviceId);
  const validCodes = unlockCodes.filter(
    (unlockCode) => unlockCode.deviceId === device?.id && isUnlockCodeValid(unlockCode, now),
  );
  const fee = formatCents(unlockFeeCents, currency);
  const buttonProps =
    validCodes.length > 0
      ? { label: `Pay ${fee} for another`, variant: 'secondary' }
      : { label: `Pay ${fee} and get code` };

  return (
    <ScreenLayout
      header={header}
      footer={
        <>
          <SubmissionNotice error={error} />
          <SubmitButton
            {...buttonProps}
            icon="lock-closed"
            offlineReason="Reconnect to buy a code."
            disabledReason={getDisabledReason(device, method)}
            onPress={() =>
              submitPayment({ amountCents: unlockFeeCents, method, deviceId: device.id })
            }
          />
          {isOffline && <SupportLink prompt="Locked out?" />}
        </>
      }
    >
      <UnlockPurchaseIntro validCodes={validCodes} now={now} />
      <SectionHeader title="Vehicle" />
      <DevicePicker devices={devices} selectedId={device?.id} onSelect={setDeviceId} />
      <SectionHeader title="Pay with" />
      <RowGroup>
        <SelectedMethodRow methods={methods} selectedId={method?.id} onSelect={selectMethodId} />
        <DetailRow label="Unlock fee" value={fee} />
      </RowGroup>
      <Notice message="This fee is separate from your balance." />
      {!isOffline && <SupportLink />}
    </ScreenLayout>
  );
}

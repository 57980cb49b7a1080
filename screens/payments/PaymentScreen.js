import { useEffect, useRef } from 'react';
import Notice from '../../components/common/Notice';
import QueryView from '../../components/common/QueryView';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScreenLayout from '../../components/common/ScreenLayout';
import Skeleton from '../../components/common/Skeleton';
import SubmitButton from '../../components/common/SubmitButton';
import SupportLink from '../../components/common/SupportLink';
import PaymentProgress from '../../components/payments/PaymentProgress';
import Receipt from '../../components/payments/Receipt';
import ReceiptActions from '../../components/payments/ReceiptActions';
import { ROUTES } from '../../constants/routes';
import { usePayment } from '../../hooks/usePayments';
import { playResultHaptic } from '../../hooks/usePaymentSubmission';
import { useProgramSettings } from '../../hooks/useProgramSettings';
import { useReplaceScreen } from '../../hooks/useReplaceScreen';

/** Plays the result's haptic when a pending payment settles, and opens the code that it bought. */
function useSettlementFeedback(payment) {
  const replaceScreen = useReplaceScreen();
  const pendingIdRef = useRef(null);

  useEffect(() => {
    const isPending = payment?.status === 'pending';
    const hasSettled = payment?.id === pendingIdRef.current && !isPending;
    pendingIdRef.current = isPending ? payment.id : null;
    if (!hasSettled) return;
    playResultHaptic(payment);
    if (payment.unlockCode) {
      replaceScreen(ROUTES.UNLOCK_CODE, { unlockCodeId: payment.unlockCode.id });
    }
  }, [payment, replaceScreen]);
}

export default function PaymentScreen({ route }) {
  const { paymentId, isEarlierPayment } = route.params;
  const { paymentQuery, hasPollingEnded } = usePayment(paymentId);
  const settingsQuery = useProgramSettings();
  const payment = settingsQuery.data && paymentQuery.data;
  const currency = settingsQuery.data?.currency;
  useSettlementFeedback(paymentQuery.data);

  const earlierPaymentNotice = isEarlierPayment && (
    <Notice message="This is the payment you started earlier. We didn't start another." />
  );

  if (payment?.status === 'pending') {
    const checkButton = hasPollingEnded && (
      <SubmitButton
        label="Check again"
        isLoading={paymentQuery.isFetching}
        onPress={() => paymentQuery.refetch()}
      />
    );
    return (
      <PaymentProgress payment={payment} currency={currency} action={checkButton}>
        {earlierPaymentNotice}
      </PaymentProgress>
    );
  }

  return (
    <ScreenLayout
      isRefreshable
      header={<ScreenHeader title="Receipt" hasCloseButton />}
      footer={payment && <ReceiptActions payment={payment} />}
    >
      {earlierPaymentNotice}
      <QueryView
        queries={[paymentQuery, settingsQuery]}
        subject="this payment"
        skeleton={<Skeleton blockHeights={[200]} />}
      >
        {() => <Receipt payment={payment} currency={currency} />}
      </QueryView>
      <SupportLink />
    </ScreenLayout>
  );
}

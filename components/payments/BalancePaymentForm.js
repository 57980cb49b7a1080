import { usePaymentAmount } from '../../hooks/usePaymentAmount';
import { usePaymentMethods, useSelectedMethod } from '../../hooks/usePaymentMethods';
import { usePendingPayment } from '../../hooks/usePayments';
import { usePaymentSubmission } from '../../hooks/usePaymentSubmission';
import { useProgramSettings } from '../../hooks/useProgramSettings';
import { formatCents } from '../../utils/money';
import PaymentMethodPicker from '../cards/PaymentMethodPicker';
import QueryView from '../common/QueryView';
import ScreenLayout from '../common/ScreenLayout';
import SectionHeader from '../common/SectionHeader';
import Skeleton from '../common/Skeleton';
import SubmitButton from '../common/SubmitButton';
import AmountCard from './AmountCard';
import NothingToPayCard from './NothingToPayCard';
import PaymentProgress from './PaymentProgress';
import PendingPaymentCard from './PendingPaymentCard';
import SubmissionNotice from './SubmissionNotice';

function getDisabledReason(amount, method, methodsQuery) {
  if (amount.error) return 'Check the amount to continue.';
  if (!methodsQuery.data) return "Your cards haven't loaded yet.";
  return method ? null : 'Add a card to pay.';
}

/** The whole Make payment screen, once Home's data is available. */
export default function BalancePaymentForm({ title, account, initialCents }) {
  const methodsQuery = usePaymentMethods();
  // Until the settings load, only the server enforces the minimum.
  const minPaymentCents = useProgramSettings().data?.limits.minPaymentCents ?? 1;
  const amount = usePaymentAmount(account, minPaymentCents, initialCents);
  const [method, selectMethodId] = useSelectedMethod(methodsQuery.data ?? []);
  const { submitPayment, sentPayment, error } = usePaymentSubmission('balance');
  const pendingPayment = usePendingPayment('balance');

  if (sentPayment) return <PaymentProgress payment={sentPayment} currency={account.currency} />;

  if (pendingPayment || account.balanceCents < minPaymentCents) {
    return (
      <ScreenLayout title={title} isRefreshable>
        {pendingPayment ? (
          <PendingPaymentCard payment={pendingPayment} currency={account.currency} />
        ) : (
          <NothingToPayCard account={account} minPaymentCents={minPaymentCents} />
        )}
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      title={title}
      footer={
        <>
          <SubmissionNotice error={error} />
          <SubmitButton
            label={amount.cents ? `Pay ${formatCents(amount.cents, account.currency)}` : 'Pay'}
            icon="lock-closed"
            offlineReason="Reconnect to make a payment."
            disabledReason={getDisabledReason(amount, method, methodsQuery)}
            onPress={() => submitPayment({ amountCents: amount.cents, method })}
          />
        </>
      }
    >
      <AmountCard amount={amount} account={account} minPaymentCents={minPaymentCents} />
      <SectionHeader title="Pay with" />
      <QueryView query={methodsQuery} subject="your cards" skeleton={<Skeleton rowCount={2} />}>
        {(methods) => (
          <PaymentMethodPicker
            methods={methods}
            selectedId={method?.id}
            onSelect={selectMethodId}
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}

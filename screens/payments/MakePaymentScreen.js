import ClientStateGuard from '../../components/common/ClientStateGuard';
import QueryFallback from '../../components/common/QueryFallback';
import ScreenLayout from '../../components/common/ScreenLayout';
import Skeleton from '../../components/common/Skeleton';
import BalancePaymentForm from '../../components/payments/BalancePaymentForm';
import { PAYMENT_STATES } from '../../constants/clientStates';
import { useHome } from '../../hooks/useHome';

const TITLE = 'Make a payment';

export default function MakePaymentScreen({ route }) {
  const homeQuery = useHome();

  if (!homeQuery.data) {
    return (
      <ScreenLayout title={TITLE}>
        <QueryFallback
          query={homeQuery}
          subject="your balance"
          skeleton={<Skeleton blockHeights={[196]} rowCount={2} />}
        />
      </ScreenLayout>
    );
  }

  return (
    <ClientStateGuard allowedStates={PAYMENT_STATES} title={TITLE}>
      <BalancePaymentForm
        title={TITLE}
        account={homeQuery.data.account}
        initialCents={route.params?.amountCents}
      />
    </ClientStateGuard>
  );
}

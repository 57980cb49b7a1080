import BalanceOverview from '../../components/billing/BalanceOverview';
import LedgerEntryRow from '../../components/billing/LedgerEntryRow';
import ClientStateGuard from '../../components/common/ClientStateGuard';
import PagedList from '../../components/common/PagedList';
import QueryView from '../../components/common/QueryView';
import ScreenLayout from '../../components/common/ScreenLayout';
import Skeleton from '../../components/common/Skeleton';
import SubmitButton from '../../components/common/SubmitButton';
import { PAYMENT_STATES } from '../../constants/clientStates';
import { ROUTES } from '../../constants/routes';
import { useAccount, useLedgerEntries } from '../../hooks/useLedger';
import { usePendingPayment } from '../../hooks/usePayments';
import { useProgramSettings } from '../../hooks/useProgramSettings';
import { formatCents } from '../../utils/money';

const TITLE = 'Your balance';
const EMPTY_STATE = {
  icon: 'receipt-outline',
  title: 'No charges yet',
  message: 'Your fees and payments will show here.',
};

export default function BalanceScreen({ navigation }) {
  const summaryQueries = [useAccount(), useProgramSettings()];
  const entriesQuery = useLedgerEntries();
  const pendingPayment = usePendingPayment('balance');
  const [account, settings] = summaryQueries.map((query) => query.data);

  if (!account || !settings) {
    return (
      <ScreenLayout title={TITLE} isRefreshable>
        <QueryView
          queries={summaryQueries}
          subject="your balance"
          skeleton={<Skeleton blockHeights={[130]} rowCount={5} />}
        />
      </ScreenLayout>
    );
  }

  const { balanceCents, currency } = account;
  const { minPaymentCents } = settings.limits;
  const canPay = balanceCents >= minPaymentCents && !pendingPayment;
  const payButton = canPay && (
    <SubmitButton
      label={`Pay ${formatCents(balanceCents, currency)}`}
      offlineReason="Reconnect to pay."
      onPress={() => navigation.navigate(ROUTES.MAKE_PAYMENT)}
    />
  );

  return (
    <ClientStateGuard allowedStates={PAYMENT_STATES} title={TITLE}>
      <ScreenLayout title={TITLE} isScrollable={false} footer={payButton}>
        <PagedList
          query={entriesQuery}
          subject="your charges"
          empty={EMPTY_STATE}
          header={
            <BalanceOverview
              account={account}
              minPaymentCents={minPaymentCents}
              pendingPayment={pendingPayment}
            />
          }
          getGroupTitle={() => ''}
          renderRow={(entry) => <LedgerEntryRow entry={entry} currency={currency} />}
        />
      </ScreenLayout>
    </ClientStateGuard>
  );
}

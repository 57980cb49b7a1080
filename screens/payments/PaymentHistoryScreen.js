import { useState } from 'react';
import ClientStateGuard from '../../components/common/ClientStateGuard';
import PagedList from '../../components/common/PagedList';
import QueryFallback from '../../components/common/QueryFallback';
import ScreenLayout from '../../components/common/ScreenLayout';
import Skeleton from '../../components/common/Skeleton';
import TabHeader from '../../components/common/TabHeader';
import BalanceSummary from '../../components/payments/BalanceSummary';
import PaymentRow from '../../components/payments/PaymentRow';
import PaymentSettingTiles from '../../components/payments/PaymentSettingTiles';
import PurposeFilter from '../../components/payments/PurposeFilter';
import { PAYMENT_STATES } from '../../constants/clientStates';
import { ROUTES } from '../../constants/routes';
import { useHome } from '../../hooks/useHome';
import { usePaymentHistory } from '../../hooks/usePayments';
import { DATE_FORMATS, formatDate } from '../../utils/dates';

export default function PaymentHistoryScreen({ navigation }) {
  const [purpose, setPurpose] = useState(undefined);
  const historyQuery = usePaymentHistory(purpose);
  const homeQuery = useHome();
  const header = <TabHeader title="Payments" />;

  if (!homeQuery.data) {
    return (
      <ScreenLayout header={header}>
        <QueryFallback
          query={homeQuery}
          subject="your payments"
          skeleton={<Skeleton blockHeights={[84, 68]} />}
        />
      </ScreenLayout>
    );
  }

  const { account, autopayRunDate } = homeQuery.data;
  const emptyHistory = {
    icon: 'receipt-outline',
    title: 'No payments yet',
    message: 'Your receipts will appear here.',
    actionLabel: account.balanceCents > 0 && 'Make a payment',
    onAction: () => navigation.navigate(ROUTES.MAKE_PAYMENT),
  };
  const emptyFilterResult = {
    icon: 'funnel-outline',
    title: `No ${purpose} payments`,
    message: 'Nothing in your history matches this filter.',
    actionLabel: 'Show all payments',
    onAction: () => setPurpose(undefined),
  };

  return (
    <ClientStateGuard allowedStates={PAYMENT_STATES} header={header}>
      <ScreenLayout header={header} isScrollable={false}>
        <PagedList
          query={historyQuery}
          subject="your payments"
          empty={purpose ? emptyFilterResult : emptyHistory}
          header={
            <>
              <BalanceSummary account={account} />
              <PaymentSettingTiles autopayRunDate={autopayRunDate} />
              <PurposeFilter selectedPurpose={purpose} onSelect={setPurpose} />
            </>
          }
          getGroupTitle={(payment) => formatDate(payment.createdAt, DATE_FORMATS.month)}
          renderRow={(payment) => <PaymentRow payment={payment} currency={account.currency} />}
        />
      </ScreenLayout>
    </ClientStateGuard>
  );
}

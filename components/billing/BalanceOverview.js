import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import { describeNextFee, getBalanceLabel, getBalanceNotice } from '../../utils/balance';
import { formatCents } from '../../utils/money';
import HeroCard from '../common/HeroCard';
import Notice from '../common/Notice';
import SectionHeader from '../common/SectionHeader';
import Tag from '../common/Tag';

function PendingPaymentNotice({ payment, currency }) {
  const navigation = useNavigation();

  return (
    <Notice
      icon="time"
      message={`Your ${formatCents(payment.amountCents, currency)} payment will show here once your bank confirms it.`}
      actionLabel="View payment"
      onAction={() => navigation.navigate(ROUTES.PAYMENT, { paymentId: payment.id })}
    />
  );
}

export default function BalanceOverview({ account, minPaymentCents, pendingPayment }) {
  const notice = getBalanceNotice(account, minPaymentCents);
  const isOverdue = account.compliance === 'overdue';

  return (
    <>
      <HeroCard
        label={getBalanceLabel(account)}
        tag={isOverdue && <Tag label="Overdue" variant="danger" icon="alert-circle" />}
        title={formatCents(Math.abs(account.balanceCents), account.currency)}
        titleVariant="amount"
        description={describeNextFee(account)}
      />
      {pendingPayment && (
        <PendingPaymentNotice payment={pendingPayment} currency={account.currency} />
      )}
      {notice && <Notice {...notice} />}
      <SectionHeader title="Charges and payments" />
    </>
  );
}

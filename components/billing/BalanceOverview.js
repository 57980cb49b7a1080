import { describeNextFee, getBalanceLabel, getBalanceNotice } from '../../utils/balance';
import { formatCents } from '../../utils/money';
import HeroCard from '../common/HeroCard';
import Notice from '../common/Notice';
import SectionHeader from '../common/SectionHeader';
import Tag from '../common/Tag';

export default function BalanceOverview({ account, minPaymentCents }) {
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
      {notice && <Notice {...notice} />}
      <SectionHeader title="Charges and payments" />
    </>
  );
}

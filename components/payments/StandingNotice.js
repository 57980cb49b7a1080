import { useHome } from '../../hooks/useHome';
import { formatCents } from '../../utils/money';
import Notice from '../common/Notice';

/** The account's compliance, shown only while its balance is the one on the receipt. */
export default function StandingNotice({ balanceAfterCents }) {
  const account = useHome().data?.account;
  if (account?.balanceCents !== balanceAfterCents) return null;

  return account.compliance === 'good' ? (
    <Notice
      variant="success"
      icon="shield-checkmark"
      message="Your payments are in good standing."
    />
  ) : (
    <Notice
      variant="warning"
      message={`${formatCents(account.pastDueCents, account.currency)} is still overdue.`}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { LEDGER_ENTRY_KINDS } from '../../constants/ledgerEntryKinds';
import { ROUTES } from '../../constants/routes';
import { describeLedgerEntry, describeRunningBalance } from '../../utils/balance';
import { formatCents } from '../../utils/money';
import AmountRow from '../common/AmountRow';
import AppText from '../common/AppText';

/** The row of a payment or a refund opens its receipt. */
export default function LedgerEntryRow({ entry, currency }) {
  const navigation = useNavigation();
  const { kind, amountCents, paymentId } = entry;
  const { label, icon, variant } = LEDGER_ENTRY_KINDS[kind];

  return (
    <AmountRow
      icon={icon}
      variant={variant}
      title={label}
      subtitle={describeLedgerEntry(entry)}
      amount={formatCents(amountCents, currency)}
      amountCaption={<AppText variant="caption">{describeRunningBalance(entry, currency)}</AppText>}
      onPress={paymentId ? () => navigation.navigate(ROUTES.PAYMENT, { paymentId }) : undefined}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import { formatShortDate } from '../../utils/dates';
import { formatCents } from '../../utils/money';
import ListRow from '../common/ListRow';

/** The balance in one row, for the states whose hero is something else. */
export default function BalanceRow({ account }) {
  const navigation = useNavigation();
  const { balanceCents, currency, nextDueDate, compliance } = account;
  const isOverdue = compliance === 'overdue';
  const dueDatePrefix = isOverdue ? 'Overdue since' : 'Due';

  return (
    <ListRow
      icon="wallet-outline"
      variant={isOverdue ? 'danger' : 'info'}
      title={`${balanceCents < 0 ? 'In credit' : 'Balance due'} ${formatCents(Math.abs(balanceCents), currency)}`}
      subtitle={nextDueDate ? `${dueDatePrefix} ${formatShortDate(nextDueDate)}` : 'Nothing due'}
      onPress={() => navigation.navigate(ROUTES.BALANCE)}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import { formatCents } from '../../utils/money';
import MessageCard from '../common/MessageCard';

function describeBalance({ balanceCents, currency }, minPaymentCents) {
  const amount = formatCents(Math.abs(balanceCents), currency);
  if (balanceCents === 0) return "You're all paid up. New charges will appear on Home.";
  if (balanceCents < 0) return `You're ${amount} in credit, which goes toward your next charge.`;
  const minimum = formatCents(minPaymentCents, currency);
  return `Your balance of ${amount} is under the ${minimum} minimum payment. It won't make your account overdue.`;
}

/** For a balance that is below the minimum payment. */
export default function NothingToPayCard({ account, minPaymentCents }) {
  const navigation = useNavigation();

  return (
    <MessageCard
      icon="checkmark-circle-outline"
      variant="success"
      title="Nothing to pay"
      message={describeBalance(account, minPaymentCents)}
      actionLabel="See your charges"
      onAction={() => navigation.popTo(ROUTES.BALANCE)}
    />
  );
}

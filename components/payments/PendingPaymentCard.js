import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import { formatCents } from '../../utils/money';
import MessageCard from '../common/MessageCard';

/** Replaces a payment form while an earlier `payment` blocks the next one. */
export default function PendingPaymentCard({ payment, currency }) {
  const navigation = useNavigation();

  return (
    <MessageCard
      icon="time-outline"
      variant="warning"
      title="A payment is in progress"
      message={`Your bank hasn't confirmed your ${formatCents(payment.amountCents, currency)} payment yet. There is no need to pay again.`}
      actionLabel="View payment"
      onAction={() => navigation.replace(ROUTES.PAYMENT, { paymentId: payment.id })}
    />
  );
}

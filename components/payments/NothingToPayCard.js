import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import { explainUnpayableBalance } from '../../utils/balance';
import MessageCard from '../common/MessageCard';

/** For a balance that is below the minimum payment. */
export default function NothingToPayCard({ account, minPaymentCents }) {
  const navigation = useNavigation();

  return (
    <MessageCard
      icon="checkmark-circle-outline"
      variant="success"
      title="Nothing to pay"
      message={explainUnpayableBalance(account, minPaymentCents)}
      actionLabel="See your charges"
      onAction={() => navigation.popTo(ROUTES.BALANCE)}
    />
  );
}

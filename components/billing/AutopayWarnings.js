import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import { useHome } from '../../hooks/useHome';
import { getCardExpiryWarning, getLateRunWarning } from '../../utils/autopay';
import Notice from '../common/Notice';

const DECLINE_WARNING = "Your last autopay didn't go through, and won't be retried.";

export default function AutopayWarnings({ draft, account, minPaymentCents }) {
  const navigation = useNavigation();
  const isDeclined = useHome().data?.nextSteps.some(({ type }) => type === 'fix_autopay');
  const { runDate } = draft.nextRun;
  const cardWarning = getCardExpiryWarning(draft.method, runDate);
  const paymentWarning = isDeclined
    ? DECLINE_WARNING
    : getLateRunWarning(account, runDate, minPaymentCents);

  return (
    <>
      {cardWarning && <Notice variant="warning" message={cardWarning} />}
      {paymentWarning && (
        <Notice
          variant={isDeclined ? 'danger' : 'warning'}
          message={paymentWarning}
          actionLabel="Pay now"
          onAction={() => navigation.navigate(ROUTES.MAKE_PAYMENT)}
        />
      )}
    </>
  );
}

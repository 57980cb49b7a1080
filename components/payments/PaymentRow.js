import { useNavigation } from '@react-navigation/native';
import {
  PAYMENT_FAILURE_LABELS,
  PAYMENT_PURPOSES,
  PAYMENT_STATUS_TAGS,
} from '../../constants/payments';
import { ROUTES } from '../../constants/routes';
import { VARIANTS } from '../../styles/tokens';
import { formatCardLabel } from '../../utils/cards';
import { DATE_FORMATS, formatDate } from '../../utils/dates';
import { formatCents } from '../../utils/money';
import { formatPurpose } from '../../utils/payments';
import { joinDetails } from '../../utils/text';
import AmountRow from '../common/AmountRow';
import AppText from '../common/AppText';

function getIconProps({ status, purpose }) {
  const { icon, variant } = PAYMENT_STATUS_TAGS[status];
  return status === 'succeeded' ? PAYMENT_PURPOSES[purpose] : { icon: `${icon}-outline`, variant };
}

export default function PaymentRow({ payment, currency }) {
  const navigation = useNavigation();
  const { icon, variant } = getIconProps(payment);
  const statusTag = PAYMENT_STATUS_TAGS[payment.status];
  const title = formatPurpose(payment);
  const amount = formatCents(payment.amountCents, currency);
  const subtitle = joinDetails(
    formatDate(payment.createdAt, DATE_FORMATS.day),
    PAYMENT_FAILURE_LABELS[payment.failureCode] ?? formatCardLabel(payment.card),
  );

  return (
    <AmountRow
      aria-label={`${title}, ${amount}, ${statusTag.label}, ${subtitle}`}
      icon={icon}
      variant={variant}
      title={title}
      subtitle={subtitle}
      amount={amount}
      amountCaption={
        <AppText variant="captionStrong" color={VARIANTS[statusTag.variant].color}>
          {statusTag.label}
        </AppText>
      }
      onPress={() => navigation.navigate(ROUTES.PAYMENT, { paymentId: payment.id })}
    />
  );
}

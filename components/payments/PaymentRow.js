import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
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
import AppText from '../common/AppText';
import ListRow from '../common/ListRow';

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
    <ListRow
      aria-label={`${title}, ${amount}, ${statusTag.label}, ${subtitle}`}
      icon={icon}
      variant={variant}
      title={title}
      subtitle={subtitle}
      trailing={
        <View style={styles.result}>
          <AppText variant="strong">{amount}</AppText>
          <AppText variant="captionStrong" color={VARIANTS[statusTag.variant].color}>
            {statusTag.label}
          </AppText>
        </View>
      }
      onPress={() => navigation.navigate(ROUTES.PAYMENT, { paymentId: payment.id })}
    />
  );
}

const styles = StyleSheet.create({
  result: { maxWidth: '45%', alignItems: 'flex-end' },
});

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { PAYMENT_STATUS_TAGS } from '../../constants/payments';
import { ROUTES } from '../../constants/routes';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../styles/tokens';
import { formatMaskedCard } from '../../utils/cards';
import { DATE_FORMATS, formatDate } from '../../utils/dates';
import { getErrorMessage } from '../../utils/errors';
import { formatCents } from '../../utils/money';
import { describeRefund, formatPurpose } from '../../utils/payments';
import { formatVehicleName } from '../../utils/text';
import AppText from '../common/AppText';
import DetailRow from '../common/DetailRow';
import Footnote from '../common/Footnote';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import RowGroup from '../common/RowGroup';
import StandingNotice from './StandingNotice';
import StatusMark from './StatusMark';

const TITLES = {
  succeeded: 'Payment received',
  failed: "Payment didn't go through",
  refunded: 'Payment refunded',
};

function UnlockCodeLink({ unlockCode }) {
  const navigation = useNavigation();

  return (
    <RowGroup>
      <ListRow
        icon="key-outline"
        variant="warning"
        title="View unlock code"
        subtitle={formatVehicleName(unlockCode.vehicle)}
        onPress={() =>
          navigation.navigate(ROUTES.UNLOCK_CODE, { unlockCodeId: unlockCode.id }, { pop: true })
        }
      />
    </RowGroup>
  );
}

/** A settled payment. One from the cached history has no refund, code or balance fields. */
export default function Receipt({ payment, currency }) {
  const { status, balanceAfterCents = null, unlockCode } = payment;
  const amount = formatCents(payment.amountCents, currency);
  const refundMessage = describeRefund(payment);
  const failureMessage =
    status === 'failed' && !refundMessage && getErrorMessage({ code: payment.failureCode });
  useAnnouncement(`${TITLES[status]}. ${failureMessage || amount}`);

  return (
    <>
      <View style={styles.summary}>
        <StatusMark {...PAYMENT_STATUS_TAGS[status]} />
        <AppText role="heading" variant="section" isCentered style={styles.title}>
          {TITLES[status]}
        </AppText>
        <AppText variant="amount">{amount}</AppText>
      </View>
      {failureMessage && <Notice variant="danger" message={failureMessage} />}
      {refundMessage && <Notice message={refundMessage} />}
      {unlockCode && <UnlockCodeLink unlockCode={unlockCode} />}
      <RowGroup>
        <DetailRow label="For" value={formatPurpose(payment)} />
        <DetailRow label="Date" value={formatDate(payment.createdAt, DATE_FORMATS.dateTime)} />
        <DetailRow label="Card" value={formatMaskedCard(payment.card)} />
        <DetailRow label="Receipt no." value={payment.receiptNo} />
        {balanceAfterCents !== null && status === 'succeeded' && (
          <DetailRow label="Balance after" value={formatCents(balanceAfterCents, currency)} />
        )}
      </RowGroup>
      {status === 'succeeded' && <StandingNotice balanceAfterCents={balanceAfterCents} />}
      {status === 'failed' && <Footnote text="This didn't change your balance." />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xs },
  title: { marginTop: SPACING.sm },
});

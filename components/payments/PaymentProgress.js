import { StyleSheet, View } from 'react-native';
import { PAYMENT_STATUS_TAGS } from '../../constants/payments';
import { ROUTES } from '../../constants/routes';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { useIsOffline } from '../../hooks/useIsOffline';
import { openTab } from '../../navigation/rootNavigation';
import { SPACING } from '../../styles/tokens';
import { formatMaskedCard } from '../../utils/cards';
import { formatCents } from '../../utils/money';
import Button from '../common/Button';
import DetailRow from '../common/DetailRow';
import Notice from '../common/Notice';
import PageIntro from '../common/PageIntro';
import RowGroup from '../common/RowGroup';
import ScreenHeader from '../common/ScreenHeader';
import ScreenLayout from '../common/ScreenLayout';
import SupportLink from '../common/SupportLink';
import Tag from '../common/Tag';
import ProgressRing from './ProgressRing';

const SLOW_PAYMENT_MS = 5000;

function describeProgress({ isRecorded, isSlow, isOffline }) {
  if (!isSlow) return 'This usually takes a few seconds.';
  // The request may not have reached the server, so the client may still have to pay.
  if (!isRecorded) return 'This is taking longer than usual. Please keep this screen open.';
  return isOffline
    ? "We'll check again when you reconnect. There is no need to pay again."
    : 'Your bank is taking longer than usual. There is no need to pay again.';
}

/**
 * The whole screen of a payment without a result.
 *
 * @param {object} props
 * @param {object} props.payment Has only `amountCents` and `card` until the server replies.
 * @param {import('react').ReactNode} [props.action] A button above "Back to Home".
 */
export default function PaymentProgress({ payment, currency, action, children }) {
  const isRecorded = payment.id !== undefined;
  // The server replies `pending` only after the processor has given it no result.
  const isSlow = useHasElapsed(SLOW_PAYMENT_MS) || isRecorded;
  const isOffline = useIsOffline();
  const title = isSlow ? 'Still working' : 'Sending your payment';
  useAnnouncement(title);

  return (
    <ScreenLayout
      header={<ScreenHeader title="Payment" hasCloseButton />}
      footer={
        isRecorded && (
          <>
            {action}
            <Button label="Back to Home" variant="secondary" onPress={() => openTab(ROUTES.HOME)} />
          </>
        )
      }
    >
      {children}
      <View style={styles.spacer} />
      <View style={styles.summary}>
        <ProgressRing />
        <PageIntro title={title} isCentered>
          {describeProgress({ isRecorded, isSlow, isOffline })}
        </PageIntro>
      </View>
      <RowGroup>
        <DetailRow label="Amount" value={formatCents(payment.amountCents, currency)} />
        <DetailRow label="Card" value={formatMaskedCard(payment.card)} />
        <DetailRow label="Status">
          <Tag {...PAYMENT_STATUS_TAGS.pending} />
        </DetailRow>
      </RowGroup>
      {isRecorded && (
        <Notice
          icon="notifications"
          message="You can leave this screen. We will tell you as soon as it finishes."
        />
      )}
      <SupportLink />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  spacer: { flexGrow: 1, maxHeight: 56 },
  summary: {
    maxWidth: 300,
    alignSelf: 'center',
    alignItems: 'center',
    gap: SPACING.gutter,
    paddingBottom: SPACING.md,
  },
});

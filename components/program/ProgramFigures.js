import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens';
import { formatCents } from '../../utils/money';
import { explainEstimate } from '../../utils/programTerm';
import AppText from '../common/AppText';
import DetailRow from '../common/DetailRow';
import RowGroup from '../common/RowGroup';

export default function ProgramFigures({ term }) {
  const { status, daysServed, totalDays, activeDeviceCount, costs } = term;
  const formatAmount = (amountCents) => formatCents(amountCents, costs.currency);
  const hasEstimate = costs.estimatedRemainingCents !== null && status !== 'ended';
  const explanation = explainEstimate(term);

  return (
    <RowGroup>
      {status === 'running' && (
        <DetailRow
          label="Days served"
          value={`${daysServed.toLocaleString('en-US')} of ${totalDays.toLocaleString('en-US')}`}
        />
      )}
      <DetailRow label="Paid so far" value={formatAmount(costs.paidCents)} />
      {costs.creditedCents > 0 && (
        <DetailRow label="Plus cash and credits" value={formatAmount(costs.creditedCents)} />
      )}
      {hasEstimate && (
        <View>
          <DetailRow
            label="Still to pay, estimated"
            value={formatAmount(costs.estimatedRemainingCents)}
          />
          {explanation && (
            <AppText variant="caption" style={styles.explanation}>
              {explanation}
            </AppText>
          )}
        </View>
      )}
      {!hasEstimate && activeDeviceCount > 0 && (
        <DetailRow
          label="Monthly, until removal"
          value={formatAmount(costs.monthlyFeeCents * activeDeviceCount)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  explanation: { marginTop: -SPACING.sm, paddingBottom: SPACING.md },
});

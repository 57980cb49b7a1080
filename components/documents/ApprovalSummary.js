import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../styles/tokens';
import { getDocumentStatus } from '../../utils/documents';
import AppText from '../common/AppText';
import Card from '../common/Card';
import ProgressBar from '../common/ProgressBar';

function describeRemainingWork(neededCount, reviewCount) {
  if (neededCount > 0) return `${neededCount} ${neededCount === 1 ? 'needs' : 'need'} you`;
  return reviewCount > 0 ? `${reviewCount} in review` : 'Nothing to do';
}

export default function ApprovalSummary({ types, documents }) {
  const countTypes = (status) =>
    types.filter((type) => getDocumentStatus(documents, type) === status).length;
  const approvedCount = countTypes('approved');
  const neededCount = countTypes('missing') + countTypes('rejected');

  return (
    <Card style={styles.card}>
      <View style={styles.counts}>
        <AppText variant="strong">
          {approvedCount} of {types.length} approved
        </AppText>
        <AppText variant="caption">
          {describeRemainingWork(neededCount, countTypes('uploaded'))}
        </AppText>
      </View>
      <ProgressBar
        fraction={approvedCount / types.length}
        color={approvedCount === types.length ? COLORS.success : COLORS.primary}
        accessibilityLabel="Approved documents"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});

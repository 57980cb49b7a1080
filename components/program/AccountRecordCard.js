import { StyleSheet } from 'react-native';
import { useShareAccountRecord } from '../../hooks/useAccountRecords';
import Card from '../common/Card';
import ErrorNotice from '../common/ErrorNotice';
import Footnote from '../common/Footnote';
import ListRow from '../common/ListRow';
import SubmitButton from '../common/SubmitButton';

export default function AccountRecordCard() {
  const { shareAccountRecord, isPending, error } = useShareAccountRecord();

  return (
    <Card>
      <ListRow
        icon="ribbon-outline"
        variant="warning"
        title="Account record"
        subtitle="Installation, payments, visits and training in one PDF for a court, DMV or lawyer."
        style={styles.summary}
      />
      <ErrorNotice error={error} />
      <SubmitButton
        label="Create and share PDF"
        icon="share-outline"
        offlineReason="Reconnect to create your record."
        isLoading={isPending}
        onPress={shareAccountRecord}
      />
      <Footnote text="Anyone with a copy can scan its QR code to see the original for 90 days." />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: 0 },
});

import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';

export default function AutopayBenefits() {
  return (
    <>
      <SectionHeader title="How it works" />
      <RowGroup>
        <ListRow
          icon="notifications-outline"
          variant="warning"
          title="No surprises"
          subtitle="We tell you the amount 10 days ahead."
        />
        <ListRow
          icon="wallet-outline"
          variant="success"
          title="Only what you owe"
          subtitle="If your balance is zero, nothing is charged."
        />
        <ListRow
          icon="options-outline"
          variant="highlight"
          title="You stay in control"
          subtitle="Change it or turn it off at any time."
        />
      </RowGroup>
    </>
  );
}

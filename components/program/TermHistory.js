import { formatShortDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';

const CHANGE_ICONS = {
  set: { icon: 'flag-outline', variant: 'success' },
  extended: { icon: 'arrow-forward', variant: 'warning' },
  shortened: { icon: 'arrow-back', variant: 'success' },
  corrected: { icon: 'create-outline', variant: 'info' },
};

export default function TermHistory({ changes }) {
  return (
    <>
      <SectionHeader title="Term history" />
      <RowGroup>
        {changes.map(({ id, kind, summary, reason, createdAt }) => (
          <ListRow
            key={id}
            accessible
            {...CHANGE_ICONS[kind]}
            title={summary}
            subtitle={joinDetails(formatShortDate(createdAt), reason)}
          />
        ))}
      </RowGroup>
    </>
  );
}

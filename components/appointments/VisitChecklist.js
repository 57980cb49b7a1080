import dayjs from 'dayjs';
import { DATE_FORMATS, formatCentreTime } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';

export default function VisitChecklist({ appointment: { startsAt, endsAt, timeZoneLabel } }) {
  return (
    <>
      <SectionHeader title="On the day" />
      <RowGroup>
        <ListRow accessible icon="id-card-outline" title="Bring your licence" />
        <ListRow accessible icon="car-sport-outline" title="Bring your vehicle and keys" />
        <ListRow
          accessible
          icon="time-outline"
          title={`Allow ${formatCount(dayjs(endsAt).diff(startsAt, 'minute'), 'minute')}`}
          subtitle={`Until about ${formatCentreTime(endsAt, DATE_FORMATS.time)} ${timeZoneLabel}`}
        />
      </RowGroup>
    </>
  );
}

import { useNow } from '../../hooks/useNow';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { formatDistance, getDistanceKm } from '../../utils/geography';
import { getOpeningStatus } from '../../utils/openingHours';
import { joinDetails } from '../../utils/text';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import TextButton from '../common/TextButton';

export default function CentreSummaryRow({ centre, onChange }) {
  const origin = useSearchOrigin();
  const now = useNow();
  const distance = origin && formatDistance(getDistanceKm(origin, centre));

  return (
    <RowGroup>
      <ListRow
        icon="location-outline"
        variant="success"
        title={centre.name}
        subtitle={joinDetails(distance, getOpeningStatus(centre, now).label)}
        trailing={
          <TextButton label="Change" accessibilityLabel="Change centre" onPress={onChange} />
        }
      />
    </RowGroup>
  );
}

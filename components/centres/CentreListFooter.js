import { NEARBY_RADIUS_KM } from '../../utils/centres';
import { formatDistance } from '../../utils/geography';
import { formatCount } from '../../utils/text';
import Button from '../common/Button';
import MessageCard from '../common/MessageCard';
import QueryFallback from '../common/QueryFallback';
import Skeleton from '../common/Skeleton';
import SupportLink from '../common/SupportLink';

/** The loading, error and empty states of a `useCentreSearch` result, or the way to list more. */
export default function CentreListFooter({ search }) {
  const { centresQuery, centres, sortedCentres, showAllCentres } = search;
  const [nearestCentre] = sortedCentres;
  const hiddenCount = sortedCentres.length - centres.length;

  if (!centresQuery.data) {
    const skeleton = <Skeleton blockHeights={[108, 108, 108]} rowCount={0} />;
    return <QueryFallback query={centresQuery} subject="the centres" skeleton={skeleton} />;
  }
  if (!nearestCentre) {
    return (
      <MessageCard
        icon="location-outline"
        title="No centres yet"
        message="Your program hasn't listed one here. They can tell you where to go."
      >
        <SupportLink />
      </MessageCard>
    );
  }
  if (centres.length === 0) {
    return (
      <MessageCard
        icon="map-outline"
        title={`No centres within ${NEARBY_RADIUS_KM} km`}
        message={`The nearest is ${nearestCentre.name}, ${formatDistance(nearestCentre.distanceKm)} away.`}
        actionLabel="Show all centres"
        onAction={showAllCentres}
      />
    );
  }
  if (hiddenCount === 0) return null;
  return (
    <Button
      label={`Show ${formatCount(hiddenCount, 'centre')} further away`}
      variant="secondary"
      isCompact
      onPress={showAllCentres}
    />
  );
}

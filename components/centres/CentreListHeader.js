import { useAnnouncement } from '../../hooks/useAnnouncement';
import { openPhoneSettings } from '../../services/externalLinks';
import { formatCount } from '../../utils/text';
import Notice from '../common/Notice';
import SectionHeader from '../common/SectionHeader';

function LocationNotice({ positionQuery }) {
  if (positionQuery.isPending || positionQuery.isFetching) {
    return <Notice icon="locate-outline" message="Finding your location…" />;
  }
  if (positionQuery.data.status === 'unavailable') {
    return (
      <Notice
        icon="location-outline"
        message="We couldn't find your location, so centres are listed A to Z."
        actionLabel="Find me again"
        onAction={() => positionQuery.refetch()}
      />
    );
  }
  return (
    <Notice
      icon="location-outline"
      message="Location is off, so centres are listed A to Z."
      actionLabel="Open Settings"
      onAction={openPhoneSettings}
    />
  );
}

function ResultHeading({ search: { centres, origin, isShowingAll } }) {
  const title = isShowingAll
    ? 'All centres'
    : `${formatCount(centres.length, 'centre')} near ${origin.postcode ?? 'you'}`;
  useAnnouncement(title);

  return <SectionHeader title={title} detail={origin.locality ?? 'Nearest first'} />;
}

/** Says how the centres of a `useCentreSearch` result are sorted. */
export default function CentreListHeader({ search }) {
  if (search.centres.length === 0) return null;
  if (search.origin) return <ResultHeading search={search} />;
  return <LocationNotice positionQuery={search.positionQuery} />;
}

import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { openDialler, openDirections } from '../../services/externalLinks';
import { COLORS } from '../../styles/tokens';
import { formatDistance, getDistanceKm } from '../../utils/geography';
import { getOpeningStatus } from '../../utils/openingHours';
import { formatPhoneNumber } from '../../utils/phoneNumbers';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import HeroCard from '../common/HeroCard';
import Tag from '../common/Tag';

const OPEN_TAG = { variant: 'onDark', icon: 'checkmark-circle', iconColor: COLORS.onDarkSuccess };
const CLOSED_TAG = { variant: 'accentOnDark', icon: 'time' };

function describeDistance(origin, centre) {
  const distance = formatDistance(getDistanceKm(origin, centre));
  return origin.postcode ? `${distance} from ${origin.postcode}` : `${distance} away`;
}

export default function CentreHero({ centre, now }) {
  const origin = useSearchOrigin();
  const { isOpen, label: openingLabel } = getOpeningStatus(centre, now);
  const addressLines = centre.addressText.replace(', ', '\n');
  const statusLabel = isOpen ? 'Open now' : 'Closed now';

  return (
    <HeroCard
      label={origin ? describeDistance(origin, centre) : statusLabel}
      tag={<Tag label={openingLabel} {...(isOpen ? OPEN_TAG : CLOSED_TAG)} />}
      title={centre.name}
      description={`${addressLines}\n${formatPhoneNumber(centre.phone)}`}
    >
      <ButtonRow>
        <Button
          label="Get directions"
          variant="primaryOnDark"
          isCompact
          onPress={() => openDirections(centre)}
        />
        <Button
          label="Call"
          accessibilityLabel={`Call ${centre.name}`}
          icon="call-outline"
          variant="secondaryOnDark"
          isCompact
          onPress={() => openDialler(centre.phone)}
        />
      </ButtonRow>
    </HeroCard>
  );
}

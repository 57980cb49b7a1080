import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import { useNow } from '../../hooks/useNow';
import { openDirections } from '../../services/externalLinks';
import { countDaysUntil, formatCentreTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import HeroCard from '../common/HeroCard';
import Notice from '../common/Notice';
import RowGroup from '../common/RowGroup';
import BalanceRow from './BalanceRow';
import NextSteps from './NextSteps';

function describeDaysUntil(dayCount) {
  if (dayCount < 0) return 'Installation';
  return `Installation ${['today', 'tomorrow'][dayCount] ?? `in ${dayCount} days`}`;
}

function InstallationHero({ appointment }) {
  const navigation = useNavigation();
  const now = useNow();

  if (!appointment) {
    return (
      <HeroCard
        label="Next appointment"
        title="No visit booked"
        description="Your program starts once the device is installed."
      >
        <Button
          label="Choose a time"
          variant="primaryOnDark"
          isCompact
          onPress={() => navigation.navigate(ROUTES.SLOT_PICKER)}
        />
      </HeroCard>
    );
  }

  const { startsAt, timeZoneLabel, centre } = appointment;
  return (
    <HeroCard
      label={describeDaysUntil(countDaysUntil(startsAt, now))}
      title={formatCentreTime(startsAt, 'ddd, MMM D · h:mm\u00A0A')}
      description={joinDetails(centre.name, timeZoneLabel)}
    >
      <ButtonRow>
        <Button
          label="View visit"
          variant="primaryOnDark"
          isCompact
          onPress={() => navigation.navigate(ROUTES.APPOINTMENT)}
        />
        <Button
          label="Directions"
          icon="navigate-outline"
          variant="secondaryOnDark"
          isCompact
          onPress={() => openDirections(centre)}
        />
      </ButtonRow>
    </HeroCard>
  );
}

/** Home between enrolment and installation: the visit comes first. */
export default function InstallationOverview({ home }) {
  const stepCount = home.nextSteps.length;
  const doneCount = home.nextSteps.filter((step) => step.isDone).length;

  return (
    <>
      <InstallationHero appointment={home.nextAppointment} />
      <NextSteps
        home={home}
        title="Before your visit"
        detail={`${doneCount} of ${stepCount} done`}
      />
      {doneCount === stepCount && (
        <Notice
          variant="success"
          message="You're ready for your visit. Bring your licence and your vehicle keys."
        />
      )}
      <RowGroup>
        <BalanceRow account={home.account} />
      </RowGroup>
    </>
  );
}

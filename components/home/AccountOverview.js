import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import RowGroup from '../common/RowGroup';
import BalanceHero from './BalanceHero';
import NextAppointmentRow from './NextAppointmentRow';
import NextSteps from './NextSteps';

const STATE_NOTICES = {
  suspended: {
    variant: 'danger',
    message: 'Your account is suspended. You can still pay, get an unlock code and book a visit.',
    actionLabel: 'Contact the program',
  },
  closed: {
    variant: 'neutral',
    message: 'Your account is closed, and autopay is off. Your history and receipts stay here.',
    actionLabel: 'Contact the program',
  },
};

/** Home after installation: the balance comes first. */
export default function AccountOverview({ home }) {
  const navigation = useNavigation();
  const stateNotice = STATE_NOTICES[home.client.state];

  return (
    <>
      {stateNotice && <Notice {...stateNotice} onAction={() => navigation.navigate(ROUTES.HELP)} />}
      <BalanceHero home={home} />
      <NextSteps home={home} />
      <RowGroup>
        <NextAppointmentRow appointment={home.nextAppointment} />
        <ListRow
          icon="speedometer-outline"
          variant="warning"
          title="Your program"
          subtitle="Progress, costs and account record"
          onPress={() => navigation.navigate(ROUTES.PROGRAM)}
        />
      </RowGroup>
    </>
  );
}

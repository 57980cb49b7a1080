import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import { useHome } from '../../hooks/useHome';
import MessageCard from './MessageCard';
import ScreenLayout from './ScreenLayout';
import SupportLink from './SupportLink';

const EXPLANATIONS = {
  prospect: {
    icon: 'clipboard-outline',
    title: 'Finish your enrolment first',
    message: "There's nothing to pay or set up here until you have enrolled.",
    actionLabel: 'Continue enrolment',
    routeName: ROUTES.ENROLMENT,
  },
  enrolled_pending: {
    icon: 'construct-outline',
    title: 'Your installation comes first',
    message: 'This opens as soon as your device is installed.',
    actionLabel: 'View your visit',
    routeName: ROUTES.APPOINTMENT,
  },
  closed: {
    icon: 'archive-outline',
    title: 'Your account is closed',
    message: 'You can still read your history and create an account record.',
    actionLabel: 'View your program',
    routeName: ROUTES.PROGRAM,
  },
};

/**
 * Wraps a screen that only `allowedStates` may use. Other clients see why, and what comes first,
 * in a ScreenLayout with the remaining props.
 */
export default function ClientStateGuard({ allowedStates, children, ...layoutProps }) {
  const navigation = useNavigation();
  const state = useHome().data?.client.state;
  if (!state || allowedStates.includes(state)) return children;

  const { routeName, ...explanation } = EXPLANATIONS[state];
  return (
    <ScreenLayout isRefreshable {...layoutProps}>
      <MessageCard {...explanation} onAction={() => navigation.navigate(routeName)} />
      <SupportLink />
    </ScreenLayout>
  );
}

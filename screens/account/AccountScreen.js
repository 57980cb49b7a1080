import ProfileCard from '../../components/account/ProfileCard';
import SignOutRow from '../../components/account/SignOutRow';
import ListRow from '../../components/common/ListRow';
import QueryView from '../../components/common/QueryView';
import RowGroup from '../../components/common/RowGroup';
import ScreenLayout from '../../components/common/ScreenLayout';
import Skeleton from '../../components/common/Skeleton';
import TabHeader from '../../components/common/TabHeader';
import { ROUTES } from '../../constants/routes';
import { useAccountSummaries } from '../../hooks/useAccountSummaries';
import { useHome } from '../../hooks/useHome';

const RECORD_ROWS = [
  { title: 'Your program', icon: 'speedometer-outline', variant: 'warning', route: ROUTES.PROGRAM },
  {
    title: 'Vehicles and devices',
    icon: 'car-sport-outline',
    variant: 'info',
    route: ROUTES.VEHICLES,
  },
  {
    title: 'Documents',
    icon: 'document-text-outline',
    variant: 'highlight',
    route: ROUTES.DOCUMENTS,
  },
  { title: 'Notes', icon: 'create-outline', variant: 'highlight', route: ROUTES.NOTES },
];

const SETTINGS_ROWS = [
  { title: 'Communication preferences', icon: 'options-outline', route: ROUTES.PREFERENCES },
  { title: 'Help and contact', icon: 'help-buoy-outline', route: ROUTES.HELP },
  { title: 'Privacy and security', icon: 'lock-closed-outline', route: ROUTES.PRIVACY },
];

export default function AccountScreen({ navigation }) {
  const homeQuery = useHome();
  const summaries = useAccountSummaries();
  const subtitlesByRoute = {
    [ROUTES.PROGRAM]: summaries.program,
    [ROUTES.VEHICLES]: summaries.vehicles,
    [ROUTES.DOCUMENTS]: summaries.documents,
  };

  function renderRow({ route, ...rowProps }) {
    return (
      <ListRow
        key={route}
        variant="neutral"
        aria-label={rowProps.title}
        accessibilityHint={subtitlesByRoute[route]}
        subtitle={subtitlesByRoute[route]}
        onPress={() => navigation.navigate(route)}
        {...rowProps}
      />
    );
  }

  return (
    <ScreenLayout header={<TabHeader title="Account" />} isRefreshable>
      <QueryView
        query={homeQuery}
        subject="your profile"
        skeleton={<Skeleton blockHeights={[96]} rowCount={0} />}
      >
        {({ client }) => (
          <ProfileCard client={client} onPress={() => navigation.navigate(ROUTES.EDIT_PROFILE)} />
        )}
      </QueryView>
      <RowGroup>{RECORD_ROWS.map(renderRow)}</RowGroup>
      <RowGroup>
        {SETTINGS_ROWS.map(renderRow)}
        <SignOutRow />
      </RowGroup>
    </ScreenLayout>
  );
}

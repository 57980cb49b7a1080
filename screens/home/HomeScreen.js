import QueryView from '../../components/common/QueryView';
import ScreenLayout from '../../components/common/ScreenLayout';
import Skeleton from '../../components/common/Skeleton';
import TabHeader from '../../components/common/TabHeader';
import Tag from '../../components/common/Tag';
import AccountOverview from '../../components/home/AccountOverview';
import AreaGrid from '../../components/home/AreaGrid';
import EnrolmentOverview from '../../components/home/EnrolmentOverview';
import InstallationOverview from '../../components/home/InstallationOverview';
import UrgentCards from '../../components/home/UrgentCards';
import { CLIENT_STATE_TAGS } from '../../constants/clientStates';
import { useHome } from '../../hooks/useHome';
import { useNow } from '../../hooks/useNow';

const OVERVIEWS = {
  prospect: EnrolmentOverview,
  enrolled_pending: InstallationOverview,
  installed: AccountOverview,
  suspended: AccountOverview,
  closed: AccountOverview,
};

function getGreeting(now) {
  if (now.getHours() < 12) return 'Good morning';
  return now.getHours() < 18 ? 'Good afternoon' : 'Good evening';
}

function HomeContent({ home }) {
  const Overview = OVERVIEWS[home.client.state];

  return (
    <>
      <UrgentCards home={home} />
      <Overview home={home} />
      <AreaGrid unreadCount={home.unreadCount} />
    </>
  );
}

export default function HomeScreen() {
  const homeQuery = useHome();
  const now = useNow();
  const client = homeQuery.data?.client;

  return (
    <ScreenLayout
      isRefreshable
      header={
        <TabHeader
          caption={getGreeting(now)}
          title={client?.firstName ?? 'Welcome'}
          action={client && <Tag {...CLIENT_STATE_TAGS[client.state]} />}
        />
      }
    >
      <QueryView
        query={homeQuery}
        subject="your account"
        skeleton={<Skeleton blockHeights={[196, 84, 264]} rowCount={0} />}
      >
        {(home) => <HomeContent home={home} />}
      </QueryView>
    </ScreenLayout>
  );
}

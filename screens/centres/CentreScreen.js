import CentreBookingFooter from '../../components/centres/CentreBookingFooter';
import CentreHero from '../../components/centres/CentreHero';
import CentreServices from '../../components/centres/CentreServices';
import OpeningHours from '../../components/centres/OpeningHours';
import QueryView from '../../components/common/QueryView';
import ScreenLayout from '../../components/common/ScreenLayout';
import Skeleton from '../../components/common/Skeleton';
import { useCentre } from '../../hooks/useCentres';
import { useNow } from '../../hooks/useNow';

export default function CentreScreen({ route }) {
  const centreQuery = useCentre(route.params.centreId);
  const now = useNow();

  return (
    <ScreenLayout
      title="Service centre"
      isRefreshable
      footer={centreQuery.data && <CentreBookingFooter centre={centreQuery.data} now={now} />}
    >
      <QueryView
        query={centreQuery}
        subject="this centre"
        skeleton={<Skeleton blockHeights={[216, 260]} rowCount={2} />}
      >
        {(centre) => (
          <>
            <CentreHero centre={centre} now={now} />
            <OpeningHours centre={centre} now={now} />
            <CentreServices services={centre.services} />
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}

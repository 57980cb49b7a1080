import MessageCard from '../../components/common/MessageCard';
import QueryFallback from '../../components/common/QueryFallback';
import ScreenLayout from '../../components/common/ScreenLayout';
import Skeleton from '../../components/common/Skeleton';
import EnrolmentWizard from '../../components/enrolment/EnrolmentWizard';
import { ROUTES } from '../../constants/routes';
import { useEnrolmentDraft } from '../../context/EnrolmentDraftContext';
import { useHome } from '../../hooks/useHome';
import { useProgramSettings } from '../../hooks/useProgramSettings';
import { openTab } from '../../navigation/rootNavigation';

const openHome = () => openTab(ROUTES.HOME);

export default function EnrolmentScreen() {
  const queries = [useHome(), useProgramSettings(), useEnrolmentDraft().draftQuery];
  const [home, settings] = queries.map((query) => query.data);

  if (home && home.client.state !== 'prospect') {
    return (
      <ScreenLayout title="Enrolment">
        <MessageCard
          icon="checkmark"
          variant="success"
          title="Your enrolment is complete"
          message="Home shows what comes next."
          actionLabel="Go to Home"
          onAction={openHome}
        />
      </ScreenLayout>
    );
  }

  const unloadedQuery = queries.find((query) => query.data === undefined);
  if (unloadedQuery) {
    return (
      <ScreenLayout title="Enrolment">
        <QueryFallback
          query={unloadedQuery}
          subject="your enrolment"
          skeleton={<Skeleton blockHeights={[84, 64, 64, 64, 64]} rowCount={0} />}
        />
      </ScreenLayout>
    );
  }

  return (
    <EnrolmentWizard
      settings={settings}
      completedSteps={home.completedEnrolmentSteps}
      onLeave={openHome}
    />
  );
}

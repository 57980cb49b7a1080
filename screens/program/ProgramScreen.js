import ClientStateGuard from '../../components/common/ClientStateGuard';
import Footnote from '../../components/common/Footnote';
import Notice from '../../components/common/Notice';
import QueryView from '../../components/common/QueryView';
import ScreenLayout from '../../components/common/ScreenLayout';
import Skeleton from '../../components/common/Skeleton';
import AccountRecordCard from '../../components/program/AccountRecordCard';
import ExtensionNotice from '../../components/program/ExtensionNotice';
import ProgramFigures from '../../components/program/ProgramFigures';
import RemovalSteps from '../../components/program/RemovalSteps';
import TermHero from '../../components/program/TermHero';
import TermHistory from '../../components/program/TermHistory';
import { PAYMENT_STATES } from '../../constants/clientStates';
import { useProgramTerm } from '../../hooks/useProgramTerm';
import { formatDate } from '../../utils/dates';

const TITLE = 'Your program';

function ProgramContent({ term }) {
  const { status, activeDeviceCount, removalDate, costs, changes } = term;

  return (
    <>
      <TermHero term={term} />
      <Footnote text="Your court or DMV decides the final date." />
      <ExtensionNotice term={term} />
      {status === 'ended' && activeDeviceCount > 0 && <RemovalSteps costs={costs} />}
      {removalDate && <Notice message={`Your device was removed on ${formatDate(removalDate)}.`} />}
      <ProgramFigures term={term} />
      <AccountRecordCard />
      {changes.length > 0 && <TermHistory changes={changes} />}
    </>
  );
}

export default function ProgramScreen() {
  const termQuery = useProgramTerm();

  return (
    <ClientStateGuard allowedStates={PAYMENT_STATES} title={TITLE}>
      <ScreenLayout title={TITLE} isRefreshable>
        <QueryView
          query={termQuery}
          subject="your program"
          skeleton={<Skeleton blockHeights={[234]} />}
        >
          {(term) => <ProgramContent term={term} />}
        </QueryView>
      </ScreenLayout>
    </ClientStateGuard>
  );
}

import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import { useProgramSettings } from '../../hooks/useProgramSettings';
import Button from '../common/Button';
import FeeList from '../common/FeeList';
import HeroCard from '../common/HeroCard';
import QueryView from '../common/QueryView';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';
import StepProgress from '../common/StepProgress';
import BalanceRow from './BalanceRow';
import NextAppointmentRow from './NextAppointmentRow';
import NextSteps from './NextSteps';

const STEPS = [
  { step: 1, label: 'Step 1 of 5', task: 'tell us about you' },
  { step: 2, label: 'Step 2 of 5', task: 'add your vehicle' },
  { step: 3, label: 'Step 3 of 5', task: 'scan your ID' },
  { step: 4, label: 'Step 4 of 5', task: 'upload your documents' },
  { step: 5, label: 'Step 5 of 5', task: 'book your installation' },
];
const REVIEW_STEP = { step: 'review', label: 'Almost done', task: 'review and submit' };

/** Home for a prospect: it leads back into the wizard. */
export default function EnrolmentOverview({ home }) {
  const navigation = useNavigation();
  const settingsQuery = useProgramSettings();
  const completedSteps = home.completedEnrolmentSteps;
  const { step, label, task } =
    STEPS.find((entry) => !completedSteps.includes(entry.step)) ?? REVIEW_STEP;

  return (
    <>
      <HeroCard
        label={label}
        title="Finish your enrolment"
        description={`Next: ${task}. Nothing to pay yet.`}
      >
        <StepProgress
          isOnDark
          segments={STEPS.map((entry) => completedSteps.includes(entry.step))}
          accessibilityLabel={`${completedSteps.length} of ${STEPS.length} steps done`}
        />
        <Button
          label="Continue"
          accessibilityLabel="Continue enrolment"
          variant="primaryOnDark"
          isCompact
          onPress={() => navigation.navigate(ROUTES.ENROLMENT, { step })}
        />
      </HeroCard>
      <NextSteps home={home} />
      <SectionHeader title="What it costs" />
      <QueryView query={settingsQuery} subject="the fees">
        {(settings) => <FeeList settings={settings} />}
      </QueryView>
      <RowGroup>
        <NextAppointmentRow appointment={home.nextAppointment} />
        <BalanceRow account={home.account} />
      </RowGroup>
    </>
  );
}

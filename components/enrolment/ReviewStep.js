import { ENROLMENT_STEPS, LAST_STEP } from '../../constants/enrolmentSteps';
import { ROUTES } from '../../constants/routes';
import { useDocumentUploads } from '../../context/DocumentUploadContext';
import { useEnrolmentDraft } from '../../context/EnrolmentDraftContext';
import { useUpcomingAppointment } from '../../hooks/useAppointments';
import { useDocuments } from '../../hooks/useDocuments';
import { useSubmitEnrolment } from '../../hooks/useEnrolment';
import { openTab } from '../../navigation/rootNavigation';
import { showSuccessToast } from '../../services/feedback';
import { reviewEnrolment } from '../../utils/enrolmentReview';
import ErrorNotice from '../common/ErrorNotice';
import FeeList from '../common/FeeList';
import Footnote from '../common/Footnote';
import QueryView from '../common/QueryView';
import ScreenLayout from '../common/ScreenLayout';
import Skeleton from '../common/Skeleton';
import SubmitButton from '../common/SubmitButton';
import PolicyLinks from '../profile/PolicyLinks';
import StepIntro from './StepIntro';
import StepSummaries from './StepSummaries';

function describeRemainingSteps(stepCount) {
  if (stepCount === 0) {
    return 'After this, only staff can change your name, date of birth or licence number.';
  }
  return `${stepCount === 1 ? 'One thing' : `${stepCount} things`} left before you can submit.`;
}

function handleSubmitted() {
  openTab(ROUTES.HOME);
  showSuccessToast("You're enrolled");
}

export default function ReviewStep({ header, settings, onOpenStep }) {
  const draft = useEnrolmentDraft().draftQuery.data;
  const { uploads } = useDocumentUploads();
  const queries = [useDocuments(), useUpcomingAppointment()];
  const submission = useSubmitEnrolment(handleSubmitted);

  const [documents, appointment] = queries.map((query) => query.data);
  const isLoaded = documents !== undefined && appointment !== undefined;
  const review = isLoaded
    ? reviewEnrolment({ draft, documents, uploads, appointment, settings })
    : null;
  const remainingCount = review?.incompleteSummaries.length;
  const blockingStep = review?.incompleteSummaries[0]?.step;

  return (
    <ScreenLayout
      header={header}
      isRefreshable
      footer={
        review && (
          <>
            <ErrorNotice error={submission.error} />
            <SubmitButton
              label="Submit enrolment"
              offlineReason="Reconnect to submit."
              disabledReason={
                blockingStep && `Finish the ${ENROLMENT_STEPS[blockingStep].label} step first.`
              }
              isLoading={submission.isPending}
              onPress={() => submission.mutate()}
            />
          </>
        )
      }
    >
      <StepIntro stepNumber={LAST_STEP} title="Review and submit">
        {review && describeRemainingSteps(remainingCount)}
      </StepIntro>
      <QueryView queries={queries} subject="your progress" skeleton={<Skeleton rowCount={5} />}>
        {() => <StepSummaries {...review} onOpenStep={onOpenStep} />}
      </QueryView>
      <FeeList settings={settings} />
      <Footnote text="You pay nothing today. By submitting, you accept these fees and the program terms." />
      <PolicyLinks settings={settings} />
    </ScreenLayout>
  );
}

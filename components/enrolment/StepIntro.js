import { LAST_STEP } from '../../constants/enrolmentSteps';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import PageIntro from '../common/PageIntro';

/** Announces the step, because a screen reader does not notice a change within one screen. */
export default function StepIntro({ stepNumber, title, children }) {
  const label = `Step ${stepNumber} of ${LAST_STEP}`;
  useAnnouncement(`${label}. ${title}`);

  return (
    <PageIntro label={label} title={title}>
      {children}
    </PageIntro>
  );
}

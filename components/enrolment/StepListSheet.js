import { ENROLMENT_STEPS, REVIEW_STEP, STEP_NUMBERS } from '../../constants/enrolmentSteps';
import Button from '../common/Button';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import Sheet from '../common/Sheet';

export default function StepListSheet({ isOpen, onClose, completedSteps, onSelect, onLeave }) {
  function handleSelect(step) {
    onClose();
    onSelect(step);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Go to a step">
      <RowGroup>
        {STEP_NUMBERS.map((step) => {
          const isComplete = completedSteps.includes(step);
          return (
            <ListRow
              key={step}
              icon={isComplete ? 'checkmark' : ENROLMENT_STEPS[step].icon}
              variant={isComplete ? 'success' : 'info'}
              title={ENROLMENT_STEPS[step].label}
              subtitle={isComplete ? 'Done' : 'To do'}
              onPress={() => handleSelect(step)}
            />
          );
        })}
        <ListRow
          icon="clipboard-outline"
          variant="highlight"
          title="Review and submit"
          onPress={() => handleSelect(REVIEW_STEP)}
        />
      </RowGroup>
      <Button label="Finish later" variant="secondary" onPress={onLeave} />
    </Sheet>
  );
}

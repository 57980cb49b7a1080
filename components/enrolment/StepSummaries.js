import { StyleSheet } from 'react-native';
import { ENROLMENT_STEPS } from '../../constants/enrolmentSteps';
import { COLORS, SPACING } from '../../styles/tokens';
import Button from '../common/Button';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import TextButton from '../common/TextButton';

function CompleteStepRow({ step, text, onOpenStep }) {
  const { label } = ENROLMENT_STEPS[step];

  return (
    <ListRow
      icon="checkmark"
      variant="success"
      title={label}
      subtitle={text}
      trailing={
        <TextButton
          label="Edit"
          accessibilityLabel={`Edit ${label}`}
          onPress={() => onOpenStep(step)}
          style={styles.editButton}
        />
      }
    />
  );
}

function IncompleteStepRow({ step, text, onPress }) {
  const { label, icon } = ENROLMENT_STEPS[step];

  return (
    <ListRow
      icon={icon}
      variant="danger"
      title={label}
      subtitle={text}
      subtitleColor={COLORS.danger}
      onPress={onPress}
    />
  );
}

function NextStepCard({ step, text, onOpenStep }) {
  const { label, actionLabel } = ENROLMENT_STEPS[step];

  return (
    <Card role="group" aria-label={`${label}, not finished`} style={styles.incompleteCard}>
      <IncompleteStepRow step={step} text={text} />
      <Button label={actionLabel} isCompact onPress={() => onOpenStep(step)} />
    </Card>
  );
}

/** The complete steps in one card, the first incomplete step highlighted, then the others. */
export default function StepSummaries({ completeSummaries, incompleteSummaries, onOpenStep }) {
  const [nextSummary, ...laterSummaries] = incompleteSummaries;

  return (
    <>
      {completeSummaries.length > 0 && (
        <RowGroup>
          {completeSummaries.map((summary) => (
            <CompleteStepRow key={summary.step} {...summary} onOpenStep={onOpenStep} />
          ))}
        </RowGroup>
      )}
      {nextSummary && <NextStepCard {...nextSummary} onOpenStep={onOpenStep} />}
      {laterSummaries.length > 0 && (
        <RowGroup>
          {laterSummaries.map(({ step, text }) => (
            <IncompleteStepRow
              key={step}
              step={step}
              text={text}
              onPress={() => onOpenStep(step)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  editButton: { alignItems: 'flex-end' },
  incompleteCard: { gap: 0, paddingTop: SPACING.xs, borderWidth: 2, borderColor: COLORS.danger },
});

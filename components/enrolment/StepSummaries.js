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

function IncompleteStepCard({ step, text, isNext, onOpenStep }) {
  const { label, icon, actionLabel } = ENROLMENT_STEPS[step];

  return (
    <Card role="group" aria-label={`${label}, not finished`} style={styles.incompleteCard}>
      <ListRow
        icon={icon}
        variant="danger"
        title={label}
        subtitle={text}
        subtitleColor={COLORS.danger}
      />
      <Button
        label={actionLabel}
        variant={isNext ? 'primary' : 'secondary'}
        isCompact
        onPress={() => onOpenStep(step)}
      />
    </Card>
  );
}

/** The complete steps in one card, then a highlighted card for each incomplete step. */
export default function StepSummaries({ completeSummaries, incompleteSummaries, onOpenStep }) {
  return (
    <>
      {completeSummaries.length > 0 && (
        <RowGroup>
          {completeSummaries.map((summary) => (
            <CompleteStepRow key={summary.step} {...summary} onOpenStep={onOpenStep} />
          ))}
        </RowGroup>
      )}
      {incompleteSummaries.map((summary, index) => (
        <IncompleteStepCard
          key={summary.step}
          {...summary}
          isNext={index === 0}
          onOpenStep={onOpenStep}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  editButton: { alignItems: 'flex-end' },
  incompleteCard: { gap: 0, paddingTop: SPACING.xs, borderWidth: 2, borderColor: COLORS.danger },
});

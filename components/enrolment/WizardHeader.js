import { StyleSheet } from 'react-native';
import { LAST_STEP, STEP_NUMBERS } from '../../constants/enrolmentSteps';
import { SIZES } from '../../styles/tokens';
import ScreenHeader from '../common/ScreenHeader';
import StepProgress from '../common/StepProgress';
import Touchable from '../common/Touchable';
import SyncIndicator from './SyncIndicator';

export default function WizardHeader({ stepNumber, onBack, onShowSteps }) {
  return (
    <ScreenHeader onBack={onBack} action={<SyncIndicator />}>
      <Touchable aria-label="Show all steps" onPress={onShowSteps} style={styles.stepBar}>
        <StepProgress
          segments={STEP_NUMBERS.map((number) => number <= stepNumber)}
          accessibilityLabel={`Step ${stepNumber} of ${LAST_STEP}`}
        />
      </Touchable>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  stepBar: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
});

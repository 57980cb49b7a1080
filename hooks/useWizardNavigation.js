import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { BackHandler } from 'react-native';
import { LAST_STEP, REVIEW_STEP } from '../constants/enrolmentSteps';
import { useEnrolmentDraft } from '../context/EnrolmentDraftContext';

/** The wizard's current step: the screen's `step` parameter, or else the draft's step. */
export function useWizardNavigation() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { draftQuery, updateDraft } = useEnrolmentDraft();
  const step = useRoute().params?.step ?? draftQuery.data.step;
  const stepNumber = step === REVIEW_STEP ? LAST_STEP : step;
  const [returnsToReview, setReturnsToReview] = useState(false);

  function openStep(nextStep) {
    setReturnsToReview(step === REVIEW_STEP && nextStep !== REVIEW_STEP);
    navigation.setParams({ step: nextStep });
  }

  function openNextStep() {
    openStep(returnsToReview || step === LAST_STEP ? REVIEW_STEP : step + 1);
  }

  function openPreviousStep() {
    if (returnsToReview) openStep(REVIEW_STEP);
    else if (step === 1) navigation.goBack();
    else navigation.setParams({ step: step === REVIEW_STEP ? LAST_STEP : step - 1 });
  }

  const saveStep = useEffectEvent((currentStep) => {
    if (draftQuery.data.step !== currentStep) updateDraft({ step: currentStep });
  });
  useEffect(() => saveStep(stepNumber), [stepNumber]);

  const handleBackPress = useEffectEvent(openPreviousStep);
  useEffect(() => {
    if (!isFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);

  return { step, stepNumber, openStep, openNextStep, openPreviousStep };
}

import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { navigateBack, useAndroidBack } from '../../components';
import { STEPS } from './steps';

const OVERVIEW_INDEX = STEPS.length;

/**
 * Tracks the open `step`, which is undefined on the overview. A blank campaign goes through the
 * steps in sequence once; after that, a step opens from the overview and returns to it.
 */
export function useStepNavigation(isBlank) {
  const [stepIndex, setStepIndex] = useState(isBlank ? 0 : OVERVIEW_INDEX);
  const [isSequential, setIsSequential] = useState(isBlank);
  const previousIndex = isSequential ? stepIndex - 1 : OVERVIEW_INDEX;
  const hasPrevious = previousIndex >= 0 && previousIndex !== stepIndex;

  function openStep(index) {
    Keyboard.dismiss();
    setStepIndex(index);
    if (index === OVERVIEW_INDEX) setIsSequential(false);
  }

  useAndroidBack(useIsFocused() && hasPrevious, () => openStep(previousIndex));

  return {
    step: STEPS[stepIndex],
    stepIndex,
    isSequential,
    openStep,
    openOverview: () => openStep(OVERVIEW_INDEX),
    goForward: () => openStep(isSequential ? stepIndex + 1 : OVERVIEW_INDEX),
    goBack: () => (hasPrevious ? openStep(previousIndex) : navigateBack()),
  };
}

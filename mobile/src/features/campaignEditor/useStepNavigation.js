import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { navigateBack } from '../../components';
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

  const openStep = useCallback((index) => {
    Keyboard.dismiss();
    setStepIndex(index);
    if (index === OVERVIEW_INDEX) setIsSequential(false);
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!hasPrevious || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        openStep(previousIndex);
        return true;
      });
      return () => subscription.remove();
    }, [hasPrevious, previousIndex, openStep]),
  );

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

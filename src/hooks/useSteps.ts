import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

export interface StepProgress {
  index: number;
  count: number;
}

/**
 * Walks one screen through `steps`; `step` is undefined after the last one.
 * Until then every back action, Android's button included, returns to the previous step.
 */
export function useSteps<const Step>(steps: readonly Step[]) {
  const [index, setIndex] = useState(0);
  usePreventRemove(index > 0 && index < steps.length, () =>
    setIndex(index - 1),
  );
  const progress: StepProgress = { index, count: steps.length };
  return {
    step: steps[index],
    progress,
    showNextStep: () => setIndex(index + 1),
  };
}

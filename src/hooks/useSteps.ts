import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

/** Android's button and the header send GO_BACK; iOS's swipe sends POP. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

export interface StepProgress {
  index: number;
  count: number;
}

/**
 * Advances one screen through `steps`; `step` is undefined after the last one.
 * Until then a back action returns to the previous step. Any other, such as a notification's, leaves.
 */
export function useSteps<const Step>(steps: readonly Step[]) {
  const [index, setIndex] = useState(0);
  const navigation = useNavigation();
  usePreventRemove(
    index > 0 && index < steps.length,
    ({ data: { action } }) => {
      if (BACK_ACTION_TYPES.includes(action.type)) {
        setIndex(index - 1);
      } else {
        navigation.dispatch(action);
      }
    },
  );
  const progress: StepProgress = { index, count: steps.length };
  return {
    step: steps[index],
    progress,
    showNextStep: () => setIndex(index + 1),
  };
}

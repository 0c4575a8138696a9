import { useRef } from 'react';

/** Holds an action, such as navigation, until a sheet has closed. Pass `runDeferredAction` as its `onHidden`. */
export function useDeferredAction() {
  const deferredAction = useRef<() => void>(undefined);
  return {
    deferAction(action: () => void): void {
      deferredAction.current = action;
    },
    runDeferredAction(): void {
      deferredAction.current?.();
      deferredAction.current = undefined;
    },
  };
}

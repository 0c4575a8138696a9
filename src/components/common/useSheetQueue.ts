import {
  useEffect,
  useEffectEvent,
  useId,
  useState,
  useSyncExternalStore,
} from 'react';
import { Keyboard } from 'react-native';

/** Time for UIKit to remove the modal's view controller after the exit animation. */
const NATIVE_DISMISS_DELAY_MS = 60;

type SheetPhase = 'hidden' | 'opening' | 'open' | 'dismissing';

let queuedSheetIds: string[] = [];
const listeners = new Set<() => void>();

function setQueue(sheetIds: string[]) {
  queuedSheetIds = sheetIds;
  listeners.forEach(listener => listener());
}

function subscribeToQueue(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/**
 * Presents sheets one at a time, because iOS drops a modal that is presented
 * while another is open or closing.
 */
export function useSheetQueue(visible: boolean, onHidden?: () => void) {
  const sheetId = useId();
  const [phase, setPhase] = useState<SheetPhase>('hidden');
  const isQueued = visible || phase !== 'hidden';

  useEffect(() => {
    if (!isQueued) {
      return;
    }
    Keyboard.dismiss();
    setQueue([...queuedSheetIds, sheetId]);
    return () => setQueue(queuedSheetIds.filter(id => id !== sheetId));
  }, [isQueued, sheetId]);

  const finishDismissal = useEffectEvent(() => {
    setPhase('hidden');
    onHidden?.();
  });

  useEffect(() => {
    if (phase !== 'dismissing') {
      return;
    }
    const timer = setTimeout(() => finishDismissal(), NATIVE_DISMISS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  const isVisible = useSyncExternalStore(
    subscribeToQueue,
    () => visible && queuedSheetIds[0] === sheetId,
  );
  return {
    isQueued,
    isVisible,
    isOpening: isVisible && phase !== 'open',
    onModalWillShow: () => setPhase('opening'),
    onModalShow: () => setPhase('open'),
    onModalHide: () => setPhase('dismissing'),
  };
}

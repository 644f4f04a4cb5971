import { type ReactElement, useEffect, useId } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { ConfirmDialog, withdrawQuestion } from './confirm';
import { ToastHost } from './toaster';

const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * Draws questions and toasts. There is one at the root and one in each open sheet, since on a phone
 * a sheet covers all that the root draws. Only Android's toasts need to move: the others float above it.
 */
export function Overlays({ inSheet = false }: { inSheet?: boolean }): ReactElement {
  const id = useId();
  const onTop = useLayers(({ ids }) => ids.at(-1) === id);
  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => {
      useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
      if (useLayers.getState().ids.length === 0) withdrawQuestion();
    };
  }, [id]);
  return (
    <>
      {onTop && <ConfirmDialog inSheet={inSheet} />}
      {(Platform.OS === 'android' ? onTop : !inSheet) && <ToastHost />}
    </>
  );
}

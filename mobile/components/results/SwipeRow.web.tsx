import { type PointerEvent, type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SwipeHint } from './SwipeHint';
import { SWIPE_DISTANCE, type SwipeRowProps } from './swipeTypes';

const SLACK = 12;

/** A browser has no UI thread to animate on, so plain pointer events do the job without the download. */
export function SwipeRow({ onSwipeRight, onSwipeLeft, children }: SwipeRowProps): ReactElement {
  const drag = useRef<{ x: number; y: number; moved?: number }>(null);
  const swiped = useRef(false);
  const card = useRef<HTMLDivElement>(null);
  const [towards, setTowards] = useState<'left' | 'right'>();

  function move({ clientX, clientY, pointerId, buttons, currentTarget }: PointerEvent): void {
    const from = drag.current;
    if (!from || !card.current || buttons !== 1) return;
    const dx = clientX - from.x;
    if (from.moved === undefined) {
      if (Math.abs(dx) < Math.max(SLACK, Math.abs(clientY - from.y))) return;
      currentTarget.setPointerCapture(pointerId);
      swiped.current = true;
    }
    from.moved = dx;
    card.current.style.transform = `translateX(${dx}px)`;
    setTowards(dx > 0 ? 'right' : 'left');
  }

  function end(counts: boolean): void {
    const moved = drag.current?.moved ?? 0;
    drag.current = null;
    if (!moved || !card.current) return;
    const { transform } = card.current.style;
    card.current.style.transform = '';
    card.current.animate({ transform: [transform, 'none'] }, { duration: 160, easing: 'ease-out' }).onfinish =
      () => setTowards(undefined);
    if (counts && Math.abs(moved) >= SWIPE_DISTANCE) (moved > 0 ? onSwipeRight : onSwipeLeft)();
  }

  return (
    <div
      style={{ position: 'relative', touchAction: 'pan-y pinch-zoom', userSelect: 'none' }}
      onPointerDown={({ clientX, clientY }) => {
        drag.current = { x: clientX, y: clientY };
        swiped.current = false;
      }}
      onPointerMove={move}
      onPointerUp={() => end(true)}
      onPointerCancel={() => end(false)}
      // Letting go of the mouse after a swipe is also a click on the card.
      onClickCapture={(event) => swiped.current && event.detail > 0 && event.stopPropagation()}
    >
      {towards && (
        <View style={StyleSheet.absoluteFill}>
          <SwipeHint towards={towards} />
        </View>
      )}
      <div ref={card} style={{ position: 'relative' }}>
        {children}
      </div>
    </div>
  );
}

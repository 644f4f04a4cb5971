import type { LeafletMouseEventHandlerFn } from 'leaflet';
import { isSecondTap } from '@/components/ui/secondTap';

/** A Leaflet click handler for which a double tap is one press. */
export const onFirstTap =
  (handle: LeafletMouseEventHandlerFn): LeafletMouseEventHandlerFn =>
  (event) => {
    const { originalEvent } = event;
    if (!isSecondTap({ nativeEvent: originalEvent, timeStamp: originalEvent.timeStamp })) handle(event);
  };

const WITHIN_MS = 350;
const WITHIN_POINTS = 24;

interface Tap {
  pageX: number;
  pageY: number;
  /** When the finger lifted, which a phone tells even if the app was busy at the time. */
  timestamp?: number;
  /** A browser's kind of pointer, and its count of clicks in a row. */
  pointerType?: string;
  detail?: number;
}

let first = { x: 0, y: 0, at: -Infinity };

/**
 * Whether a press is the second half of a double tap. It goes by place and not by control, since the first
 * half often puts something else under the finger: the next step, the next home, or a question's "Delete".
 */
export function isSecondTap(event: { nativeEvent: Tap; timeStamp: number } | undefined): boolean {
  const tap = event?.nativeEvent;
  // Keyboards and screen readers press at no place.
  if (!event || tap?.pageX === undefined) return false;
  const { pageX: x, pageY: y, timestamp: at = event.timeStamp, pointerType, detail } = tap;
  const singleClick = pointerType !== 'touch' && detail !== undefined && detail < 2;
  if (!singleClick && at - first.at < WITHIN_MS && Math.hypot(x - first.x, y - first.y) < WITHIN_POINTS)
    return true;
  first = { x, y, at };
  return false;
}

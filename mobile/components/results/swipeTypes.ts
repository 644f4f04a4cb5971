import type { ReactNode } from 'react';

/** How far a card must be dragged for the swipe to count. */
export const SWIPE_DISTANCE = 96;

export interface SwipeRowProps {
  /** Lists recycle rows, so a new id puts the row back at rest. */
  id: string;
  onSwipeRight: () => void;
  onSwipeLeft: () => void;
  children: ReactNode;
}

import type { Bbox, Point } from '#domain/places/geo';

export interface MapPin extends Point {
  id: string;
  /** `price` is a white pill, `count` a navy disc, `person` a named destination, `spot` a gold marker. */
  kind: 'price' | 'count' | 'person' | 'spot';
  /** Drawn on the pin. A `spot` without it shows a house. */
  text?: string;
  /** What a screen reader says. */
  label: string;
  selected?: boolean;
  onPress?: () => void;
}

export interface MapCanvasProps {
  label: string;
  /** What to show. The map moves there whenever this changes, and the person may then pan away. */
  frame: Bbox;
  pins: readonly MapPin[];
  /** The outline of an area to tint. */
  shade?: readonly Point[];
  /** A picture: it takes no gestures, so the page scrolls over it. */
  still?: boolean;
  onPressMap?: (point: Point) => void;
  onViewChange?: (view: Bbox) => void;
}

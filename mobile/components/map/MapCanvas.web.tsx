import { lazy, type ReactElement, Suspense } from 'react';
import type { MapCanvasProps } from './mapTypes';

const OutlineMap = lazy(async () => ({ default: (await import('./web/OutlineMap')).OutlineMap }));

/** Browsers have no map of their own, so one is drawn from the server's outlines. It fills its parent. */
export function MapCanvas(props: MapCanvasProps): ReactElement {
  return (
    <Suspense>
      <OutlineMap {...props} />
    </Suspense>
  );
}

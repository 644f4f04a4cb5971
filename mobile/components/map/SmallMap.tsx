import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners } from '@/constants/corners';
import { mapColours } from '@/constants/palette';
import { frameAround } from './framing';
import { MapCanvas } from './MapCanvas';
import type { MapCanvasProps } from './mapTypes';

type Props = Omit<MapCanvasProps, 'frame'> & Partial<Pick<MapCanvasProps, 'frame'>> & { height?: number };

/** A map inside a page. Unless told otherwise it is a still picture, framed around its pins. */
export function SmallMap({ height = 200, frame, still = true, ...map }: Props): ReactElement {
  return (
    <View style={[styles.box, { height }]}>
      {(frame || map.pins.length > 0) && (
        <MapCanvas {...map} still={still} frame={frame ?? frameAround(map.pins)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: corners.button, overflow: 'hidden', backgroundColor: mapColours.land },
});

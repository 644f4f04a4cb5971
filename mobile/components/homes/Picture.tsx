import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** A public photo that covers its parent. */
export function Picture({ uri }: { uri: string }): ReactElement {
  return <Image source={{ uri }} recyclingKey={uri} contentFit="cover" style={StyleSheet.absoluteFill} />;
}

import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { sizes, space } from '@/constants/space';

const useTopBars = create<{ height?: number }>(() => ({}));

/** How far down toasts are drawn. They stay near the top, where no keyboard hides them. */
export function useToastOffset(): number {
  const { top } = useSafeAreaInsets();
  return (useTopBars(({ height }) => height) ?? top + sizes.header) + space.sm;
}

/** The `onLayout` for a screen's header and toolbar, which keeps toasts below them while it is in view. */
export function useToastsBelow(): (event: LayoutChangeEvent) => void {
  const navigation = useContext(NavigationContext);
  const height = useRef(0);
  const publish = useCallback(() => {
    if (height.current > 0 && navigation?.isFocused()) useTopBars.setState({ height: height.current });
  }, [navigation]);
  useEffect(() => navigation?.addListener('focus', publish), [navigation, publish]);

  return ({ nativeEvent }) => {
    height.current = nativeEvent.layout.height;
    publish();
  };
}

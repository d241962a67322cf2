import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';
import { createStore, useStore } from 'zustand';

const APPEAR_MS = 180;

// Nothing moves until the device has said that it may.
const reducedMotion = createStore<boolean>(() => true);
const follow = (isReduced: boolean): void => reducedMotion.setState(isReduced, true);
void AccessibilityInfo.isReduceMotionEnabled().then(follow);
AccessibilityInfo.addEventListener('reduceMotionChanged', follow);

export function useReducedMotion(): boolean {
  return useStore(reducedMotion);
}

/** Grows into place when it first shows. */
export function Appear({ children }: { readonly children: ReactNode }): ReactElement {
  const isStill = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(isStill ? 1 : 0.6));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    const growing = Animated.timing(scale, { toValue: 1, duration: APPEAR_MS, useNativeDriver });
    growing.start();
    return () => growing.stop();
  }, [scale]);
  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
}

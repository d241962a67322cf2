import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { Column } from './layout';

const DOUBLE_TAP_MS = 300;

const uncoverings = createStore<number>(() => 0);

/** Call when a tap leaves a different button under the finger, as a closing sheet does. */
export function noteUncovered(): void {
  uncoverings.setState((count) => count + 1, true);
}

/** Buttons that ignore the second half of a double tap meant for whatever stood here before. */
export function Steady({ children }: { readonly children: ReactNode }): ReactElement {
  const uncovering = useStore(uncoverings);
  const [readyFor, setReadyFor] = useState<number | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setReadyFor(uncovering), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [uncovering]);
  return (
    <Column gap="s">
      {children}
      {/* A cover, since switching off pointer events would restyle everything under it. */}
      {readyFor !== uncovering && (
        <View testID="cover" collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </Column>
  );
}

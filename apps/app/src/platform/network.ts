import { AppState } from 'react-native';

/** Reports the moments when the connection is worth testing, or known to be gone. */
export function onNetworkHint(listener: (mayBeOnline: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener(true);
  });
  return () => subscription.remove();
}

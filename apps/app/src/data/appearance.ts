import { useColorScheme } from 'react-native';
import { createStore, useStore } from 'zustand';
import { storage } from '@/platform/storage';
import { DARK, LIGHT, type Theme } from '@/ui/theme';

const KEY = 'appearance';

export type Appearance = 'dark' | 'light' | 'system';

export const appearanceStore = createStore<Appearance>(() => 'dark');

export async function loadAppearance(): Promise<void> {
  const saved = await storage.get<Appearance>(KEY).catch(() => undefined);
  if (saved) appearanceStore.setState(saved, true);
}

export async function chooseAppearance(appearance: Appearance): Promise<void> {
  await storage.update(KEY, () => appearance);
  appearanceStore.setState(appearance, true);
}

export function useChosenTheme(): Theme {
  const appearance = useStore(appearanceStore);
  const system = useColorScheme();
  return (appearance === 'system' ? system : appearance) === 'light' ? LIGHT : DARK;
}

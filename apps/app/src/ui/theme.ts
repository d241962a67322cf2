import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { textScale } from '@/platform/type-scale';

export interface Theme {
  readonly scheme: 'dark' | 'light';
  readonly page: string;
  readonly card: string;
  readonly control: string;
  readonly line: string;
  readonly outline: string;
  readonly scrim: string;
  readonly text: string;
  readonly muted: string;
  /** Gold as a fill, and the text on it. */
  readonly gold: string;
  readonly onGold: string;
  /** Gold as text. */
  readonly accent: string;
  readonly up: string;
  readonly down: string;
  readonly pending: string;
  readonly upWash: string;
  readonly downWash: string;
  readonly pendingWash: string;
}

export type Tone = 'text' | 'muted' | 'accent' | 'onGold' | 'up' | 'down' | 'pending';

export const DARK: Theme = {
  scheme: 'dark',
  page: '#101412',
  card: '#191F1C',
  control: '#242C28',
  line: '#29322D',
  outline: '#74827A',
  scrim: '#000000B3',
  text: '#ECEFEA',
  muted: '#A5B0A9',
  gold: '#E6BE6A',
  onGold: '#1A1405',
  accent: '#E6BE6A',
  up: '#74D6A8',
  down: '#FF9C8A',
  pending: '#9DBDF2',
  upWash: '#162A21',
  downWash: '#33201C',
  pendingWash: '#1A2433',
};

export const LIGHT: Theme = {
  scheme: 'light',
  page: '#F4F2EB',
  card: '#FFFFFF',
  control: '#E9E7DD',
  line: '#DEDCD1',
  outline: '#74827A',
  scrim: '#10141299',
  text: '#161B18',
  muted: '#535E57',
  gold: '#E6BE6A',
  onGold: '#1A1405',
  accent: '#7A5600',
  up: '#11683F',
  down: '#AD2E1B',
  pending: '#1F4FA3',
  upWash: '#DDF0E4',
  downWash: '#FBE4DF',
  pendingWash: '#E1EAF9',
};

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 14, card: 18, round: 999 } as const;
export const size = { tap: 48, field: 52, live: 56, column: 520, sidebar: 232 } as const;

export type Space = keyof typeof space;

export const ThemeContext = createContext<Theme>(DARK);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Large enough that things side by side must stack. */
export function hasLargeText(): boolean {
  return textScale() > 1.3;
}

/** Wide enough for a side bar and two columns. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= 1000;
}

/** A hook that gives these styles in the current theme. */
export function themedStyles<Styles extends Parameters<typeof StyleSheet.create>[0]>(
  define: (theme: Theme) => Styles,
): () => Styles {
  const sheets = { dark: StyleSheet.create(define(DARK)), light: StyleSheet.create(define(LIGHT)) };
  return function useStyles() {
    return sheets[useTheme().scheme] as Styles;
  };
}

import { DarkTheme, DefaultTheme, Slot, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { followAccount } from '@/data/account';
import { loadAppearance, useChosenTheme } from '@/data/appearance';
import { followSignOuts } from '@/data/sign-outs';
import { setPageColours } from '@/platform/page';
import { ThemeContext } from '@/ui/theme';

export function RootLayout(): ReactElement {
  const theme = useChosenTheme();
  useEffect(() => setPageColours(theme), [theme]);
  useEffect(() => {
    void loadAppearance();
    return followAccount();
  }, []);
  useEffect(() => followSignOuts(), []);

  const navigation = theme.scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <ThemeContext value={theme}>
      <ThemeProvider
        value={{ ...navigation, colors: { ...navigation.colors, background: theme.page } }}
      >
        <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
        <Slot />
      </ThemeProvider>
    </ThemeContext>
  );
}

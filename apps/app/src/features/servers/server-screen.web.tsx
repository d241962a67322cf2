import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

/** A browser changes server in its address bar. */
export function ServerScreen(): ReactElement {
  return <Redirect href="/" />;
}

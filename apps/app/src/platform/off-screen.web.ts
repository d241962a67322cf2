import type { ViewStyle } from 'react-native';

/** The browser then lays out and paints only the rows in view. */
export const SKIPPED_OFF_SCREEN = {
  contentVisibility: 'auto',
  containIntrinsicBlockSize: 'auto 720px',
} as ViewStyle;

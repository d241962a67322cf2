import type { ViewStyle } from 'react-native';

/** For the rows of a long list. Phones already draw only what is in view. */
export const SKIPPED_OFF_SCREEN: ViewStyle = {};

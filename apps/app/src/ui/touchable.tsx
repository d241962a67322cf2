import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { chooseByArrow, type KeyEvent } from '@/platform/radio-keys';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** Anything that can be tapped. It shows that it is pressed, hovered or unavailable. */
export function Touchable({ style, role = 'button', ...rest }: TouchableProps): ReactElement {
  // The web renderer presses only buttons with the space bar, and leaves Enter on links to the browser.
  const onKeyDown = (event: KeyEvent): void => {
    if (rest.disabled) return;
    if (role === 'radio') chooseByArrow(event);
    if (role === 'button' || event.key !== (role === 'link' ? 'Enter' : ' ')) return;
    event.preventDefault();
    rest.onPress?.(event as never);
  };
  return (
    <Pressable
      {...rest}
      {...({ onKeyDown } as object)}
      role={role}
      style={(state) => [
        style,
        'hovered' in state && state.hovered === true && styles.hovered,
        state.pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { opacity: 0.92 },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.5 },
});

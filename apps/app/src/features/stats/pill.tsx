import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, size, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface PillProps {
  /** What is being chosen, for a screen reader. */
  readonly what: string;
  readonly label: string;
  readonly onPress: () => void;
}

/** Shows the current choice, and opens the others. */
export function Pill({ what, label, onPress }: PillProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={`${what}: ${label}`} onPress={onPress} style={styles.target}>
      <Row gap="xs" style={styles.pill}>
        <Text variant="label" numberOfLines={1}>
          {label}
        </Text>
        <Icon glyph={ChevronDown} size={16} />
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  target: {
    minHeight: size.tap,
    maxWidth: '100%',
    flexShrink: 1,
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  pill: {
    paddingHorizontal: space.m,
    paddingVertical: 6,
    borderRadius: radius.round,
    backgroundColor: theme.control,
  },
}));

import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { textScale } from '@/platform/type-scale';
import { type Glyph, Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { hasLargeText, radius, size, space, themedStyles } from './theme';
import { Touchable } from './touchable';

export interface Option<Value> {
  readonly value: Value;
  readonly label: string;
}

interface ChoiceProps<Value> {
  readonly label: string;
  readonly options: readonly Option<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => unknown;
}

/** One of two to four short options. */
export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => void onChange(option.value)}
          style={[styles.segment, option.value === value && styles.chosenSegment]}
        >
          <Text variant="label" tone={option.value === value ? 'accent' : 'muted'} centred>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

interface ChipProps {
  readonly label: string;
  readonly spoken?: string;
  readonly icon?: Glyph;
  readonly onPress: () => unknown;
  /** Set when the chip is one of a group to choose from. */
  readonly chosen?: boolean;
}

export function Chip({ label, spoken, icon, onPress, chosen }: ChipProps): ReactElement {
  const styles = useStyles();
  const glyph = chosen ? Check : icon;
  const tone = chosen ? 'accent' : 'text';
  return (
    <Touchable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-label={spoken}
      aria-checked={chosen}
      onPress={() => void onPress()}
      style={[styles.chip, chosen && styles.chosenChip]}
    >
      {glyph && <Icon glyph={glyph} tone={tone} size={16} />}
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One of any number of options. */
export function ChipChoice<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

interface TickProps {
  readonly checked: boolean;
  /** For one choice among several. */
  readonly round?: boolean;
}

export function Tick({ checked, round }: TickProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, round && styles.round, checked && styles.ticked]}>
      {checked && <Icon glyph={Check} tone="onGold" size={18} />}
    </View>
  );
}

interface CheckboxProps {
  readonly label: string;
  readonly checked: boolean;
  readonly onChange: (checked: boolean) => unknown;
}

export function Checkbox({ label, checked, onChange }: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      onPress={() => void onChange(!checked)}
      style={useStyles().checkbox}
    >
      <Tick checked={checked} />
      <Text>{label}</Text>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderWidth: 1,
    borderColor: theme.line,
    borderRadius: radius.control + 2,
    backgroundColor: theme.page,
  },
  segment: {
    flexGrow: 1,
    flexBasis: hasLargeText() ? 'auto' : 64 * textScale(),
    maxWidth: '100%',
    minHeight: size.tap,
    paddingHorizontal: hasLargeText() ? space.m : space.xs,
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  chosenSegment: { backgroundColor: theme.control },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: size.tap,
    paddingHorizontal: space.l,
    borderWidth: 1,
    borderColor: theme.control,
    borderRadius: size.tap / 2,
    backgroundColor: theme.control,
  },
  chosenChip: { borderColor: theme.accent },
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: size.tap,
    flexShrink: 1,
    borderRadius: space.s,
  },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: theme.outline,
    borderRadius: space.s,
  },
  round: { borderRadius: 13 },
  ticked: { borderColor: theme.gold, backgroundColor: theme.gold },
}));

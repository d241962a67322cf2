import { CURRENCIES, type Currency, findCurrency, POINTS } from '@homepoker/core';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { deviceCurrency, region } from '@/platform/locale';
import { Field, Labelled } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { radius, size, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const COMMON = ['USD', 'EUR', 'GBP', 'INR', 'CAD', 'AUD', POINTS];
const EURO_AREA = /^(AT|BE|BG|CY|DE|EE|ES|FI|FR|GR|HR|IE|IT|LT|LU|LV|MT|NL|PT|SI|SK)$/;

/** A currency's code starts with its country's. */
export function likelyCurrency(): string {
  if (deviceCurrency && findCurrency(deviceCurrency)) return deviceCurrency;
  if (!region) return 'USD';
  return EURO_AREA.test(region)
    ? 'EUR'
    : (CURRENCIES.find(({ code }) => code.slice(0, 2) === region)?.code ?? 'USD');
}

function labelOf({ code, name }: Currency): string {
  return code === POINTS ? name : `${code} · ${name}`;
}

interface CurrencyFieldProps {
  readonly value: string;
  readonly onChange: (code: string) => void;
}

export function CurrencyField({ value, onChange }: CurrencyFieldProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = findCurrency(value);
  const label = chosen ? labelOf(chosen) : value;
  const choose = (code: string): void => {
    setIsOpen(false);
    onChange(code);
  };
  return (
    <Labelled label="Currency">
      <Touchable
        aria-label={`Currency: ${label}`}
        onPress={() => setIsOpen(true)}
        style={[styles.line, styles.field]}
      >
        <Text>{label}</Text>
        <Icon glyph={ChevronDown} tone="muted" />
      </Touchable>
      {isOpen && <CurrencySheet value={value} onChange={choose} onClose={() => setIsOpen(false)} />}
    </Labelled>
  );
}

function CurrencySheet({
  value,
  onChange,
  onClose,
}: CurrencyFieldProps & { readonly onClose: () => void }): ReactElement {
  const styles = useStyles();
  const [search, setSearch] = useState('');
  const wanted = search.trim().toLowerCase();
  const shown = wanted
    ? CURRENCIES.filter((currency) => labelOf(currency).toLowerCase().includes(wanted))
    : [...new Set([value, ...COMMON])].flatMap((code) => findCurrency(code) ?? []);
  return (
    <Sheet title="Currency" onClose={onClose}>
      <Field
        label="Search all currencies"
        placeholder="Yen, BRL, peso"
        value={search}
        onChangeText={setSearch}
      />
      <Column style={styles.results}>
        {shown.map((currency) => (
          <Touchable
            key={currency.code}
            onPress={() => onChange(currency.code)}
            style={styles.line}
          >
            <Text tone={currency.code === value ? 'accent' : 'text'}>{labelOf(currency)}</Text>
            {currency.code === value && <Icon glyph={Check} tone="accent" />}
          </Touchable>
        ))}
        {shown.length === 0 && (
          <Text tone="muted">No currency has that name. Try its three-letter code.</Text>
        )}
      </Column>
    </Sheet>
  );
}

const useStyles = themedStyles((theme) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: size.tap,
  },
  field: {
    minHeight: size.field,
    paddingHorizontal: space.l,
    borderWidth: 1,
    borderColor: theme.outline,
    borderRadius: radius.control,
  },
  results: { minHeight: COMMON.length * size.tap },
}));

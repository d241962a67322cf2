import type { ReactElement } from 'react';
import { radius, size, space, useTheme } from '@/ui/theme';
import type { DateTimeInputProps } from './date-time-input';
import { FONT_FAMILY } from './type-scale';

function localText(value: number): string {
  if (Number.isNaN(value)) return '';
  return new Date(value - new Date(value).getTimezoneOffset() * 60_000).toISOString().slice(0, 16);
}

export function DateTimeInput({ label, value, onChange }: DateTimeInputProps): ReactElement {
  const theme = useTheme();
  return (
    <input
      type="datetime-local"
      aria-label={label}
      max="9999-12-30T00:00"
      defaultValue={localText(value)}
      onChange={(event) => onChange(new Date(event.target.value).getTime())}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: size.field,
        padding: `0 ${space.l}px`,
        border: `1px solid ${theme.outline}`,
        borderRadius: radius.control,
        background: 'none',
        color: theme.text,
        font: `1rem ${FONT_FAMILY}`,
      }}
    />
  );
}

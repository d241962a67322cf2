import { instantAt, wallTimeAt } from '@homepoker/core/repeating';
import type { ReactElement } from 'react';
import { radius, size, space, useTheme } from '@/ui/theme';
import type { DateTimeInputProps } from './date-time-input';
import { FONT_FAMILY } from './type-scale';

function toText(value: number, timeZone: string): string {
  if (Number.isNaN(value)) return '';
  return new Date(wallTimeAt(value, timeZone)).toISOString().slice(0, 16);
}

function fromText(text: string, timeZone: string): number {
  const wallTime = Date.parse(`${text}Z`);
  return Number.isNaN(wallTime) ? NaN : instantAt(wallTime, timeZone);
}

export function DateTimeInput({
  label,
  value,
  timeZone,
  onChange,
}: DateTimeInputProps): ReactElement {
  const theme = useTheme();
  return (
    <input
      type="datetime-local"
      aria-label={label}
      max="9999-12-30T00:00"
      defaultValue={toText(value, timeZone)}
      onChange={(event) => onChange(fromText(event.target.value, timeZone))}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: size.field,
        padding: `0 ${space.l}px`,
        border: `1px solid ${theme.outline}`,
        borderRadius: radius.control,
        background: 'none',
        color: theme.text,
        font: `min(1rem, 6vw) ${FONT_FAMILY}`,
      }}
    />
  );
}

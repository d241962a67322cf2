import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { useTheme } from '@/ui/theme';
import { formatInstant } from '@/ui/time';

export interface DateTimeInputProps {
  readonly label: string;
  /** Epoch milliseconds, or NaN while it is half typed. */
  readonly value: number;
  readonly timeZone: string;
  readonly onChange: (value: number) => void;
}

export function DateTimeInput({
  label,
  value,
  timeZone,
  onChange,
}: DateTimeInputProps): ReactElement {
  const { scheme } = useTheme();
  const [dialog, setDialog] = useState<'date' | 'time' | null>(null);
  const date = new Date(value);
  const pick = (_: unknown, picked: Date): void => {
    setDialog(null);
    onChange(picked.getTime());
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        mode="datetime"
        timeZoneName={timeZone}
        value={date}
        onValueChange={pick}
        themeVariant={scheme}
        accessibilityLabel={label}
      />
    );
  }
  // Android picks the date and the time in separate dialogs.
  return (
    <Row>
      <Button
        grow
        label={formatInstant(value, 'date', timeZone)}
        onPress={() => setDialog('date')}
      />
      <Button
        grow
        label={formatInstant(value, 'time', timeZone)}
        onPress={() => setDialog('time')}
      />
      {dialog && (
        <DateTimePicker
          mode={dialog}
          timeZoneName={timeZone}
          value={date}
          onValueChange={pick}
          onDismiss={() => setDialog(null)}
        />
      )}
    </Row>
  );
}

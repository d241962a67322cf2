import {
  type Answers,
  COLUMN_ROLES,
  type ColumnChoice,
  type ColumnRole,
  type ColumnSample,
} from '@homepoker/ledger-io';
import { type ReactElement, useState } from 'react';
import { Button } from '@/ui/button';
import { Checkbox, ChipChoice } from '@/ui/choices';
import { Field, Labelled } from '@/ui/field';
import { Column } from '@/ui/layout';

interface FormProps {
  readonly onAnswer: (answer: Answers) => void;
}

export function YearForm({ onAnswer }: FormProps): ReactElement {
  const [year, setYear] = useState(() => String(new Date().getFullYear()));
  const isYear = /^(19|20)\d\d$/.test(year);
  const answer = (): void => {
    if (isYear) onAnswer({ year: Number(year) });
  };
  return (
    <>
      <Field
        label="Year"
        inputMode="numeric"
        maxLength={4}
        hint="Of that date. The others follow from it."
        value={year}
        onChangeText={setYear}
        onSubmitEditing={answer}
      />
      <Button kind="gold" label="Continue" disabled={!isYear} onPress={answer} />
    </>
  );
}

export function SheetsForm({
  names,
  onAnswer,
}: FormProps & { readonly names: readonly string[] }): ReactElement {
  const [sheets, setSheets] = useState(names.slice(0, 1));
  return (
    <>
      {names.length > 2 && (
        <Checkbox
          label="All of them"
          checked={sheets.length === names.length}
          onChange={(checked) => setSheets(checked ? [...names] : [])}
        />
      )}
      {names.map((name) => (
        <Checkbox
          key={name}
          label={name}
          checked={sheets.includes(name)}
          onChange={(checked) =>
            setSheets(checked ? [...sheets, name] : sheets.filter((other) => other !== name))
          }
        />
      ))}
      <Button
        kind="gold"
        label="Continue"
        disabled={sheets.length === 0}
        onPress={() => onAnswer({ sheets })}
      />
    </>
  );
}

const ROLE_LABELS: Record<ColumnRole, string> = {
  date: 'Date',
  name: 'Name',
  in: 'Buy-in',
  out: 'Cash-out',
  net: 'Net',
};
const ROLE_OPTIONS = COLUMN_ROLES.map((value) => ({ value, label: ROLE_LABELS[value] }));
const MOST_COLUMNS_SHOWN = 30;

function partsOf(named: string | undefined): string[] {
  return named?.split('+') ?? [];
}

/** Several columns of buy-ins, or of cash-outs, are added up. Any other role has one. */
function withRole(choice: ColumnChoice, column: string, role: ColumnRole | null): ColumnChoice {
  const roles = COLUMN_ROLES.map((each): [ColumnRole, string] => {
    const others = partsOf(choice[each]).filter((part) => part !== column);
    if (each !== role) return [each, others.join('+')];
    return [each, (role === 'in' || role === 'out' ? [...others, column] : [column]).join('+')];
  });
  return Object.fromEntries(roles.filter(([, named]) => named !== ''));
}

interface ColumnsFormProps extends FormProps {
  readonly columns: readonly ColumnSample[];
  readonly guess: ColumnChoice;
}

export function ColumnsForm({ columns, guess, onAnswer }: ColumnsFormProps): ReactElement {
  const [choice, setChoice] = useState(guess);
  const isEnough = Boolean(choice.name && (choice.net ?? (choice.in && choice.out)));
  return (
    <Column gap="l">
      {columns.slice(0, MOST_COLUMNS_SHOWN).map(({ letter, heading, example }) => {
        const column = `column ${letter}`;
        const label = heading || `Column ${letter}`;
        const role = COLUMN_ROLES.find((each) => partsOf(choice[each]).includes(column)) ?? null;
        return (
          <Labelled key={letter} label={`${label}, such as “${example.slice(0, 30)}”`}>
            <ChipChoice<ColumnRole | null>
              label={label}
              options={[...ROLE_OPTIONS, { value: null, label: 'Ignore' }]}
              value={role}
              onChange={(next) => setChoice(withRole(choice, column, next))}
            />
          </Labelled>
        );
      })}
      <Button
        kind="gold"
        label="Continue"
        note={isEnough ? undefined : 'Needs the names, and nets or buy-ins and cash-outs'}
        disabled={!isEnough}
        onPress={() => onAnswer({ columns: choice })}
      />
    </Column>
  );
}

import { toAmount } from '@homepoker/core';
import { type Answers, isProblem, type Question } from '@homepoker/ledger-io';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Card, Column } from '@/ui/layout';
import { money } from '@/ui/money';
import { Text } from '@/ui/text';
import { formatInstant } from '@/ui/time';
import { count } from '@/ui/words';
import { ColumnsForm, SheetsForm, YearForm } from './answer-forms';
import type { Source } from './sources';

const TITLES: Record<Question['kind'], string> = {
  units: 'Cents, or whole units?',
  dates: 'Day first, or month first?',
  year: 'Which year?',
  decimal: 'Thousands, or decimals?',
  rebuys: 'What is in the rebuy column?',
  columns: 'Which column is which?',
  trust: 'Which columns are right?',
  sheets: 'Which sheets?',
};

type Option = readonly [label: string, note: string, answer: Answers];

/** Each option shows what the file would then say. */
function optionsFor(question: Question, currency: string): Option[] {
  const units = (figure: number): string => money(toAmount(Math.round(figure * 100)), currency);
  switch (question.kind) {
    case 'units':
      return [
        ['Cents', `${question.example} is ${units(question.example / 100)}`, { units: 'cents' }],
        ['Whole units', `${question.example} is ${units(question.example)}`, { units: 'whole' }],
      ];
    case 'dates': {
      const day = (date: string): string =>
        formatInstant(Date.parse(date), question.hasYear ? 'date' : 'day', 'UTC');
      return [
        ['Day first', day(question.dmy), { dates: 'dmy' }],
        ['Month first', day(question.mdy), { dates: 'mdy' }],
      ];
    }
    case 'decimal': {
      const { example } = question;
      const digits = Number(example.replace(/\D/g, ''));
      const [thousands, decimals] = example.includes('.')
        ? (['comma', 'point'] as const)
        : (['point', 'comma'] as const);
      return [
        ['Thousands', `${example} is ${units(digits)}`, { decimal: thousands }],
        ['Decimals', `${example} is ${units(digits / 1000)}`, { decimal: decimals }],
      ];
    }
    case 'rebuys':
      return [
        ['A count', '2 is two more buy-ins', { rebuys: 'counts' }],
        ['An amount', `2 is ${units(2)} more`, { rebuys: 'amounts' }],
        ['Already in the buy-in', 'Ignore the column', { rebuys: 'included' }],
      ];
    case 'trust':
      return [
        ['Buy-ins and cash-outs', 'Work out every net from them', { columns: question.inAndOut }],
        ['The nets', 'Take every net as written', { columns: question.net }],
      ];
    case 'year':
    case 'columns':
    case 'sheets':
      return [];
  }
}

interface QuestionCardProps {
  /** Those that the answer is for. */
  readonly sources: readonly Source[];
  readonly currency: string;
  readonly onAnswer: (answer: Answers) => void;
}

export function QuestionCard({
  sources,
  currency,
  onAnswer,
}: QuestionCardProps): ReactElement | null {
  const [first] = sources;
  if (!first || !isProblem(first.reading) || !first.reading.question) return null;
  const { message, question } = first.reading;
  return (
    <Card gap="l">
      <Column gap="xs">
        <Text variant="caption" tone="muted">
          {sources.length > 1
            ? `${first.name} and ${count(sources.length - 1, 'other')}`
            : first.name}
        </Text>
        <Text role="heading" aria-level={2} variant="heading">
          {TITLES[question.kind]}
        </Text>
        <Text tone="muted">
          {question.kind === 'columns' ? 'The headings do not say for certain.' : message}
        </Text>
      </Column>
      <Column gap="s">
        {optionsFor(question, currency).map(([label, note, answer]) => (
          <Button key={label} label={label} note={note} onPress={() => onAnswer(answer)} />
        ))}
        {question.kind === 'year' && <YearForm onAnswer={onAnswer} />}
        {question.kind === 'columns' && <ColumnsForm {...question} onAnswer={onAnswer} />}
        {question.kind === 'sheets' && <SheetsForm names={question.names} onAnswer={onAnswer} />}
      </Column>
    </Card>
  );
}

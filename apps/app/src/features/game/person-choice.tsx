import { nameKey } from '@homepoker/core';
import { type ReactElement, useState } from 'react';
import { Button } from '@/ui/button';
import { ChipChoice } from '@/ui/choices';
import { Field, Labelled } from '@/ui/field';
import { Row } from '@/ui/layout';
import { useCurrentGame } from './current-game';

/** More people than this get a search field. */
export const MOST_WITHOUT_SEARCH = 12;

export function matchesSearch(name: string, search: string): boolean {
  return nameKey(name).includes(nameKey(search));
}

interface PersonChoiceProps {
  readonly label: string;
  readonly seatIds: readonly string[];
  readonly value: string | null;
  readonly onChange: (seatId: string) => void;
}

/** One of the people in a game. In a crowd, it searches, and folds away once someone is chosen. */
export function PersonChoice({ label, seatIds, value, onChange }: PersonChoiceProps): ReactElement {
  const { nameOf } = useCurrentGame();
  const [search, setSearch] = useState<string | null>(null);
  const isCrowd = seatIds.length > MOST_WITHOUT_SEARCH;
  const isFolded = isCrowd && value !== null && search === null;
  const shown = isFolded
    ? [value]
    : seatIds.filter((id) => matchesSearch(nameOf(id), search ?? ''));
  const choices = (
    <ChipChoice
      label={label}
      options={shown.slice(0, MOST_WITHOUT_SEARCH).map((id) => ({ value: id, label: nameOf(id) }))}
      value={value ?? ''}
      onChange={(seatId) => {
        setSearch(null);
        onChange(seatId);
      }}
    />
  );
  if (isCrowd && !isFolded) {
    return (
      <>
        <Field
          label={label}
          placeholder="Search by name"
          autoComplete="off"
          value={search ?? ''}
          onChangeText={setSearch}
        />
        {choices}
      </>
    );
  }
  return (
    <Labelled label={label}>
      {isFolded ? (
        <Row wrap>
          {choices}
          <Button
            kind="quiet"
            label="Change"
            spoken={`Change: ${label}`}
            onPress={() => setSearch('')}
          />
        </Row>
      ) : (
        choices
      )}
    </Labelled>
  );
}

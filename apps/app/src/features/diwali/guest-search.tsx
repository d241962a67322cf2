import { seatsInPlay } from '@homepoker/core';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useGamePart } from '@/features/game/current-game';
import { MOST_WITHOUT_SEARCH } from '@/features/game/person-choice';
import { IconButton } from '@/ui/button';
import { BareField } from '@/ui/field';

interface GuestSearch {
  readonly search: string;
  /** To pin above the list. Null unless there is a crowd. */
  readonly field: ReactElement | null;
}

export function useGuestSearch(): GuestSearch {
  const isCrowd = useGamePart(({ game }) => seatsInPlay(game).length > MOST_WITHOUT_SEARCH);
  const [search, setSearch] = useState('');
  if (!isCrowd) return { search: '', field: null };
  return {
    search,
    field: (
      <BareField
        label="Find a guest"
        placeholder="Find a guest"
        autoComplete="off"
        autoCapitalize="words"
        selectTextOnFocus
        value={search}
        onChangeText={setSearch}
        action={
          search !== '' && (
            <IconButton label="Clear the search" icon={X} onPress={() => setSearch('')} />
          )
        }
      />
    ),
  };
}

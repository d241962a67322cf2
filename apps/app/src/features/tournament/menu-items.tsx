import {
  entryClosedFault,
  type Game,
  isBeingPlayed,
  playOf,
  RECORDING,
  tournamentOf,
} from '@homepoker/core';
import Coins from 'lucide-react-native/icons/coins';
import Handshake from 'lucide-react-native/icons/handshake';
import Lock from 'lucide-react-native/icons/lock';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import type { ClosableProps, MenuItem } from '@/features/game-menu/menu-item';
import { type CurrentGame, useCurrentGame } from '@/features/game/current-game';
import { AddPlayerSheet } from '@/features/live/add-player-sheet';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Sheet } from '@/ui/sheet';
import { AddOnSheet } from './add-on-sheet';
import { GameSetupRows } from './game-setup';
import { DealSheet } from './deal-sheet';

function SetupSheet({ onClose }: ClosableProps): ReactElement {
  return (
    <Sheet title="Blinds and prizes" onClose={onClose}>
      <GameSetupRows inSheet />
    </Sheet>
  );
}

function CloseEntrySheet({ onClose }: ClosableProps): ReactElement {
  const { game, act } = useCurrentGame();
  const closed = !playOf(game).entryClosed;
  const label = closed ? 'Close entry' : 'Open entry';
  return (
    <ConfirmSheet
      title={`${label}?`}
      message={
        closed
          ? 'There will be no more late entries, re-entries, rebuys or add-ons, and places become final.'
          : 'It still closes after its last level, or once a prize is won.'
      }
      confirm={{
        kind: 'gold',
        label,
        onPress() {
          onClose();
          return act({ type: 'closeEntry', closed });
        },
      }}
      onClose={onClose}
    />
  );
}

const directs = ({ game, isHost }: CurrentGame): boolean => isHost && isBeingPlayed(game);
const isClosedByHost = (game: Game): boolean => playOf(game).entryClosed;
const takesEntries = (current: CurrentGame, now: number): boolean =>
  directs(current) && !entryClosedFault(current.game, now);

export const tournamentItems: readonly MenuItem[] = [
  {
    title: 'Late entry',
    detail: 'Buy in someone who has just come',
    icon: UserPlus,
    isOffered: takesEntries,
    Sheet: AddPlayerSheet,
  },
  {
    title: 'Add-ons',
    detail: 'Tick everyone who takes one',
    icon: Coins,
    isOffered: (current, now) =>
      takesEntries(current, now) && tournamentOf(current.game).addOn !== null,
    Sheet: AddOnSheet,
  },
  {
    title: 'Make a deal',
    detail: 'Share what is left to win',
    icon: Handshake,
    isOffered: directs,
    Sheet: DealSheet,
  },
  {
    title: 'Blinds and prizes',
    detail: 'Levels, payouts, bounty and re-entry',
    icon: SlidersHorizontal,
    isOffered: ({ game }) => game.type === 'tournament' && RECORDING.includes(game.status),
    Sheet: SetupSheet,
  },
  {
    title: 'Close entry',
    detail: 'Make places final',
    icon: Lock,
    isOffered: takesEntries,
    Sheet: CloseEntrySheet,
  },
  {
    title: 'Open entry',
    detail: 'Take late entries and re-entries again',
    icon: Lock,
    isOffered: (current) => directs(current) && isClosedByHost(current.game),
    Sheet: CloseEntrySheet,
  },
];

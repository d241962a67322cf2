import {
  type Game,
  type GameStatus,
  gameStatusMachine,
  type GameType,
  statusSnapshot,
} from '@homepoker/core';
import type { LocalGame } from '@homepoker/sync';
import { useMachine } from '@xstate/react';
import { useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ComponentType, createElement, type ReactElement, useEffect, useMemo } from 'react';
import { useSession, useSync } from '@/data/session';
import { PlayedGameScreen } from '@/features/chips/played-game-screen';
import { DiwaliScreen } from '@/features/diwali/diwali-screen';
import { CashScreen } from '@/features/live/cash-screen';
import { LobbyScreen } from '@/features/lobby/lobby-screen';
import { SettleScreen } from '@/features/settle/settle-screen';
import { AppScreen } from '@/features/shell/app-screen';
import { goHome } from '@/features/shell/navigation';
import { SummaryScreen } from '@/features/summary/summary-screen';
import { TournamentScreen } from '@/features/tournament/tournament-screen';
import { useKeepAwake } from '@/platform/keep-awake';
import { Button } from '@/ui/button';
import { Loading, Placeholder } from '@/ui/placeholder';
import { formatInstant } from '@/ui/time';
import {
  CurrentGameProvider,
  useCurrentGame,
  useCurrentGameValue,
  useGamePart,
} from './current-game';

const LIVE_SCREENS: Record<GameType, ComponentType> = {
  cash: CashScreen,
  tournament: TournamentScreen,
  diwali: DiwaliScreen,
};

const SCREENS: Record<GameStatus, ComponentType> = {
  scheduled: LobbyScreen,
  live: LiveScreen,
  settling: SettleScreen,
  closed: SummaryScreen,
  cancelled: CancelledScreen,
};

/** A game has one address all night, and shows the screen for its status. */
export function GameScreen(): ReactElement {
  const { gameId } = useLocalSearchParams<{ gameId: string }>();
  const { client } = useSession();
  const isWellFormed = /^[\w-]{8,40}$/.test(gameId);
  useEffect(
    () => (isWellFormed ? client.watch(gameId) : undefined),
    [client, gameId, isWellFormed],
  );
  const local = useSync(() => client.game(gameId));
  const isGone = useSync(() => client.isGone(gameId)) || !isWellFormed;
  if (!local.game) return <MissingGame isGone={isGone} />;
  return <StatusScreen key={`${gameId} ${local.game.status}`} game={local.game} local={local} />;
}

function StatusScreen({
  game,
  local,
}: {
  readonly game: Game;
  readonly local: LocalGame;
}): ReactElement {
  const [status] = useMachine(gameStatusMachine, { snapshot: statusSnapshot(game.status) });
  const shown = useMemo(() => createElement(SCREENS[status.value]), [status.value]);
  return (
    <CurrentGameProvider value={useCurrentGameValue(game, local)}>
      {status.hasTag('recording') && <StayAwake />}
      {shown}
    </CurrentGameProvider>
  );
}

function LiveScreen(): ReactElement {
  const isLedger = useGamePart(({ game }) => game.mode === 'ledger');
  const Shown = LIVE_SCREENS[useGamePart(({ game }) => game.type)];
  return isLedger ? <Shown /> : <PlayedGameScreen />;
}

function StayAwake(): null {
  useKeepAwake();
  return null;
}

function CancelledScreen(): ReactElement {
  const { name, scheduledAt, timeZone } = useCurrentGame().game;
  return (
    <AppScreen title={name} footer={<Button kind="gold" label="Go to Home" onPress={goHome} />}>
      <Placeholder
        icon={CalendarX}
        title="This game was cancelled"
        detail={
          scheduledAt === null
            ? undefined
            : `It was set for ${formatInstant(scheduledAt, 'dayTime', timeZone)}.`
        }
      />
    </AppScreen>
  );
}

function MissingGame({ isGone }: { readonly isGone: boolean }): ReactElement {
  const isCutOff = useSync(
    ({ connection }) => connection === 'offline' || connection === 'signedOut',
  );
  return (
    <AppScreen title="Game">
      {isGone && (
        <Placeholder
          icon={SearchX}
          title="You are not in this game"
          detail="Ask its host for an invite link."
        />
      )}
      {!isGone && isCutOff && (
        <Placeholder
          icon={CloudOff}
          title="This game is not on this device yet"
          detail="It will open as soon as you have a connection."
        />
      )}
      {!isGone && !isCutOff && <Loading />}
    </AppScreen>
  );
}

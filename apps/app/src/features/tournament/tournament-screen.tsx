import { standingsOf } from '@homepoker/core';
import Tv from 'lucide-react-native/icons/tv';
import { type ReactElement, useState } from 'react';
import { useUser } from '@/data/session';
import { GameMenu } from '@/features/game-menu/game-menu';
import { useCurrentGame, useGamePart } from '@/features/game/current-game';
import { LogColumn, UndoStrip } from '@/features/game/log';
import { describeStakes } from '@/features/game/wording';
import { AddPlayerSheet } from '@/features/live/add-player-sheet';
import { PlayerSheet } from '@/features/player/player-sheet';
import { AppScreen } from '@/features/shell/app-screen';
import { WatchLinkSheet } from '@/features/watch/watch-link-sheet';
import { Button, IconButton } from '@/ui/button';
import { useIsWide } from '@/ui/theme';
import { BlindsAlarm } from './blinds-alarm';
import { MovePrompt } from './move-prompt';
import { Overview } from './overview';
import { Tabs } from './tabs';
import { isAtTheTables } from './my-alarms';

function OnlookersAlarm(): ReactElement {
  return <BlindsAlarm game={useCurrentGame().game} />;
}

export function TournamentScreen(): ReactElement {
  const userId = useUser().id;
  const { name, stakes, isOnlooker, isOver, isHost, act } = useGamePart(({ game, ...current }) => ({
    name: game.name,
    stakes: describeStakes(game),
    isOnlooker: !isAtTheTables(game, userId),
    isOver: standingsOf(game).isOver,
    isHost: current.isHost,
    act: current.act,
  }));
  const isWide = useIsWide();
  const [sheet, setSheet] = useState<'lateEntry' | 'tv' | null>(null);
  const [statementId, setStatementId] = useState<string | null>(null);
  return (
    <AppScreen
      title={name}
      subtitle={stakes}
      actions={
        <>
          {isHost && (
            <IconButton label="Watch link and TV view" icon={Tv} onPress={() => setSheet('tv')} />
          )}
          <GameMenu />
        </>
      }
      aside={<Tabs onStatement={setStatementId} onLateEntry={() => setSheet('lateEntry')} />}
      footer={
        <>
          {isHost && <MovePrompt />}
          <UndoStrip />
          {isHost && isOver && (
            <Button kind="gold" label="Settle up" onPress={() => act({ type: 'settle' })} />
          )}
        </>
      }
    >
      <Overview />
      {isWide && <LogColumn />}
      {isOnlooker && !isOver && <OnlookersAlarm />}
      {statementId && <PlayerSheet seatId={statementId} onClose={() => setStatementId(null)} />}
      {isHost && sheet === 'lateEntry' && <AddPlayerSheet onClose={() => setSheet(null)} />}
      {isHost && sheet === 'tv' && <WatchLinkSheet onClose={() => setSheet(null)} />}
    </AppScreen>
  );
}

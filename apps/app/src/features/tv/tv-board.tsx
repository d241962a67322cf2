import { type Game, isBeingPlayed } from '@homepoker/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentGame } from '@/features/game/current-game';
import { describeStakes } from '@/features/game/wording';
import { useEntryClosed } from '@/features/tournament/use-clock-reading';
import { describeEntry } from '@/features/tournament/words';
import { useSoundNeedsTap } from '@/platform/sound';
import { Row } from '@/ui/layout';
import { TvLedger } from './tv-ledger';
import { TV, TvText, useTvScale } from './tv-parts';
import { isTakingSeats, TvSeats } from './tv-seats';
import { TvTournament } from './tv-tournament';

function TournamentNote({ game }: { readonly game: Game }): ReactElement {
  const isClosed = useEntryClosed(game) !== null;
  const needsTap = useSoundNeedsTap();
  const entry = isClosed ? 'Entry is closed' : describeEntry(game);
  return (
    <TvText size={34} variant="body" tone={needsTap ? 'accent' : 'muted'}>
      {needsTap ? `${entry} · Press anywhere for sound` : entry}
    </TvText>
  );
}

/** A game for across the room. It keeps its shape on any screen. */
export function TvBoard({ isOffline }: { readonly isOffline: boolean }): ReactElement {
  const { game } = useCurrentGame();
  const scaled = useTvScale();
  const hasClock = isBeingPlayed(game);
  const Playing = isTakingSeats(game) ? TvSeats : TvTournament;
  const Body = hasClock ? Playing : TvLedger;
  const frame = {
    width: scaled(TV.width),
    height: scaled(TV.height),
    padding: scaled(TV.margin),
    paddingTop: scaled(36),
    gap: scaled(28),
  };
  return (
    <View style={frame}>
      <Row spread style={{ gap: scaled(40) }}>
        <TvText role="heading" aria-level={1} size={60}>
          {game.name}
        </TvText>
        <View style={{ alignItems: 'flex-end' }}>
          <TvText role="status" size={34} variant="body" tone={isOffline ? 'pending' : 'muted'}>
            {isOffline ? 'Offline: these figures may be out of date' : describeStakes(game)}
          </TvText>
          {hasClock && <TournamentNote game={game} />}
        </View>
      </Row>
      <Body />
    </View>
  );
}

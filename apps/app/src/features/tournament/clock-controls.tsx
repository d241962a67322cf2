import {
  clockAt,
  playOf,
  positionOf,
  stageAfter,
  stageBefore,
  startOf,
  tournamentOf,
} from '@homepoker/core';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { useClock } from '@/data/clock';
import { useGameOnPress, useGamePart } from '@/features/game/current-game';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { noteUncovered, Steady } from '@/ui/steady';
import { radius, size, themedStyles } from '@/ui/theme';
import { showToast } from '@/ui/toast';
import { Touchable } from '@/ui/touchable';

const SKIPS = {
  'Previous level': { icon: SkipBack, find: stageBefore },
  'Next level': { icon: SkipForward, find: stageAfter },
};

function Skip({ label }: { readonly label: keyof typeof SKIPS }): ReactElement {
  const latest = useGameOnPress();
  const clock = useClock();
  const { icon, find } = SKIPS[label];

  async function skip(): Promise<void> {
    const { game, act } = latest();
    const stage = find(tournamentOf(game).levels, clockAt(game, clock.now()));
    if (!stage) return showToast({ tone: 'pending', title: 'This is the last level' });
    if (!(await act({ type: 'moveClock', position: startOf(stage) }))) return;
    // A thumb that missed Pause gets back the time that it lost.
    showToast({
      tone: 'pending',
      title: `Moved to ${stage.onBreak ? 'the break' : `level ${stage.level}`}`,
      undo: () => act({ type: 'moveClock', position: positionOf(clockAt(game, clock.now())) }),
    });
  }

  return (
    <Touchable aria-label={label} onPress={() => void skip()} style={useStyles().skip}>
      <Icon glyph={icon} />
    </Touchable>
  );
}

export function ClockControls(): ReactElement {
  const latest = useGameOnPress();
  const clock = useClock();
  const isPaused = useGamePart(({ game }) => playOf(game).clock.runningSince === null);
  const toggle = (): Promise<boolean> => {
    const { game, act } = latest();
    noteUncovered();
    const position = positionOf(clockAt(game, clock.now()));
    return act(isPaused ? { type: 'resumeClock' } : { type: 'pauseClock', position });
  };
  return (
    <Row>
      <Skip label="Previous level" />
      <Column grow>
        <Steady>
          <Button
            kind={isPaused ? 'gold' : 'plain'}
            icon={isPaused ? Play : Pause}
            label={isPaused ? 'Resume' : 'Pause'}
            onPress={toggle}
          />
        </Steady>
      </Column>
      <Skip label="Next level" />
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  skip: {
    width: size.live,
    minHeight: size.live,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: theme.control,
  },
}));

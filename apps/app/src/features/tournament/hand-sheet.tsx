import { standingsOf, tournamentOf } from '@homepoker/core';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { Button, IconButton } from '@/ui/button';
import { Checkbox, Chip } from '@/ui/choices';
import { ErrorText, Field, Labelled } from '@/ui/field';
import { Column, Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { useSave } from '@/ui/use-save';
import { Rivals } from './rivals';
import { numberIn, stackFault } from './typed-number';

interface Loser {
  readonly seatId: string;
  /** Null while they are the first loser's, as they are in most hands. */
  readonly winnerIds: readonly string[] | null;
  readonly stack: string;
}

/** A hand with a shared knockout, or with more than one player out. */
export function HandSheet({
  seatId,
  onClose,
}: {
  readonly seatId: string;
  readonly onClose: () => void;
}): ReactElement {
  const { game, nameOf, attempt } = useCurrentGame();
  const { error, run } = useSave();
  const [losers, setLosers] = useState<readonly Loser[]>([{ seatId, winnerIds: [], stack: '' }]);
  const [isPicking, setIsPicking] = useState(false);
  const [wasTried, setWasTried] = useState(false);
  const outIds = losers.map((loser) => loser.seatId);
  const areSeveral = losers.length > 1;

  const change = (loser: Loser, changes: Partial<Loser>): void =>
    setLosers(losers.map((other) => (other === loser ? { ...loser, ...changes } : other)));

  const winnersOf = ({ winnerIds }: Loser): readonly string[] =>
    (winnerIds ?? losers[0]?.winnerIds ?? []).filter((id) => !outIds.includes(id));
  const isUnclaimed =
    tournamentOf(game).bounty > 0 && losers.some((loser) => winnersOf(loser).length === 0);

  function add(id: string): void {
    setLosers([...losers, { seatId: id, winnerIds: null, stack: '' }]);
    setIsPicking(false);
  }

  async function save(): Promise<void> {
    setWasTried(true);
    if (areSeveral && losers.some(({ stack }) => stackFault(stack))) return;
    const out = losers.map((loser) => ({
      seatId: loser.seatId,
      winnerIds: winnersOf(loser),
      stack: areSeveral ? numberIn(loser.stack) : null,
    }));
    if (await run(() => attempt({ type: 'bustOut', out }))) onClose();
  }

  return (
    <Sheet
      title="Out on this hand"
      subtitle={
        areSeveral
          ? 'The larger stack places higher. Equal stacks share the prizes.'
          : 'Several winners share a bounty'
      }
      onClose={onClose}
      footer={
        <Button
          kind="gold"
          label={`Bust out ${areSeveral ? `${losers.length} players` : nameOf(seatId)}`}
          note={isUnclaimed ? 'With no winner ticked, a bounty goes to the pool' : undefined}
          onPress={save}
        />
      }
    >
      {losers.map((loser, index) => (
        <Column key={loser.seatId} gap="s" role="group" aria-label={nameOf(loser.seatId)}>
          <Row spread>
            <Text variant="heading">{nameOf(loser.seatId)}</Text>
            {index > 0 && (
              <IconButton
                label={`Remove ${nameOf(loser.seatId)}`}
                icon={X}
                tone="muted"
                onPress={() => setLosers(losers.filter((other) => other !== loser))}
              />
            )}
          </Row>
          {areSeveral && (
            <Field
              label="Chips before the hand"
              placeholder="A rough count will do"
              inputMode="numeric"
              value={loser.stack}
              error={wasTried ? stackFault(loser.stack)?.message : null}
              onChangeText={(stack) => change(loser, { stack })}
            />
          )}
          <Labelled label="Knocked out by">
            <Rivals outIds={outIds} chosen={winnersOf(loser)}>
              {(id) => (
                <Column key={id} style={{ marginRight: space.s, maxWidth: '100%' }}>
                  <Checkbox
                    label={nameOf(id)}
                    checked={winnersOf(loser).includes(id)}
                    onChange={(isWinner) =>
                      change(loser, {
                        winnerIds: isWinner
                          ? [...winnersOf(loser), id]
                          : winnersOf(loser).filter((other) => other !== id),
                      })
                    }
                  />
                </Column>
              )}
            </Rivals>
          </Labelled>
        </Column>
      ))}
      {isPicking ? (
        <Labelled label="Also out">
          <Rivals outIds={outIds}>
            {(id) => <Chip key={id} icon={Plus} label={nameOf(id)} onPress={() => add(id)} />}
          </Rivals>
        </Labelled>
      ) : (
        standingsOf(game).stillIn.length > losers.length + 1 && (
          <Button
            kind="quiet"
            icon={Plus}
            label="Another player went out"
            onPress={() => setIsPicking(true)}
          />
        )
      )}
      <ErrorText>{error}</ErrorText>
    </Sheet>
  );
}

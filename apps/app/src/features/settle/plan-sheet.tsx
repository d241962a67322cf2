import { bankerOf, type Plan, PLANS, seatsPresent } from '@homepoker/core';
import type { ReactElement } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { PersonChoice } from '@/features/game/person-choice';
import { PLAN_NAMES } from '@/features/game/wording';
import { Button } from '@/ui/button';
import { Tick } from '@/ui/choices';
import { Column, SheetList } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { count, dotted } from '@/ui/words';
import { paymentsSaved, type Proposals } from './use-proposals';

interface PlanSheetProps {
  readonly proposals: Proposals;
  readonly onClose: () => void;
}

export function PlanSheet({ proposals, onClose }: PlanSheetProps): ReactElement {
  const { game, act } = useCurrentGame();
  const saved = paymentsSaved(proposals);
  const details: Record<Plan, string> = {
    standard: 'one payer for each winner, where possible',
    fewest: saved > 0 ? `saves ${saved}` : 'the same as standard tonight',
    banker: 'everyone settles with one person',
  };
  const offered = PLANS.filter((plan) => plan !== 'fewest' || saved > 0 || game.plan === plan);
  return (
    <Sheet
      title="Who pays whom"
      subtitle="The next game starts with the same plan"
      onClose={onClose}
      footer={<Button kind="gold" label="Done" onPress={onClose} />}
    >
      <Column role="radiogroup" aria-label="Plan">
        <SheetList>
          {offered.map((plan) => (
            <ListRow
              key={plan}
              role="radio"
              aria-checked={plan === game.plan}
              leading={<Tick round checked={plan === game.plan} />}
              title={PLAN_NAMES[plan]}
              detail={dotted(
                count((proposals[plan] ?? proposals.standard).length, 'payment'),
                details[plan],
              )}
              onPress={() => act({ type: 'setPlan', plan, bankerSeatId: game.bankerSeatId })}
            />
          ))}
        </SheetList>
      </Column>
      {game.plan === 'banker' && (
        <PersonChoice
          label="Banker"
          seatIds={seatsPresent(game).map(({ id }) => id)}
          value={bankerOf(game)}
          onChange={(bankerSeatId) => void act({ type: 'setPlan', plan: 'banker', bankerSeatId })}
        />
      )}
    </Sheet>
  );
}

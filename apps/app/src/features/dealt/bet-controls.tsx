import { type Hand, itemAt, type Move, optionsOf } from '@homepoker/holdem';
import { Children, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { textScale } from '@/platform/type-scale';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Row } from '@/ui/layout';
import { noteUncovered } from '@/ui/steady';
import { size, space } from '@/ui/theme';
import { count, figure } from '@/ui/words';
import { RaiseSheet } from './raise-sheet';
import { RaiseSizer, useSizerHeight } from './raise-sizer';
import { raiseLabel } from './words';

interface ControlsProps {
  /** Shown above the buttons, in the room that is kept for sizing a bet. */
  readonly above?: ReactNode;
  readonly children?: ReactNode;
}

/** A table's footer, which is the same height whatever it holds. Give new buttons a new key. */
export function Controls({ above, children }: ControlsProps): ReactElement {
  useEffect(noteUncovered, []);
  const hasButtons = Children.toArray(children).length > 0;
  const buttonsRoom = hasButtons ? 0 : space.s + size.live;
  return (
    <>
      <View style={[styles.above, { minHeight: useSizerHeight() + buttonsRoom }]}>{above}</View>
      {hasButtons && (
        <Row wrap style={styles.buttons}>
          {children}
        </Row>
      )}
    </>
  );
}

interface ThreeButtonsProps {
  readonly call?: string;
  readonly raise?: string;
  readonly onFold?: () => void;
  readonly onCall?: () => void;
  readonly onRaise?: () => void;
}

/** They keep their places, and are greyed while it is someone else's turn. */
export function ThreeButtons(props: ThreeButtonsProps): ReactElement {
  const { call = 'Check', raise = 'Raise', onFold, onCall, onRaise } = props;
  const button = (
    label: string,
    share: number,
    onPress?: () => void,
    isGold?: boolean,
  ): ReactElement => (
    <Row style={{ flexGrow: share, flexShrink: 1, flexBasis: share * 20 * textScale() }}>
      <Button
        grow
        kind={isGold && onPress ? 'gold' : 'plain'}
        label={label}
        disabled={!onPress}
        onPress={() => onPress?.()}
      />
    </Row>
  );
  return (
    <>
      {button('Fold', 3, onFold)}
      {button(call, 4.6, onCall, !onRaise)}
      {button(raise, 6.4, onRaise, true)}
    </>
  );
}

interface BetControlsProps {
  readonly handNo: number;
  readonly hand: Hand;
  /** Named when the host acts for someone else. */
  readonly playerName?: string;
  /** For bets that are called out at a real table, which can be any amount. */
  readonly hasKeypad?: boolean;
  readonly onMove: (move: Move) => unknown;
}

/** What has been chosen so far, which holds for one decision only. */
interface Draft {
  readonly decision: string;
  readonly to: number;
  readonly isTyping: boolean;
  /** A move that waits to be confirmed. */
  readonly allIn: Move | null;
}

/** The decision of the player to act. Its buttons outlast a turn, so they keep the keyboard's focus. */
export function BetControls(props: BetControlsProps): ReactElement | null {
  const { handNo, hand, playerName, hasKeypad, onMove } = props;
  const options = optionsOf(hand);
  const decision = `${handNo} ${hand.moves.length} ${hand.price}`;
  const blank: Draft = { decision, to: options?.raise?.min ?? 0, isTyping: false, allIn: null };
  const [{ decision: draftedFor, to, isTyping, allIn }, setDraft] = useState(blank);
  if (draftedFor !== decision) setDraft(blank);
  useEffect(noteUncovered, [decision]);
  if (!options) return null;

  const { player, call, raise } = options;
  const { stack } = itemAt(hand.players, player);
  const change = (changes: Partial<Draft>): void => setDraft((was) => ({ ...was, ...changes }));
  const setAllIn = (move: Move | null): void => change({ allIn: move });
  const raiseTo = (chips: number): unknown =>
    (chips === raise?.max ? setAllIn : onMove)({ kind: 'raise', to: chips });
  return (
    <Controls
      above={
        raise && (
          <RaiseSizer
            key={decision}
            {...{ hand, call, to }}
            range={raise}
            onChange={(chips) => change({ to: chips })}
            onType={hasKeypad ? () => change({ isTyping: true }) : undefined}
          />
        )
      }
    >
      <ThreeButtons
        call={call === 0 ? 'Check' : `Call ${figure(call)}`}
        raise={raise ? raiseLabel(hand, raise, to) : undefined}
        onFold={() => onMove({ kind: 'fold' })}
        onCall={() => (call === stack ? setAllIn : onMove)({ kind: 'call' })}
        onRaise={raise ? () => raiseTo(to) : undefined}
      />
      {isTyping && raise && (
        <RaiseSheet
          {...{ hand, player, playerName }}
          range={raise}
          onRaise={raiseTo}
          onClose={() => change({ isTyping: false })}
        />
      )}
      {allIn && (
        <ConfirmSheet
          title={playerName ? `Is ${playerName} all in?` : 'Go all in?'}
          message={`This puts in ${playerName ? 'their' : 'your'} last ${count(stack, 'chip')}.`}
          confirm={{
            kind: 'gold',
            label: 'All in',
            onPress() {
              setAllIn(null);
              onMove(allIn);
            },
          }}
          onClose={() => setAllIn(null)}
        />
      )}
    </Controls>
  );
}

const styles = StyleSheet.create({
  above: { justifyContent: 'center' },
  buttons: { alignItems: 'stretch' },
});

import { type ChipColour, chipsOnTable, isRefusal } from '@homepoker/core';
import { type ReactElement, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { AmountPad } from '@/ui/amount-pad';
import { Segmented } from '@/ui/choices';
import { Row } from '@/ui/layout';
import { NumberPad } from '@/ui/number-pad';
import { Text } from '@/ui/text';
import { radius, size, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { count, dotted } from '@/ui/words';
import { ChipDisc, colourName } from './chip-disc';
import type { CountWay, TypedCount } from './use-count';

const WAY_NAMES: Record<CountWay, string> = {
  money: 'Money',
  total: 'Chip total',
  colours: 'By colour',
};

interface CountPadProps {
  readonly label: string;
  readonly typed: TypedCount;
  readonly hint: string;
  /** The hint names the money left on the table, so a chip count adds it in chips. */
  readonly hintsAtTable: boolean;
  readonly onEnter: () => unknown;
}

interface ColourTilesProps extends Pick<TypedCount, 'texts'> {
  readonly chosen: ChipColour;
  readonly onChoose: (colour: ChipColour) => void;
}

function ColourTiles({ texts, chosen, onChoose }: ColourTilesProps): ReactElement {
  const styles = useStyles();
  return (
    <Row wrap gap="xs" role="radiogroup" aria-label="Colour">
      {useCurrentGame().game.chipSet.map(({ colour }) => (
        <Touchable
          key={colour}
          role="radio"
          aria-checked={colour === chosen}
          onPress={() => onChoose(colour)}
          style={[styles.tile, colour === chosen && styles.chosenTile]}
        >
          <Row gap="xs">
            <ChipDisc colour={colour} />
            <Text figures variant="label">
              {texts[colour] || '0'}
            </Text>
          </Row>
          <Text variant="small" tone={colour === chosen ? 'accent' : 'muted'}>
            {colourName(colour)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

function ChipPad({ typed, hint, hintsAtTable, onEnter }: CountPadProps): ReactElement {
  const { game, money } = useCurrentGame();
  const { way, texts, counted, offeredChips, error, setText } = typed;
  const colours = way === 'colours' ? game.chipSet.map(({ colour }) => colour) : [];
  const [index, setIndex] = useState(0);
  const colour = colours[index];
  const key = colour ?? 'total';
  const left = chipsOnTable(game) ?? 0;
  const chipsLeft = hintsAtTable && left > 0 && count(left, 'chip');
  const isFaulty = isRefusal(counted);
  return (
    <>
      {colour && (
        <ColourTiles
          texts={texts}
          chosen={colour}
          onChoose={(next) => setIndex(colours.indexOf(next))}
        />
      )}
      <NumberPad
        key={key}
        label={colour ? `${colourName(colour)} chips` : 'Chip total'}
        text={texts[key] ?? ''}
        placeholder={colour ? `${colourName(colour)} chips` : String(offeredChips ?? 'Chips')}
        reading={isFaulty ? '' : money(counted.amount)}
        extraKey="00"
        error={error ?? (isFaulty && texts[key] ? counted.message : null)}
        hint={
          colour && !isFaulty ? `${count(counted.chips, 'chip')} in all` : dotted(hint, chipsLeft)
        }
        onChange={(text) => setText(key, text)}
        onEnter={() => (index + 1 < colours.length ? setIndex(index + 1) : onEnter())}
      />
    </>
  );
}

/** The keypad for a cash-out. With a chip value set, it also counts chips. */
export function CountPad(props: CountPadProps): ReactElement {
  const { way, ways, setWay, money } = props.typed;
  return (
    <>
      {ways.length > 1 && (
        <Segmented
          label="Count in"
          options={ways.map((value) => ({ value, label: WAY_NAMES[value] }))}
          value={way}
          onChange={setWay}
        />
      )}
      {way === 'money' ? <AmountPad {...props} typed={money} /> : <ChipPad key={way} {...props} />}
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  tile: {
    flexGrow: 1,
    minWidth: size.live,
    minHeight: size.live,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderColor: theme.line,
    borderRadius: radius.control,
  },
  chosenTile: { borderColor: theme.accent, backgroundColor: theme.control },
}));

import type { ReactElement } from 'react';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { hasLargeText, type Tone } from '@/ui/theme';
import { count, dotted } from '@/ui/words';
import { useIsShort } from './raise-sizer';
import type { PotResult } from './words';

/** Of small text, in the room that a footer keeps for sizing a bet. */
const LINES = { short: 3, tall: 6, inPlaceOfButtons: 4 };
const STRONG = { fontWeight: '600' } as const;

interface TableMessageProps {
  readonly title: string;
  readonly detail?: string;
  readonly tone?: Tone;
}

export function TableMessage({ title, detail, tone }: TableMessageProps): ReactElement {
  return (
    <Column role="status">
      <Text variant="strong" tone={tone} centred>
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" tone="muted" centred>
          {detail}
        </Text>
      ) : null}
    </Column>
  );
}

interface ResultsProps {
  readonly results: readonly PotResult[];
  /** What happens next, if not simply another hand. */
  readonly note?: string | null;
  /** The footer has no buttons, so their room is free too. */
  readonly isAlone?: boolean;
}

export function PotMessages({ results }: ResultsProps): ReactElement {
  return (
    <>
      {results.map(({ headline, pots, why }) => (
        <TableMessage key={headline} tone="up" title={headline} detail={dotted(pots, why)} />
      ))}
    </>
  );
}

/** Who won what, and why, in the few lines that a table's footer has. */
export function Results({ results, note, isAlone }: ResultsProps): ReactElement {
  const isShort = useIsShort();
  const [only, another] = results;
  if (only && !another) {
    return <TableMessage tone="up" title={only.headline} detail={dotted(only.why, note)} />;
  }
  if (!isShort && results.length === 2 && !note) return <PotMessages results={results} />;
  const lines = (isShort ? LINES.short : LINES.tall) + (isAlone ? LINES.inPlaceOfButtons : 0);
  const room = note || results.length > lines ? lines - 1 : lines;
  const shown = results.slice(0, room);
  const more = results.length - shown.length;
  const spareLines = room - shown.length;
  return (
    <Column role="status">
      {shown.map(({ headline, why, pots }, index) => (
        <Text
          key={headline}
          variant="small"
          tone="muted"
          centred
          numberOfLines={hasLargeText() || index < spareLines ? 2 : 1}
        >
          <Text variant="small" tone="up" style={STRONG}>
            {headline}
          </Text>
          {`  ${dotted(why, pots)}`}
        </Text>
      ))}
      {more > 0 || note ? (
        <Text variant="small" centred>
          {dotted(more > 0 && `${count(more, 'more winner')} under Last hand`, note)}
        </Text>
      ) : null}
    </Column>
  );
}

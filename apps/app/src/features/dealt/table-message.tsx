import type { ReactElement } from 'react';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import type { Tone } from '@/ui/theme';
import { dotted } from '@/ui/words';
import type { PotResult } from './words';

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
}

/** Who won what, and why. Several pots take a line each. */
export function Results({ results, note }: ResultsProps): ReactElement {
  const [only, another] = results;
  if (only && !another)
    return <TableMessage tone="up" title={only.headline} detail={dotted(only.reason, note)} />;
  return (
    <Column role="status">
      {results.map(({ headline, reason }) => (
        <Text key={reason} variant="small" tone="muted" centred>
          <Text variant="label" tone="up">
            {headline}
          </Text>
          {`  ${reason}`}
        </Text>
      ))}
      {note ? (
        <Text variant="small" centred>
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

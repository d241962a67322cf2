import type { Claim } from '@homepoker/protocol';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useApiMutation } from '@/data/queries';
import { AppScreen } from '@/features/shell/app-screen';
import { goHome } from '@/features/shell/navigation';
import { QueryState } from '@/features/shell/query-state';
import { Button } from '@/ui/button';
import { ErrorText } from '@/ui/field';
import { List, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Money } from '@/ui/money';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { formatInstant } from '@/ui/time';
import { count } from '@/ui/words';
import { EnterCodeSheet } from './enter-code-sheet';
import { OwedList } from './owed-list';

const TITLE = 'Claim guest games';

function WhatItBrings({ claim: { games, openPayments } }: { readonly claim: Claim }): ReactElement {
  return (
    <>
      <OwedList title="Open payments that come with it" payments={openPayments} />
      <Section title={count(games.length, 'game')}>
        <List>
          {games.map(({ id, name, playedAt, timeZone, result, currency }) => (
            <ListRow
              key={id}
              title={name}
              detail={formatInstant(playedAt, 'date', timeZone)}
              trailing={result !== null && <Money signed amount={result} currency={currency} />}
            />
          ))}
        </List>
      </Section>
    </>
  );
}

/** Where a guest code leads, typed in Settings or followed as a link. */
export function ClaimScreen(): ReactElement {
  const { code } = useLocalSearchParams<{ code: string }>();
  // Asked once: a query would ask again at every change, and a used code counts as a guess.
  const { mutate: look, data: preview, error } = useApiMutation('POST /api/claims/preview');
  const claim = useApiMutation('POST /api/claims');
  const [isTyping, setIsTyping] = useState(false);
  useEffect(() => look({ body: { code } }), [look, code]);

  if (claim.data) {
    return (
      <AppScreen title={TITLE} footer={<Button kind="gold" label="Done" onPress={goHome} />}>
        <Notice
          tone="up"
          title={`${count(claim.data.games.length, 'game')} added`}
          detail="History and Stats now include your results."
        />
        <WhatItBrings claim={claim.data} />
      </AppScreen>
    );
  }
  if (!preview) {
    return (
      <AppScreen
        title={TITLE}
        footer={error && <Button label="Enter another code" onPress={() => setIsTyping(true)} />}
      >
        <QueryState query={{ error, refetch: () => look({ body: { code } }) }} />
        {isTyping && <EnterCodeSheet onClose={() => setIsTyping(false)} />}
      </AppScreen>
    );
  }
  return (
    <AppScreen
      title={TITLE}
      footer={
        <>
          <ErrorText>{claim.error?.message}</ErrorText>
          <Button
            kind="gold"
            label={`Claim ${count(preview.games.length, 'game')}`}
            busy={claim.isPending}
            onPress={() => claim.mutate({ body: { code } })}
          />
        </>
      }
    >
      <Text variant="heading">Did you play as {preview.guestName}?</Text>
      <Text tone="muted">
        These results become yours for good, and the other players see your name on them.
      </Text>
      <WhatItBrings claim={preview} />
    </AppScreen>
  );
}

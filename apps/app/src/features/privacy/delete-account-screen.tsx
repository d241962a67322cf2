import { debtsByPerson, FORMER_PLAYER } from '@homepoker/core';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useHomeQuery, useLocalHome } from '@/data/home';
import { signOut, useSession, useSync, useUser } from '@/data/session';
import { OwedList } from '@/features/guests/owed-list';
import { AppScreen } from '@/features/shell/app-screen';
import { goHome } from '@/features/shell/navigation';
import { QueryState } from '@/features/shell/query-state';
import { remindToTellApple } from '@/features/sign-in/apple-reminder';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Card, List, Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { count } from '@/ui/words';
import { DownloadDataRow } from './download-data';

function ConfirmDeletion({ onClose }: { readonly onClose: () => void }): ReactElement {
  const session = useSession();
  const deletion = useMutation({
    async mutationFn() {
      const { mustTellApple } = await session.api('DELETE /api/account', {});
      if (mustTellApple) remindToTellApple();
      goHome();
      await signOut(session, 'discard');
    },
  });
  return (
    <ConfirmSheet
      title={`Delete the account of ${useUser().displayName}?`}
      message="This cannot be undone. Signing in again makes a new, empty account."
      confirm={{
        label: 'Delete for good',
        busy: deletion.isPending,
        onPress: () => deletion.mutate(),
      }}
      error={deletion.error?.message}
      onClose={onClose}
    />
  );
}

export function DeleteAccountScreen(): ReactElement {
  const query = useHomeQuery();
  const unsent = useSync((client) => client.unsent.length);
  const [isConfirming, setIsConfirming] = useState(false);
  const owed = debtsByPerson(useLocalHome().debts)
    .filter(({ amount }) => amount !== 0)
    .map(({ person, amount, currency }) => ({ personName: person.name, amount, currency }));
  // Open payments are shown first, so nothing is offered until they are known.
  if (!query.data) {
    return (
      <AppScreen title="Delete account">
        <QueryState query={query} />
      </AppScreen>
    );
  }
  return (
    <AppScreen
      title="Delete account"
      footer={
        <Button kind="danger" label="Delete my account" onPress={() => setIsConfirming(true)} />
      }
    >
      {unsent > 0 && (
        <Notice tone="down" title={`${count(unsent, 'change')} not yet sent will be lost`} />
      )}
      <OwedList title="Still open, and deleting does not settle them" payments={owed} />
      <Section title="What happens">
        <Card>
          <Text>Your name, picture, payment handle and sign-ins are removed everywhere.</Text>
          <Text>
            Games you played stay with the other players, with you as “{FORMER_PLAYER}”, so their
            books still balance.
          </Text>
          <Text>Tables and games that you host pass to another member, if there is one.</Text>
        </Card>
      </Section>
      <List>
        <DownloadDataRow />
      </List>
      {isConfirming && <ConfirmDeletion onClose={() => setIsConfirming(false)} />}
    </AppScreen>
  );
}

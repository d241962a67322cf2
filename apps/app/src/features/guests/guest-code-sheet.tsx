import type { GuestCode } from '@homepoker/protocol';
import { type ReactElement, useState } from 'react';
import { useApiMutation, useApiQuery } from '@/data/queries';
import { useCurrentGame } from '@/features/game/current-game';
import { LocalOnlyNotice, useLink } from '@/features/invites/links';
import { QueryState } from '@/features/shell/query-state';
import { Button } from '@/ui/button';
import { Segmented } from '@/ui/choices';
import { Copyable } from '@/ui/copyable';
import { ErrorText } from '@/ui/field';
import { QrCode } from '@/ui/qr-code';
import { shareButton } from '@/ui/share-button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

interface GuestCodeSheetProps {
  readonly seatId: string;
  readonly onClose: () => void;
}

export function GuestCodeSheet({ seatId, onClose }: GuestCodeSheetProps): ReactElement {
  const { game, nameOf } = useCurrentGame();
  const params = { gameId: game.id, seatId };
  const query = useApiQuery('GET /api/games/:gameId/seats/:seatId/code', { params });
  const sheet = { title: `Code for ${nameOf(seatId)}`, onClose };
  if (query.data) return <CodeSheet {...sheet} params={params} held={query.data} />;
  return (
    <Sheet {...sheet}>
      <QueryState query={query} />
    </Sheet>
  );
}

interface CodeSheetProps {
  readonly title: string;
  readonly params: { readonly gameId: string; readonly seatId: string };
  readonly held: GuestCode;
  readonly onClose: () => void;
}

function CodeSheet({ title, params, held, onClose }: CodeSheetProps): ReactElement {
  const { name } = useCurrentGame().game;
  const make = useApiMutation('POST /api/games/:gameId/seats/:seatId/code');
  const [allNights, setAllNights] = useState(held.allNights);
  const link = useLink(`/claim/${held.code}`);
  const code = allNights === held.allNights ? held.code : null;
  const makeCode = {
    busy: make.isPending,
    note: held.code === null ? undefined : 'The old code stops working',
    onPress: () => make.mutate({ params, body: { allNights } }),
  };
  const message = `Add your results from ${name} to your own history on Home Poker: ${link}\nOr enter ${code} in Settings, under Claim guest games.`;
  return (
    <Sheet
      title={title}
      subtitle="Works once. Send it to them alone."
      onClose={onClose}
      footer={
        code === null ? (
          <Button kind="gold" label="Make code" {...makeCode} />
        ) : (
          shareButton('Share', message)
        )
      }
    >
      {held.nights > 1 && (
        <Segmented
          label="What the code covers"
          options={[
            { value: false, label: 'This night' },
            { value: true, label: `All ${held.nights} nights` },
          ]}
          value={allNights}
          onChange={setAllNights}
        />
      )}
      {code === null ? (
        <Text tone="muted">
          Whoever enters it gets these results and their open payments. It does not join them to a
          table.
        </Text>
      ) : (
        <>
          <QrCode text={link} label="QR code of the claim link" />
          <Copyable text={code} what="guest code" />
          <Copyable text={link} what="claim link" />
          <LocalOnlyNotice link={link} />
          <Button kind="quiet" label="Make a new code" {...makeCode} />
        </>
      )}
      <ErrorText>{make.error?.message}</ErrorText>
    </Sheet>
  );
}

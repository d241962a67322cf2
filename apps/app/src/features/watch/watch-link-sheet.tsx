import Eye from 'lucide-react-native/icons/eye';
import Tv from 'lucide-react-native/icons/tv';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useApiMutation, useApiQuery } from '@/data/queries';
import type { ClosableProps, MenuItem } from '@/features/game-menu/menu-item';
import { useCurrentGame } from '@/features/game/current-game';
import { LocalOnlyNotice, useLink } from '@/features/invites/links';
import { QueryState } from '@/features/shell/query-state';
import { Button } from '@/ui/button';
import { Copyable } from '@/ui/copyable';
import { ErrorText } from '@/ui/field';
import { QrCode } from '@/ui/qr-code';
import { shareButton } from '@/ui/share-button';
import { Sheet } from '@/ui/sheet';
import { Steady } from '@/ui/steady';
import { Text } from '@/ui/text';

export function WatchLinkSheet({ onClose }: ClosableProps): ReactElement {
  const { id, name } = useCurrentGame().game;
  const input = { params: { gameId: id } };
  const query = useApiQuery('GET /api/games/:gameId/watch', input);
  const make = useApiMutation('POST /api/games/:gameId/watch');
  const turnOff = useApiMutation('DELETE /api/games/:gameId/watch');
  const code = query.data?.code;
  const link = useLink(`/watch/${code}`);
  const sheet = { title: 'Watch link', onClose };

  if (code === undefined) {
    return (
      <Sheet {...sheet}>
        <QueryState query={query} />
      </Sheet>
    );
  }
  if (code === null) {
    return (
      <Sheet
        {...sheet}
        subtitle="Off"
        footer={
          <Button
            kind="gold"
            label="Make a watch link"
            busy={make.isPending}
            onPress={() => make.mutate(input)}
          />
        }
      >
        <Text tone="muted">
          The link puts this game on a TV, and lets anyone follow it and see who pays whom, with no
          account. They see names and amounts, and can change nothing.
        </Text>
        <ErrorText>{make.error?.message}</ErrorText>
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheet}
      subtitle="Anyone with this link can follow this game"
      footer={shareButton('Share link', `Follow ${name} on Home Poker: ${link}`)}
    >
      <QrCode text={link} label="QR code of the watch link" />
      <Copyable text={link} what="watch link" />
      <LocalOnlyNotice link={link} />
      <Button
        icon={Tv}
        label="Open the TV view"
        note="On a TV, open the link with /tv on the end"
        onPress={() => Linking.openURL(`${link}/tv`)}
      />
      <Steady>
        <Button
          kind="quiet"
          label="Turn off"
          note="This link stops working at once"
          busy={turnOff.isPending}
          onPress={() => turnOff.mutate(input)}
        />
      </Steady>
      <ErrorText>{turnOff.error?.message}</ErrorText>
    </Sheet>
  );
}

export const watchLinkItem: MenuItem = {
  title: 'Watch link and TV',
  detail: 'Guests follow and see who they pay',
  icon: Eye,
  isOffered: ({ isHost }) => isHost,
  Sheet: WatchLinkSheet,
};

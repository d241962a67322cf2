import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useState } from 'react';
import { useTable } from '@/data/home';
import type { MenuItem } from '@/features/game-menu/menu-item';
import { GameInviteSheet, LinkSheet, TableInviteSheet } from '@/features/invites/invite-sheet';
import { IconButton } from '@/ui/button';
import { useCurrentGame } from './current-game';

function InviteSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { id, name, tableId } = useCurrentGame().game;
  const table = useTable(tableId);
  if (tableId === null) return <GameInviteSheet id={id} name={name} onClose={onClose} />;
  if (table?.inviteCode)
    return (
      <TableInviteSheet id={tableId} name={table.name} code={table.inviteCode} onClose={onClose} />
    );
  return (
    <LinkSheet
      name={name}
      subtitle="This link opens for members of the table"
      path={`/game/${id}`}
      onClose={onClose}
    />
  );
}

export function InviteButton(): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  if (!useCurrentGame().isHost) return null;
  return (
    <>
      <IconButton label="Invite" icon={Share2} onPress={() => setIsOpen(true)} />
      {isOpen && <InviteSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

export const inviteItem: MenuItem = {
  title: 'Invite',
  detail: 'Let a friend with an account follow along',
  icon: Share2,
  isOffered: ({ game, isHost }) => isHost && game.status === 'live',
  Sheet: InviteSheet,
};

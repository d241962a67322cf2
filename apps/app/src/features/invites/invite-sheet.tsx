import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useApiMutation, useApiQuery } from '@/data/queries';
import { QueryState } from '@/features/shell/query-state';
import { Button } from '@/ui/button';
import { Copyable } from '@/ui/copyable';
import { ErrorText } from '@/ui/field';
import { QrCode } from '@/ui/qr-code';
import { shareButton } from '@/ui/share-button';
import { Sheet } from '@/ui/sheet';
import { FromContacts } from './from-contacts';
import { LocalOnlyNotice, useLink } from './links';

interface LinkSheetProps {
  readonly name: string;
  readonly subtitle: string;
  readonly path: string;
  readonly onClose: () => void;
  readonly children?: ReactNode;
}

export function LinkSheet({
  name,
  subtitle,
  path,
  onClose,
  children,
}: LinkSheetProps): ReactElement {
  const link = useLink(path);
  const message = `Join ${name} on Home Poker: ${link}`;
  return (
    <Sheet
      title={`Invite to ${name}`}
      subtitle={subtitle}
      onClose={onClose}
      footer={shareButton('Share link', message)}
    >
      <QrCode text={link} label="QR code of the invite link" />
      <Copyable text={link} what="invite link" />
      <LocalOnlyNotice link={link} />
      <FromContacts message={message} />
      {children}
    </Sheet>
  );
}

interface ReplaceLinkProps<Input> {
  readonly replace: UseMutationResult<unknown, Error, Input>;
  readonly input: Input;
}

function ReplaceLink<Input>({ replace, input }: ReplaceLinkProps<Input>): ReactElement {
  return (
    <>
      <Button
        kind="quiet"
        label="Replace link"
        note={replace.isSuccess ? 'Replaced. The old link no longer works.' : undefined}
        busy={replace.isPending}
        onPress={() => replace.mutate(input)}
      />
      <ErrorText>{replace.error?.message}</ErrorText>
    </>
  );
}

interface InviteProps {
  readonly id: string;
  readonly name: string;
  readonly onClose: () => void;
}

export function TableInviteSheet({
  id,
  code,
  ...sheet
}: InviteProps & { readonly code: string }): ReactElement {
  const replace = useApiMutation('POST /api/tables/:tableId/invite');
  return (
    <LinkSheet
      {...sheet}
      subtitle="Anyone with this link can join the table"
      path={`/join/${code}`}
    >
      <ReplaceLink replace={replace} input={{ params: { tableId: id } }} />
    </LinkSheet>
  );
}

export function GameInviteSheet({ id, name, onClose }: InviteProps): ReactElement {
  const input = { params: { gameId: id } };
  const invite = useApiQuery('GET /api/games/:gameId/invite', input);
  const replace = useApiMutation('POST /api/games/:gameId/invite');
  if (!invite.data) {
    return (
      <Sheet title={`Invite to ${name}`} onClose={onClose}>
        <QueryState query={invite} />
      </Sheet>
    );
  }
  return (
    <LinkSheet
      name={name}
      subtitle="Anyone with this link can join this game"
      path={`/join/${invite.data.code}`}
      onClose={onClose}
    >
      <ReplaceLink replace={replace} input={input} />
    </LinkSheet>
  );
}

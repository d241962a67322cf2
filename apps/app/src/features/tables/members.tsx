import type { Table } from '@homepoker/protocol';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { memo, type ReactElement, useState } from 'react';
import { useApiMutation } from '@/data/queries';
import { useUser } from '@/data/session';
import { goHome } from '@/features/shell/navigation';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { ErrorText } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { List, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { dotted } from '@/ui/words';

type Member = Table['members'][number];

interface TableSheetProps {
  readonly table: Table;
  readonly onClose: () => void;
}

function MemberSheet({
  table,
  member,
  onClose,
}: TableSheetProps & { readonly member: Member }): ReactElement {
  const handOver = useApiMutation('PUT /api/tables/:tableId/host', onClose);
  const remove = useApiMutation('DELETE /api/tables/:tableId/members/:userId', onClose);
  const [tableId, userId] = [table.id, member.id];
  return (
    <Sheet
      title={member.name}
      onClose={onClose}
      footer={
        <>
          <Button
            label="Make host of the table"
            note="Only they can hand it back"
            busy={handOver.isPending}
            onPress={() => handOver.mutate({ params: { tableId }, body: { userId } })}
          />
          <Button
            kind="danger"
            label="Remove from the table"
            note="Past results stay. The invite link is replaced."
            busy={remove.isPending}
            onPress={() => remove.mutate({ params: { tableId, userId } })}
          />
        </>
      }
    >
      <ErrorText>{(handOver.error ?? remove.error)?.message}</ErrorText>
    </Sheet>
  );
}

export function LeaveTableSheet({ table, onClose }: TableSheetProps): ReactElement {
  const userId = useUser().id;
  const leave = useApiMutation('DELETE /api/tables/:tableId/members/:userId', goHome);
  return (
    <ConfirmSheet
      title={`Leave ${table.name}?`}
      message={`You keep the games you played and their payments. ${table.members.length === 1 ? 'As its last member, you close the table for good.' : 'To come back you will need an invite.'}`}
      confirm={{
        label: 'Leave table',
        busy: leave.isPending,
        onPress: () => leave.mutate({ params: { tableId: table.id, userId } }),
      }}
      error={leave.error?.message}
      onClose={onClose}
    />
  );
}

interface MembersProps {
  readonly table: Table;
  readonly onInvite: () => void;
}

export const Members = memo(function Members({ table, onInvite }: MembersProps): ReactElement {
  const user = useUser();
  const [chosen, setChosen] = useState<Member | null>(null);
  const { inviteCode, hostId } = table;
  return (
    <Section
      title="Members"
      action={
        inviteCode && <Button kind="quiet" icon={UserPlus} label="Invite" onPress={onInvite} />
      }
    >
      <List>
        {table.members.map((member) => {
          const canManage = hostId === user.id && member.id !== user.id;
          return (
            <ListRow
              key={member.id}
              leading={<Avatar name={member.name} url={member.avatarUrl} />}
              title={member.name}
              detail={
                dotted(member.id === hostId && 'Host', member.id === user.id && 'You') || undefined
              }
              trailing={canManage && <Icon glyph={Ellipsis} tone="muted" />}
              onPress={canManage ? () => setChosen(member) : undefined}
            />
          );
        })}
      </List>
      {chosen && <MemberSheet table={table} member={chosen} onClose={() => setChosen(null)} />}
    </Section>
  );
});

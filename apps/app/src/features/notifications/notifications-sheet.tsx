import type { PushKind } from '@homepoker/protocol';
import type { ReactElement } from 'react';
import { useApiMutation, useSavedQuery } from '@/data/queries';
import { QueryState } from '@/features/shell/query-state';
import { Checkbox } from '@/ui/choices';
import { ErrorText } from '@/ui/field';
import { Column } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { KIND_NAMES } from './kinds';
import { PhonePermissions } from './on-phone';

function Switch({ kind, isOn }: { readonly kind: PushKind; readonly isOn: boolean }): ReactElement {
  const change = useApiMutation('PATCH /api/notifications');
  const asked = change.isPending ? change.variables.body[kind] : undefined;
  return (
    <>
      <Checkbox
        label={KIND_NAMES[kind]}
        checked={asked ?? isOn}
        onChange={(checked) => change.mutate({ body: { [kind]: checked } })}
      />
      <ErrorText>{change.error?.message}</ErrorText>
    </>
  );
}

export function NotificationsSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const query = useSavedQuery('GET /api/notifications', {});
  const switches = query.data?.reply;
  return (
    <Sheet
      title="Notifications"
      subtitle="Sent to the phone app, wherever you are signed in"
      onClose={onClose}
    >
      <PhonePermissions />
      {switches ? (
        <Column>
          {(Object.keys(KIND_NAMES) as PushKind[]).map((kind) => (
            <Switch key={kind} kind={kind} isOn={switches[kind]} />
          ))}
        </Column>
      ) : (
        <QueryState query={query} />
      )}
    </Sheet>
  );
}

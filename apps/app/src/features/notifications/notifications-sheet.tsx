import type { PushKind } from '@homepoker/protocol';
import type { ReactElement } from 'react';
import { useApiMutation, useSavedQuery } from '@/data/queries';
import { QueryState } from '@/features/shell/query-state';
import { HOME_ORIGIN, serverOrigin } from '@/platform/server-origin';
import { Checkbox } from '@/ui/choices';
import { ErrorText } from '@/ui/field';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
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
    <Sheet title="Notifications" subtitle="For the phone app, on all your phones" onClose={onClose}>
      <PhonePermissions />
      {(switches?.canPush === false || serverOrigin() !== HOME_ORIGIN) && (
        <Notice
          tone="pending"
          title="Only blinds alerts work here"
          detail="This server cannot send the others. Blinds ring on an open page too."
        />
      )}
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

import { type ReactElement, useEffect } from 'react';
import { useApiMutation } from '@/data/queries';
import { signOut, useSession, useSync, useUser } from '@/data/session';
import { LocalOnlyNotice, useLink } from '@/features/invites/links';
import { goHome } from '@/features/shell/navigation';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Copyable } from '@/ui/copyable';
import { ErrorText } from '@/ui/field';
import { Loading } from '@/ui/placeholder';
import { QrCode } from '@/ui/qr-code';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';
import { count } from '@/ui/words';

interface Closable {
  readonly onClose: () => void;
}

export function AddDeviceSheet({ onClose }: Closable): ReactElement {
  const { mutate, data, error, isPending } = useApiMutation('POST /api/device-links');
  const link = useLink(`/link#${data?.code}`);
  useEffect(() => mutate({}), [mutate]);
  return (
    <Sheet
      title="Add a device"
      subtitle="Works once, for five minutes"
      onClose={onClose}
      footer={<Button label="Make a new code" busy={isPending} onPress={() => mutate({})} />}
    >
      {isPending && <Loading />}
      <ErrorText>{error?.message}</ErrorText>
      {data && (
        <>
          <QrCode text={link} label="QR code that signs in another device" />
          <Text tone="muted">
            Scan this with your other device, or type the code on its sign-in screen. Whoever uses
            it is signed in as you.
          </Text>
          <Copyable text={data.code} what="device code" />
          <LocalOnlyNotice link={link} />
        </>
      )}
    </Sheet>
  );
}

export function AccountKeySheet({ onClose }: Closable): ReactElement {
  const replace = useApiMutation('POST /api/account-key');
  if (!replace.data) {
    return (
      <ConfirmSheet
        title="Account key"
        message="A key is shown only once, when it is made. If yours is lost or someone has seen it, make a new one. The old key stops working. No device is signed out."
        confirm={{
          kind: 'gold',
          label: 'Make a new key',
          busy: replace.isPending,
          onPress: () => replace.mutate({}),
        }}
        error={replace.error?.message}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title="Your new account key"
      onClose={onClose}
      footer={<Button kind="gold" label="I have saved it" onPress={onClose} />}
    >
      <Text tone="muted">It is your password. Keep it somewhere safe.</Text>
      <Copyable text={replace.data.key} what="account key" />
    </Sheet>
  );
}

export function OtherDevicesSheet({ onClose }: Closable): ReactElement {
  const end = useApiMutation('DELETE /api/other-sessions', ({ ended }) => {
    const title = ended ? `${count(ended, 'device')} signed out` : 'No other device was signed in';
    showToast({ tone: 'up', title });
    onClose();
  });
  return (
    <ConfirmSheet
      title="Sign out other devices?"
      message="Only this device stays signed in. Unsent entries wait on the others until you sign in there again."
      confirm={{ label: 'Sign them out', busy: end.isPending, onPress: () => end.mutate({}) }}
      error={end.error?.message}
      onClose={onClose}
    />
  );
}

export function SignOutSheet({ onClose }: Closable): ReactElement {
  const session = useSession();
  const hasOnlyKey = useUser().providers.every((provider) => provider === 'key');
  const unsent = useSync((client) => client.unsent.length + client.notSaved.length);
  const leave = (choice: 'keep' | 'discard'): Promise<void> => {
    goHome();
    return signOut(session, choice);
  };
  const wayBack = hasOnlyKey
    ? 'To get back in you will need your account key, or a code from another device. If you have neither, make a new key first.'
    : 'Your games stay on the server.';
  if (unsent === 0) {
    return (
      <ConfirmSheet
        title="Sign out?"
        message={wayBack}
        confirm={{ label: 'Sign out', onPress: () => leave('discard') }}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={`${count(unsent, 'change')} not on the server`}
      onClose={onClose}
      footer={
        <>
          <Button kind="gold" label="Stay signed in" onPress={onClose} />
          <Button
            label="Sign out and keep them"
            note="Sent when you next sign in here"
            onPress={() => leave('keep')}
          />
          <Button
            kind="danger"
            label="Sign out and discard them"
            onPress={() => leave('discard')}
          />
        </>
      }
    >
      <Text tone="muted">They are only on this device. {wayBack}</Text>
    </Sheet>
  );
}
